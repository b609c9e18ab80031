import type { ReactElement } from 'react';
import { ICON_SIZES, RADII, SPACING } from '../theme/tokens';
import { createStylesHook } from '../theme/use-theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Touchable, type TouchableProps } from './touchable';

interface PillProps {
  label: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

/** The shape of a Chip, for content that cannot be pressed. */
export function Pill({ label, isSelected = false, trailingIcon }: PillProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Row gap="xs" style={[styles.pill, isSelected && styles.selectedPill]}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={ICON_SIZES.small} color={color} />}
    </Row>
  );
}

interface ChipProps extends PillProps, Pick<TouchableProps, 'aria-label'> {
  onPress: () => void;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  onPress,
  role = 'button',
  'aria-label': accessibilityLabel,
  ...pillProps
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? pillProps.label}
      aria-checked={role === 'button' ? undefined : pillProps.isSelected}
      onPress={() => onPress()}
    >
      <Pill {...pillProps} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  pill: {
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    marginVertical: SPACING.xs,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedPill: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
