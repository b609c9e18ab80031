import type { Amount, KnownAmount } from '@domain/quantities/amount';
import { addAmounts } from '@domain/quantities/amount-arithmetic';
import { convertQuantity, isConvertibleUnit, isMetricUnit } from '@domain/quantities/convert-quantity';
import { removeFloatingPointError } from '@domain/quantities/rounding';
import { readAddedFraction, readNumber, skipRangeSeparator } from './read-number';
import { readUnit } from './read-unit';
import { getTokenText, skipToken, type ReadResult, type Token } from './tokenize-text';

type AmountResult = ReadResult<KnownAmount>;

const MULTIPLICATION_SIGNS = ['x', '×', '*'];
const CONTAINER_UNITS: Amount['unit'][] = ['can', 'jar', 'bottle', 'pack', 'bag', 'box', 'carton'];
/** A number before one of these describes the food: "2% milk", "8 inch tortillas". */
const ATTRIBUTE_UNITS = ['%', 'percent', 'per', 'inch', 'inches', 'cm', 'mm', 'ply'];
/** From this number on, the singular "pack" states a count: "12 pack eggs" is 12 eggs. */
const MIN_PACK_SIZE = 4;
/** No kitchen weighs to a milligram, so "1.500 g" is 1500 g. */
const THOUSANDS_POINT_PATTERN = /^[1-9]\.\d\d0$/;

function createResult(quantity: number, unit: Amount['unit'], nextIndex: number): AmountResult {
  return { value: { quantity, unit }, nextIndex };
}

/** Reads a number with an optional unit: "2", "2 large cans", "half a dozen". */
function readSimpleAmount(tokens: readonly Token[], index: number): AmountResult | null {
  const number = readNumber(tokens, index);
  if (!number || ATTRIBUTE_UNITS.includes(getTokenText(tokens, number.nextIndex))) return null;

  const unitResult = readUnit(tokens, number.nextIndex);
  if (!unitResult) return createResult(number.value, null, number.nextIndex);
  const isPackSize = getTokenText(tokens, number.nextIndex) === 'pack' && number.value >= MIN_PACK_SIZE;
  if (isPackSize) return createResult(number.value, null, unitResult.nextIndex);

  const { unit } = unitResult.value;
  const hasThousandsPoint =
    (unit === 'g' || unit === 'ml') && THOUSANDS_POINT_PATTERN.test(getTokenText(tokens, index));
  const factor = unitResult.value.factor * (hasThousandsPoint ? 1000 : 1);
  return createResult(
    factor === 1 ? number.value : removeFloatingPointError(number.value * factor),
    unit,
    unitResult.nextIndex,
  );
}

/** Reads a mass or a volume, which may be in parentheses. */
function readSize(tokens: readonly Token[], index: number): AmountResult | null {
  const sizeIndex = skipToken(tokens, index, ['(']);
  const size = readSimpleAmount(tokens, sizeIndex);
  if (!size || !isConvertibleUnit(size.value.unit)) return null;
  if (sizeIndex === index) return size;
  const closingIndex = skipToken(tokens, size.nextIndex, ['.']);
  return getTokenText(tokens, closingIndex) === ')' ? { ...size, nextIndex: closingIndex + 1 } : null;
}

/** Continues a count: "2 x 400 g" is 800 g, and "2 (14 oz) cans" is 2 cans. */
function readMultipack(tokens: readonly Token[], count: AmountResult): AmountResult {
  const { quantity } = count.value;
  const sizeIndex = skipToken(tokens, count.nextIndex, MULTIPLICATION_SIGNS);
  const size = readSize(tokens, sizeIndex);
  const container = readUnit(tokens, size ? skipToken(tokens, size.nextIndex, ['.']) : sizeIndex);
  if (container) return createResult(quantity * container.value.factor, container.value.unit, container.nextIndex);
  if (!size) return createResult(quantity, null, sizeIndex);

  // A count needs a noun after its size ("2 250 g steaks"), so the space in "flour 1 250 g" separates thousands.
  const isDigitGroup = /^\d{3}$/.test(getTokenText(tokens, count.nextIndex)) && tokens[size.nextIndex]?.type !== 'word';
  const total = isDigitGroup ? quantity * 1000 + size.value.quantity : quantity * size.value.quantity;
  return createResult(removeFloatingPointError(total), size.value.unit, size.nextIndex);
}

/** Continues "a cup" with "and a half", unless the fraction starts the next item: "a cup and half an onion". */
function readTrailingFraction(tokens: readonly Token[], first: AmountResult): AmountResult | null {
  const fraction = readAddedFraction(tokens, first.nextIndex);
  if (!fraction || !['of', ',', ''].includes(getTokenText(tokens, fraction.nextIndex))) return null;
  return createResult(first.value.quantity + fraction.value, first.value.unit, fraction.nextIndex);
}

/** Adds an amount in a smaller unit of the same system: "1 lb 4 oz", "1 cup plus 2 tbsp". */
function readSubunit(tokens: readonly Token[], first: AmountResult): ReadResult<Amount> | null {
  const second = readSimpleAmount(tokens, skipToken(tokens, first.nextIndex, ['plus', '+']));
  if (!second || isMetricUnit(first.value.unit) !== isMetricUnit(second.value.unit)) return null;
  // After a name, "+" separates the amounts of two items: "milk 1 cup + 2 tbsp".
  if (getTokenText(tokens, first.nextIndex) === '+' && tokens[second.nextIndex]?.type !== 'word') return null;

  const unitRatio = convertQuantity(1, first.value.unit, second.value.unit);
  const sum = unitRatio !== null && unitRatio > 1 ? addAmounts(first.value, second.value) : null;
  return sum && { value: sum, nextIndex: second.nextIndex };
}

/** Continues "400 g" with "x 2". */
function readMultiplier(tokens: readonly Token[], first: AmountResult): AmountResult | null {
  if (!MULTIPLICATION_SIGNS.includes(getTokenText(tokens, first.nextIndex))) return null;
  const count = readNumber(tokens, first.nextIndex + 1);
  return (
    count &&
    createResult(removeFloatingPointError(first.value.quantity * count.value), first.value.unit, count.nextIndex)
  );
}

/** Skips an equivalent ("1 cup (240 ml)"), an upper bound ("1 kg - 2 kg") or a container ("1 kg bag"). */
function skipRestatement(tokens: readonly Token[], first: AmountResult): number {
  const sizeIndex = skipRangeSeparator(tokens, skipToken(tokens, first.nextIndex, ['/']));
  const isDelimited = sizeIndex > first.nextIndex || getTokenText(tokens, sizeIndex) === '(';
  const nextIndex = (isDelimited ? readSize(tokens, sizeIndex)?.nextIndex : null) ?? first.nextIndex;
  const container = isConvertibleUnit(first.value.unit) ? readUnit(tokens, nextIndex) : null;
  return container && CONTAINER_UNITS.includes(container.value.unit) ? container.nextIndex : nextIndex;
}

/** Reads an amount that starts with a number or with a multiplication sign ("x6"). */
export function readAmount(tokens: readonly Token[], index: number): ReadResult<Amount> | null {
  const first = readSimpleAmount(tokens, skipToken(tokens, index, MULTIPLICATION_SIGNS));
  if (!first) return null;
  if (first.value.unit === null) return readMultipack(tokens, first);
  const extended = readTrailingFraction(tokens, first) ?? readSubunit(tokens, first) ?? readMultiplier(tokens, first);
  return extended ?? { value: first.value, nextIndex: skipRestatement(tokens, first) };
}
