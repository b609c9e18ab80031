import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/use-theme';

export function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  const { palette } = useTheme();
  return <View style={{ width, height, borderRadius: RADII.button, backgroundColor: palette.border, opacity: 0.7 }} />;
}
