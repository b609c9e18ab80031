import type { ReactElement } from 'react';
import type { ColorName } from '../theme/palette';
import { RADII } from '../theme/tokens';
import { createStylesHook } from '../theme/use-theme';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

const ICON_SIZE = 22;

interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'role' | 'aria-checked'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'plain' | 'circle';
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, variant = 'plain', color, ...touchableProps } = props;
  const styles = useStyles();
  const isCircle = variant === 'circle';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.base, isCircle && styles.circle]}
      {...touchableProps}
    >
      <Icon name={icon} size={ICON_SIZE} color={color ?? (isCircle ? 'text' : 'textMuted')} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  base: { alignItems: 'center' },
  circle: { backgroundColor: palette.surface, borderColor: palette.border, borderWidth: 1, borderRadius: RADII.pill },
}));
