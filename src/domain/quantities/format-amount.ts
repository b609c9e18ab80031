import { formatQuantity } from 'format-quantity';
import pluralize from 'pluralize';
import type { UnitSystem } from '@domain/profile/profile';
import type { Amount, KnownAmount, Unit } from './amount';
import { isMetricUnit } from './convert-quantity';
import { getDisplayAmount } from './get-display-amount';
import { hasDenominator, removeFloatingPointError, roundToDenominator } from './rounding';

const ABBREVIATED_UNITS = new Set<Unit>(['g', 'kg', 'oz', 'lb', 'ml', 'l', 'tsp', 'tbsp', 'fl_oz']);
const DISPLAY_DENOMINATOR = 10_000;
const MIN_ROUNDED_QUANTITY = 10;

function appendUnit(quantityText: string, { quantity, unit }: KnownAmount): string {
  if (unit === null) return quantityText;
  if (ABBREVIATED_UNITS.has(unit)) return `${quantityText} ${unit.replace('_', ' ')}`;
  return `${quantityText} ${quantity > 1 ? pluralize(unit) : unit}`;
}

/** Returns `amount` as a cook writes it in `units` ("⅓ cup", "1.5 kg", "2 cloves"), or '' if it is unknown. */
export function formatAmount(amount: Amount, units: UnitSystem): string {
  if (amount.quantity === null) return '';

  const displayAmount = getDisplayAmount({ quantity: amount.quantity, unit: amount.unit }, units);
  const { unit } = displayAmount;
  const isFraction = [8, 3].some((denominator) => hasDenominator(displayAmount.quantity, denominator));
  const quantity = roundToDenominator(displayAmount.quantity, DISPLAY_DENOMINATOR);
  const fractionText = isFraction && !isMetricUnit(unit) ? formatQuantity(quantity, { vulgarFractions: true }) : null;
  // formatQuantity returns '' for 0.
  return appendUnit(fractionText || String(quantity), { quantity, unit });
}

/** As formatAmount, for an amount that scaling produced and no user typed: 52.5 g is "53 g". */
export function formatScaledAmount({ quantity, unit }: Amount, units: UnitSystem): string {
  const isRoundable = quantity !== null && quantity >= MIN_ROUNDED_QUANTITY && (unit === 'g' || unit === 'ml');
  return formatAmount({ quantity: isRoundable ? Math.round(quantity) : quantity, unit }, units);
}

/** Returns `amount` for an edit field, unconverted, unrounded and in ASCII. `parseAmount` reads it back. */
export function formatExactAmount({ quantity, unit }: Amount): string {
  if (quantity === null) return '';

  const isRepeatingDecimal = hasDenominator(quantity, 3) && !hasDenominator(quantity, 1);
  const fractionText = isRepeatingDecimal ? formatQuantity(quantity) : null;
  return appendUnit(fractionText ?? String(removeFloatingPointError(quantity)), { quantity, unit });
}
