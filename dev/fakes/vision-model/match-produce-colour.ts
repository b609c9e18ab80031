/** Hue in degrees, 0-360; saturation and brightness 0-1. */
interface HsvColour {
  hue: number;
  saturation: number;
  brightness: number;
}

type Range = readonly [minimum: number, maximum: number];

/** The first matching row wins. Greys, whites, blacks, blues and pale wood match no row. */
const PRODUCE_COLOURS: readonly ({ name: string } & Record<keyof HsvColour, Range>)[] = [
  { name: 'tomato', hue: [0, 14], saturation: [0.6, 1], brightness: [0.4, 1] },
  { name: 'tomato', hue: [348, 360], saturation: [0.6, 1], brightness: [0.4, 1] },
  { name: 'carrot', hue: [16, 30], saturation: [0.78, 1], brightness: [0.7, 1] },
  { name: 'onion', hue: [22, 42], saturation: [0.42, 0.78], brightness: [0.5, 1] },
  { name: 'lemon', hue: [46, 62], saturation: [0.55, 1], brightness: [0.65, 1] },
  { name: 'lettuce', hue: [70, 110], saturation: [0.35, 1], brightness: [0.58, 1] },
  { name: 'courgette', hue: [75, 160], saturation: [0.35, 1], brightness: [0.18, 0.58] },
  { name: 'aubergine', hue: [265, 325], saturation: [0.3, 1], brightness: [0.15, 0.6] },
];

/** Returns the produce that has the colour of an 8-bit RGB pixel, or null. */
export function matchProduceColour(red: number, green: number, blue: number): string | null {
  const { hue, saturation, brightness } = convertToHsv(red, green, blue);
  const match = PRODUCE_COLOURS.find(
    (row) => isInRange(saturation, row.saturation) && isInRange(hue, row.hue) && isInRange(brightness, row.brightness),
  );
  return match?.name ?? null;
}

function isInRange(value: number, [minimum, maximum]: Range): boolean {
  return value >= minimum && value <= maximum;
}

function convertToHsv(red: number, green: number, blue: number): HsvColour {
  const maximum = Math.max(red, green, blue);
  const hueRadians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return {
    hue: ((hueRadians * 180) / Math.PI + 360) % 360,
    saturation: maximum === 0 ? 0 : 1 - Math.min(red, green, blue) / maximum,
    brightness: maximum / 255,
  };
}
