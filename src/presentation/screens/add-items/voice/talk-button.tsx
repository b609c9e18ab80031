import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@presentation/base/theme/tokens';
import { createStylesHook } from '@presentation/base/theme/use-theme';
import { AppText } from '@presentation/base/widgets/app-text';
import { Icon } from '@presentation/base/widgets/icon';
import { Touchable } from '@presentation/base/widgets/touchable';
import { addItemsText } from '@presentation/i18n/add-items-text';

const HOLD_THRESHOLD_MS = 400;
/** How far the finger can drift from the button during a hold. */
const PRESS_RETENTION_OFFSET = 200;

interface TalkButtonProps {
  isListening: boolean;
  disabled: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** A hold listens until its release. A tap, or a screen reader's activation, listens until the next one. */
export function TalkButton({ isListening, disabled, onStart, onStop }: TalkButtonProps): ReactElement {
  const styles = useStyles();
  const stopsOnReleaseRef = useRef(false);
  const { start, hint, listening } = addItemsText.voice;

  function handlePressIn(): void {
    stopsOnReleaseRef.current = isListening;
    if (!isListening) onStart();
  }

  function handleLongPress(): void {
    stopsOnReleaseRef.current = true;
  }

  function handlePressOut(): void {
    if (stopsOnReleaseRef.current) onStop();
  }

  return (
    <Touchable
      // A constant label: a screen reader would speak a changed one into the open microphone.
      aria-label={start}
      accessibilityHint={hint}
      disabled={disabled}
      delayLongPress={HOLD_THRESHOLD_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onLongPress={handleLongPress}
      onPressOut={handlePressOut}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={isListening ? onStop : onStart}
      onAccessibilityTap={isListening ? onStop : onStart}
      style={styles.button}
    >
      <View style={[styles.circle, isListening && styles.listeningCircle]}>
        <Icon name={isListening ? 'stop' : 'mic'} color="background" size={36} />
      </View>
      <AppText variant="bodyStrong" color={isListening ? 'accent' : 'primary'} selectable={false}>
        {isListening ? listening : start}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: SPACING.md,
    borderColor: palette.primaryContainer,
    backgroundColor: palette.primary,
  },
  listeningCircle: { borderColor: palette.accentContainer, backgroundColor: palette.accent },
}));
