import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Text, View, type StyleProp, type ViewStyle } from 'react-native';
import type { GradientName } from '../theme/palette';
import { RADII, RAISED_SHADOW } from '../theme/tokens';
import { createStylesHook, useTheme } from '../theme/use-theme';

/** For 1, 2 and 3 emojis: each one's font size and offset from the centre, as fractions of the plate's diameter. */
const EMOJI_LAYOUTS = [
  [{ size: 0.48, x: 0, y: 0 }],
  [
    { size: 0.4, x: -0.12, y: -0.1 },
    { size: 0.34, x: 0.15, y: 0.13 },
  ],
  [
    { size: 0.36, x: 0, y: -0.15 },
    { size: 0.3, x: -0.17, y: 0.14 },
    { size: 0.3, x: 0.17, y: 0.14 },
  ],
];

export interface PlateArtworkProps {
  /** The first three are drawn. */
  emojis: readonly string[];
  gradient: GradientName;
  diameter: number;
  /** The size and shape of the gradient behind the plate. */
  style: StyleProp<ViewStyle>;
}

export function PlateArtwork({ emojis, gradient, diameter, style }: PlateArtworkProps): ReactElement {
  const { gradients } = useTheme();
  const styles = useStyles();
  const layout = EMOJI_LAYOUTS[Math.min(emojis.length, EMOJI_LAYOUTS.length) - 1] ?? [];
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.centered, style]}
      aria-hidden
    >
      <View
        style={[styles.centered, styles.plate, { width: diameter, height: diameter, borderWidth: diameter * 0.06 }]}
      >
        {layout.map(({ size, x, y }, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[
              styles.emoji,
              { fontSize: size * diameter, transform: [{ translateX: x * diameter }, { translateY: y * diameter }] },
            ]}
          >
            {emojis[index]}
          </Text>
        ))}
      </View>
    </LinearGradient>
  );
}

const useStyles = createStylesHook((palette) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  plate: {
    borderRadius: RADII.pill,
    borderColor: palette.plateRim,
    backgroundColor: palette.plate,
    boxShadow: RAISED_SHADOW,
  },
  emoji: { position: 'absolute', color: palette.text },
}));
