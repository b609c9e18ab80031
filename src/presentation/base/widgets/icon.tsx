import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '../theme/palette';
import { ICON_SIZES } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, color = 'textMuted', size = ICON_SIZES.medium }: IconProps): ReactElement {
  const { palette } = useTheme();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
