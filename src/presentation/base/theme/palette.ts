export const LIGHT_PALETTE = {
  background: '#F3F6EE',
  surface: '#FFFFFF',
  border: '#DFE6D8',
  text: '#17231A',
  textMuted: '#566357',
  primary: '#1F6B3B',
  onPrimary: '#FFFFFF',
  /** The primary colour on a surface of the `text` colour. */
  primaryInverse: '#7FD39A',
  primaryContainer: '#E0F0E2',
  accent: '#A8401A',
  accentContainer: '#FCE9DE',
  star: '#A86F00',
  danger: '#B3261E',
  scrim: '#0B120D99',
  plate: '#FFFFFF',
  plateRim: '#F5F0E6',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0F1611',
  surface: '#1B251E',
  border: '#2E3B31',
  text: '#EEF3EC',
  textMuted: '#A3B1A5',
  primary: '#7FD39A',
  onPrimary: '#0B2413',
  primaryInverse: '#1F6B3B',
  primaryContainer: '#203A29',
  accent: '#FFB08A',
  accentContainer: '#3E281C',
  star: '#F2C14E',
  danger: '#FFB4AB',
  scrim: '#000000B3',
  plate: '#F1EFE8',
  plateRim: '#D9D4C7',
};

export type GradientName = 'green' | 'gold' | 'coral' | 'blue' | 'pink';
export type Gradients = Record<GradientName, readonly [string, string]>;

export const LIGHT_GRADIENTS: Gradients = {
  green: ['#DCF2C6', '#A8DBA0'],
  gold: ['#FFE9B8', '#FFC98A'],
  coral: ['#FFD9CD', '#FFAB96'],
  blue: ['#D5EEF5', '#9FD0E3'],
  pink: ['#FDE0EA', '#F5B0C8'],
};

export const DARK_GRADIENTS: Gradients = {
  green: ['#35593A', '#1F3D28'],
  gold: ['#6B5224', '#463315'],
  coral: ['#70392C', '#49231B'],
  blue: ['#28515F', '#17343F'],
  pink: ['#653247', '#411E2D'],
};

export type Tone = 'neutral' | 'positive' | 'attention';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'background' },
  positive: { foreground: 'primary', background: 'primaryContainer' },
  attention: { foreground: 'accent', background: 'accentContainer' },
};
