import type { Amount, KnownAmount } from './amount';
import { convertQuantity, isMetricUnit } from './convert-quantity';
import { QUANTITY_EPSILON, removeFloatingPointError } from './rounding';

/** Selects one of two equal sums: the metric one, else the one in the larger unit if it is at least 1. */
function selectSum(first: KnownAmount, second: KnownAmount): Amount {
  if (isMetricUnit(first.unit) !== isMetricUnit(second.unit)) return isMetricUnit(first.unit) ? first : second;
  const [inLargerUnit, inSmallerUnit] = first.quantity <= second.quantity ? [first, second] : [second, first];
  return inLargerUnit.quantity >= 1 ? inLargerUnit : inSmallerUnit;
}

/** Returns null when the units are not comparable. An unknown amount adds nothing. */
export function addAmounts(first: Amount, second: Amount): Amount | null {
  if (second.quantity === null) return { quantity: first.quantity, unit: first.unit };
  if (first.quantity === null) return { quantity: second.quantity, unit: second.unit };

  const secondInFirstUnit = convertQuantity(second.quantity, second.unit, first.unit);
  const firstInSecondUnit = convertQuantity(first.quantity, first.unit, second.unit);
  if (secondInFirstUnit === null || firstInSecondUnit === null) return null;

  return selectSum(
    { quantity: removeFloatingPointError(first.quantity + secondInFirstUnit), unit: first.unit },
    { quantity: removeFloatingPointError(second.quantity + firstInSecondUnit), unit: second.unit },
  );
}

/** Returns the remainder in the unit of `minuend`, at least 0, or null when an amount is unknown or not comparable. */
export function subtractAmounts(minuend: Amount, subtrahend: Amount): Amount | null {
  if (minuend.quantity === null || subtrahend.quantity === null) return null;
  const subtractedQuantity = convertQuantity(subtrahend.quantity, subtrahend.unit, minuend.unit);
  if (subtractedQuantity === null) return null;

  const remainder = minuend.quantity - subtractedQuantity;
  return { quantity: remainder < QUANTITY_EPSILON ? 0 : removeFloatingPointError(remainder), unit: minuend.unit };
}
