import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/palette';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING, type TextVariant } from '../theme/tokens';
import { createStylesHook, useTheme } from '../theme/use-theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'tonal' | 'outline' | 'link' | 'danger';

const LABEL_STYLES: Record<ButtonVariant, { color: ColorName; textVariant: TextVariant }> = {
  primary: { color: 'onPrimary', textVariant: 'heading' },
  danger: { color: 'background', textVariant: 'heading' },
  tonal: { color: 'primary', textVariant: 'bodyHeavy' },
  outline: { color: 'text', textVariant: 'bodyStrong' },
  link: { color: 'primary', textVariant: 'bodyStrong' },
};

interface ButtonProps extends Pick<TouchableProps, 'disabled' | 'aria-label'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Disables the button and replaces its icon with a spinner. */
  isBusy?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isBusy = false,
    fill = false,
    disabled,
    ...touchableProps
  } = props;
  const { palette } = useTheme();
  const styles = useStyles();
  const { color, textVariant } = LABEL_STYLES[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.base, styles[variant], fill && styles.fill]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator color={palette[color]} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant={textVariant} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  fill: { flexGrow: 1 },
  primary: { backgroundColor: palette.primary },
  danger: { backgroundColor: palette.danger },
  tonal: { backgroundColor: palette.primaryContainer, minHeight: MIN_TOUCH_SIZE },
  outline: { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xs },
}));
