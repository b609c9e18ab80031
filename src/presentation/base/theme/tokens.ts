import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { tile: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;
export const ICON_SIZES = { small: 16, medium: 20, large: 24 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const ANIMATION_DURATION_MS = 200;
export const RAISED_SHADOW = '0 6px 16px rgba(11, 18, 13, 0.18)';

export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  heavy: 'Figtree_800ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  countdown: { fontFamily: FONT_FAMILIES.heavy, fontSize: 44, lineHeight: 52, fontVariant: ['tabular-nums'] },
  screenTitle: { fontFamily: FONT_FAMILIES.heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  cookStep: { fontFamily: FONT_FAMILIES.semibold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.heavy, fontSize: 22, lineHeight: 27, letterSpacing: -0.2 },
  heading: { fontFamily: FONT_FAMILIES.heavy, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  bodyHeavy: { fontFamily: FONT_FAMILIES.heavy, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONT_FAMILIES.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
