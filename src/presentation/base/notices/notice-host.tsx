import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useStore } from 'zustand';
import { ANIMATION_DURATION_MS, CONTROL_HEIGHT, RADII, RAISED_SHADOW, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/use-theme';
import { AppText } from '../widgets/app-text';
import { Row } from '../widgets/layout';
import { Touchable } from '../widgets/touchable';
import { noticeStore, runNoticeAction, type Notice } from './notice-store';

const MESSAGE_VISIBILITY_MS = 4000;
const ACTION_VISIBILITY_MS = 7000;
/** Clears the tab bar, the sync indicator and the primary action above them. */
const BOTTOM_OFFSET = 156;

function NoticeBar({ notice: { message, action } }: { notice: Notice }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" justify="space-between" style={styles.bar}>
      <AppText role="alert" variant="bodyStrong" color="background" style={styles.message}>
        {message}
      </AppText>
      {action && (
        // Otherwise the toast's pan responder takes over any tap that moves by 2 points.
        <Touchable cancelable={false} onPress={runNoticeAction}>
          <AppText variant="bodyHeavy" color="primaryInverse" align="center">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <NoticeBar notice={props} />,
};

/** Where notices appear. A native modal covers the app's outlet, so each sheet renders its own. */
export function NoticeOutlet(): ReactElement {
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      swipeable={false}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

/** Displays the current notice after the render, so that a sheet which closes in the same update does not receive it. */
export function NoticeHost(): ReactElement {
  const notice = useStore(noticeStore, (state) => state.notice);

  useEffect(() => {
    if (notice === null) {
      Toast.hide();
      return;
    }
    const visibilityTime = notice.action ? ACTION_VISIBILITY_MS : MESSAGE_VISIBILITY_MS;
    Toast.show({ props: notice, autoHide: !notice.isPersistent, visibilityTime });
    AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

  return <NoticeOutlet />;
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: palette.text,
    boxShadow: RAISED_SHADOW,
  },
  message: { paddingVertical: SPACING.md },
}));
