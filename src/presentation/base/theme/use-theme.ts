import { useColorScheme, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { DARK_GRADIENTS, DARK_PALETTE, LIGHT_GRADIENTS, LIGHT_PALETTE, type Gradients, type Palette } from './palette';

interface Theme {
  isDark: boolean;
  palette: Palette;
  gradients: Gradients;
}

const LIGHT_THEME: Theme = { isDark: false, palette: LIGHT_PALETTE, gradients: LIGHT_GRADIENTS };
const DARK_THEME: Theme = { isDark: true, palette: DARK_PALETTE, gradients: DARK_GRADIENTS };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles once for each palette, and returns a hook that selects those of the current theme. */
export function createStylesHook<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = buildStyles(LIGHT_PALETTE);
  const darkStyles = buildStyles(DARK_PALETTE);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
