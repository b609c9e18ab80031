import { DARK_PALETTE, LIGHT_PALETTE, TONE_COLORS } from '../palette';

/** The WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'accent', 'danger'].flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ...Object.values(TONE_COLORS).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['text', 'primaryContainer'],
  ['textMuted', 'border'],
  ['background', 'danger'],
  ['background', 'text'],
  ['primaryInverse', 'text'],
];

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s text on %s', (foreground, background) => {
    expect(calculateContrast(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  it('has a contrast of at least 3 for the star icon', () => {
    expect(calculateContrast(palette.star, palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
