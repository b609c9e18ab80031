import type { UnitSystem } from '@domain/profile/profile';
import type { KnownAmount, Unit } from './amount';
import { convertQuantity, isConvertibleUnit, isMassUnit, isMetricUnit } from './convert-quantity';
import { hasDenominator, roundToCountFraction, roundToDenominator } from './rounding';

/** A unit with the fractions of it that a cook measures, simplest first. */
interface Measure {
  unit: Unit;
  minQuantity: number;
  denominators: number[];
}

const US_MEASURES: Measure[] = [
  { unit: 'lb', minQuantity: 1, denominators: [2, 4] },
  { unit: 'oz', minQuantity: 1 / 8, denominators: [1, 2, 4, 8] },
  { unit: 'gallon', minQuantity: 1, denominators: [2, 4] },
  { unit: 'quart', minQuantity: 2, denominators: [2, 4] },
  { unit: 'cup', minQuantity: 1 / 4, denominators: [2, 4, 3, 8] },
  { unit: 'fl_oz', minQuantity: 3, denominators: [1, 2] },
  { unit: 'tbsp', minQuantity: 1, denominators: [1, 2] },
  { unit: 'tsp', minQuantity: 1 / 8, denominators: [1, 2, 4, 3, 8] },
];

/** Cups and spoons are displayed in both unit systems. */
const SHARED_MEASURES = US_MEASURES.filter(({ unit }) => ['cup', 'tbsp', 'tsp'].includes(unit));

/** Large enough for the customary equivalents, such as 1 cup for 250 ml. */
const MAX_RELATIVE_ERROR = 0.06;
const METRIC_SIGNIFICANT_DIGITS = 2;

function isMeasurable(quantity: number, measure: Measure): boolean {
  return (
    quantity >= measure.minQuantity && measure.denominators.some((denominator) => hasDenominator(quantity, denominator))
  );
}

/** Returns the first unit and fraction of `measures` within MAX_RELATIVE_ERROR of `amount`, else the finest one. */
function roundToMeasure(amount: KnownAmount, measures: Measure[]): KnownAmount {
  let candidate = amount;
  for (const { unit, minQuantity, denominators } of measures) {
    const exactQuantity = convertQuantity(amount.quantity, amount.unit, unit);
    if (exactQuantity === null) continue;
    for (const denominator of denominators) {
      candidate = { quantity: Math.max(roundToDenominator(exactQuantity, denominator), minQuantity), unit };
      if (Math.abs(candidate.quantity - exactQuantity) <= exactQuantity * MAX_RELATIVE_ERROR) return candidate;
    }
  }
  return candidate;
}

function getMetricAmount(amount: KnownAmount): KnownAmount {
  const [baseUnit, thousandUnit]: [Unit, Unit] = isMassUnit(amount.unit) ? ['g', 'kg'] : ['ml', 'l'];
  const exactQuantity = convertQuantity(amount.quantity, amount.unit, baseUnit);
  if (exactQuantity === null) return amount;

  // A short decimal may have been typed by the user, so only longer ones are rounded.
  const isShortDecimal = isMetricUnit(amount.unit) && hasDenominator(exactQuantity, exactQuantity < 10 ? 100 : 10);
  const quantity = isShortDecimal ? exactQuantity : Number(exactQuantity.toPrecision(METRIC_SIGNIFICANT_DIGITS));
  const usesThousandUnit = quantity >= 1000 && (amount.unit === thousandUnit || hasDenominator(quantity / 1000, 100));
  return usesThousandUnit ? { quantity: quantity / 1000, unit: thousandUnit } : { quantity, unit: baseUnit };
}

function getUsAmount(amount: KnownAmount): KnownAmount {
  const mayBeTyped = [100, 8, 3].some((denominator) => hasDenominator(amount.quantity, denominator));
  return mayBeTyped && !isMetricUnit(amount.unit) ? amount : roundToMeasure(amount, US_MEASURES);
}

/** Converts `amount` to `units` and rounds it to what a cook can measure. A positive quantity stays positive. */
export function getDisplayAmount(amount: KnownAmount, units: UnitSystem): KnownAmount {
  const { quantity, unit } = amount;
  if (quantity === 0) return amount;
  if (!isConvertibleUnit(unit)) {
    return hasDenominator(quantity, 10) ? amount : { quantity: roundToCountFraction(quantity), unit };
  }

  const sharedMeasure = SHARED_MEASURES.find((measure) => measure.unit === unit);
  if (sharedMeasure) return isMeasurable(quantity, sharedMeasure) ? amount : roundToMeasure(amount, SHARED_MEASURES);

  // A British and a US pint differ by 20%, so pints are displayed as they were typed.
  return units === 'metric' && unit !== 'pint' ? getMetricAmount(amount) : getUsAmount(amount);
}
