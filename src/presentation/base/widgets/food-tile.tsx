import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { RADII } from '../theme/tokens';
import { createStylesHook } from '../theme/use-theme';

export const UNKNOWN_FOOD_EMOJI = '🍽️';

export function getFoodEmoji(name: string): string {
  return resolveIngredient(name)?.emoji ?? UNKNOWN_FOOD_EMOJI;
}

export function FoodTile({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile} aria-hidden>
      <Text allowFontScaling={false} style={styles.emoji}>
        {getFoodEmoji(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: palette.background,
  },
  emoji: { fontSize: 22, color: palette.text },
}));
