import type { Amount, Unit } from './amount';
import { isConvertibleUnit } from './convert-quantity';
import { roundToCountFraction } from './rounding';

/** A cook uses half a can or half a bunch, but not half an egg or half a pinch. */
const INDIVISIBLE_UNITS = new Set<Unit | null>([null, 'clove', 'slice', 'sprig', 'stalk', 'pinch']);

/**
 * Returns counts as they are displayed, and masses and volumes unrounded.
 * Counts are rounded, so `amount` must be the recipe's original amount and not an earlier result.
 */
export function scaleAmount(amount: Amount, fromServings: number, toServings: number): Amount {
  const { quantity, unit } = amount;
  if (quantity === null || fromServings === toServings) return { quantity, unit };

  const scaledQuantity = (quantity * toServings) / fromServings;
  if (isConvertibleUnit(unit)) return { quantity: scaledQuantity, unit };
  if (Number.isInteger(quantity) && INDIVISIBLE_UNITS.has(unit)) {
    return { quantity: Math.max(1, Math.round(scaledQuantity)), unit };
  }
  return { quantity: roundToCountFraction(scaledQuantity), unit };
}
