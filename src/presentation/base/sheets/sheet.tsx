import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, { FadeIn, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '@presentation/i18n/common-text';
import { NoticeOutlet } from '../notices/notice-host';
import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/use-theme';
import { ConfirmationPage } from './confirmation-page';

const ENTRY_OFFSET = 64;
const DISMISS_DISTANCE = 80;

function SheetPanel({ onDismiss, children }: PropsWithChildren<{ onDismiss: () => void }>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    onUpdate: ({ translationY }) => offset.set(Math.max(0, translationY)),
    onDeactivate: ({ translationY }) => {
      offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      if (translationY > DISMISS_DISTANCE) onDismiss();
    },
  });

  useEffect(() => offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS })), [offset]);

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[styles.panel, { paddingBottom: insets.bottom }, offsetStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View style={styles.handleArea}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

interface SheetProps extends PropsWithChildren {
  onClose: () => void;
  /** Makes a dismissal ask before it discards the user's input. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet, open while it is mounted. The backdrop, a drag and Android's back button dismiss it. */
export function Sheet({ onClose, hasUnsavedInput = false, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDismiss(): void {
    Keyboard.dismiss();
    if (hasUnsavedInput) setIsConfirming(!isConfirming);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A native dismissal animation would overlap the navigation that can follow a sheet, which can freeze iOS.
      animationType="none"
      onRequestClose={handleDismiss}
    >
      <GestureHandlerRootView>
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + MIN_TOUCH_SIZE }]}
        >
          <Pressable
            role="button"
            aria-label={commonText.close}
            onPress={handleDismiss}
            style={StyleSheet.absoluteFill}
          />
          <SheetPanel onDismiss={handleDismiss}>
            <View style={[styles.content, isConfirming && styles.hidden]}>{children}</View>
            {isConfirming && (
              <ConfirmationPage
                text={commonText.discardInput}
                onConfirm={onClose}
                onCancel={() => setIsConfirming(false)}
              />
            )}
          </SheetPanel>
        </KeyboardAvoidingView>
        <NoticeOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  backdrop: { backgroundColor: palette.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.background,
    boxShadow: `0 -1px 0 ${palette.border}`,
  },
  handleArea: { alignItems: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.md },
  handle: { width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: palette.textMuted, opacity: 0.4 },
  content: { flexShrink: 1 },
  hidden: { display: 'none' },
}));
