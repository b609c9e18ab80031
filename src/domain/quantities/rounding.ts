/** Quantities that differ by less than this are equal. */
export const QUANTITY_EPSILON = 1e-6;

const STORED_DECIMAL_COUNT = 9;
const COUNT_FRACTIONS = [0, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 1];
const MIN_COUNT = 1 / 4;

/** Removes floating-point error: 0.30000000000000004 becomes 0.3. */
export function removeFloatingPointError(quantity: number): number {
  return Number(quantity.toFixed(STORED_DECIMAL_COUNT));
}

/** Rounds `quantity` to the nearest multiple of 1 / `denominator`. */
export function roundToDenominator(quantity: number, denominator: number): number {
  return Math.round(quantity * denominator) / denominator;
}

/** Returns true if `quantity` is a multiple of 1 / `denominator`. */
export function hasDenominator(quantity: number, denominator: number): boolean {
  return Math.abs(roundToDenominator(quantity, denominator) - quantity) < QUANTITY_EPSILON;
}

/** Rounds `count` to the nearest quarter or third, and to at least a quarter. */
export function roundToCountFraction(count: number): number {
  const candidates = COUNT_FRACTIONS.map((fraction) => Math.floor(count) + fraction);
  const nearestCount = candidates.reduce((nearest, candidate) =>
    Math.abs(candidate - count) <= Math.abs(nearest - count) ? candidate : nearest,
  );
  return Math.max(nearestCount, MIN_COUNT);
}
