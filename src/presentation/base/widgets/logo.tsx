import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { useTheme } from '../theme/use-theme';

/** A pot with a sprig growing from it. assets/mark.svg has the same paths. */
export function Logo({ size }: { size: number }): ReactElement {
  const { palette } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill={palette.primary} aria-hidden>
      <Path d="M7 35h50a3 3 0 0 1 0 6h-4v7a12 12 0 0 1-12 12H23a12 12 0 0 1-12-12v-7H7a3 3 0 0 1 0-6z" />
      <Path d="M30 32v-3c-10 1-17-5-17-15 9-1 16 3 18 10C31 11 38 3 52 4c1 12-6 20-18 21v7z" />
    </Svg>
  );
}
