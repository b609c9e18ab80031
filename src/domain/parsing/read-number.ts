import { parseIngredient } from 'parse-ingredient';
import { memoizeByKey } from '@domain/ingredients/memoize';
import { readNumberWords } from './read-number-words';
import { getTokenText, skipToken, type ReadResult, type Token } from './tokenize-text';

export const ARTICLES = ['a', 'an'];
const RANGE_SEPARATORS = ['-', '–', '—', '~', 'to', 'or'];

const DENOMINATOR_BY_WORD = new Map(
  Object.entries({
    half: 2,
    third: 3,
    thirds: 3,
    quarter: 4,
    quarters: 4,
    fourth: 4,
    fourths: 4,
    eighth: 8,
    eighths: 8,
  }),
);

/** parse-ingredient takes quadratic time in the length of a numeral. */
const MAX_NUMERAL_LENGTH = 24;
/** A comma or space before exactly three digits separates thousands, unless the integer part is 0. */
const THOUSANDS_PATTERN = /^[1-9]\d*(?:[, ]\d{3})+(?:\.\d+)?$/;
/** Numerals that describe a food: "00 flour", "80/20 mince". */
const GRADE_PATTERN = /^(?:00+|[5-9]\d\/\d+)$/;
/** Words that make a fraction part of a name: "half and half", "half fat milk", "quarter pounder". */
const NAME_AFTER_FRACTION_PATTERN = /^(?:(?:and|&|n) half$|fat |pounders? )/;

// Memoised because parseIngredient compiles its regular expressions on every call.
const parseNumeral = memoizeByKey((text): number | null => {
  if (text.length > MAX_NUMERAL_LENGTH || GRADE_PATTERN.test(text)) return null;
  const numeral = THOUSANDS_PATTERN.test(text) ? text.replace(/[, ]/g, '') : text;
  const [parsed] = parseIngredient(numeral, { decimalSeparator: numeral.includes(',') ? ',' : '.', round: false });
  return parsed?.description === '' ? parsed.quantity : null;
});

function readNumeral(tokens: readonly Token[], index: number): ReadResult<number> | null {
  const token = tokens[index];
  const value = token?.type === 'numeral' ? parseNumeral(token.text) : null;
  return value === null ? null : { value, nextIndex: index + 1 };
}

function readCardinal(tokens: readonly Token[], index: number): ReadResult<number> | null {
  return readNumeral(tokens, index) ?? readNumberWords(tokens, index);
}

/** Reads "1/2", "½", "half", "a quarter" or "two thirds". */
function readFraction(tokens: readonly Token[], index: number): ReadResult<number> | null {
  const cardinal = readCardinal(tokens, index);
  if (cardinal && /^\d+[/⁄]|^[¼-¾⅐-⅞]/.test(getTokenText(tokens, index))) return cardinal;

  const wordIndex = cardinal?.nextIndex ?? skipToken(tokens, index, ARTICLES);
  const word = getTokenText(tokens, wordIndex);
  const denominator = DENOMINATOR_BY_WORD.get(word);
  const numerator = cardinal?.value ?? 1;
  // Without agreement in number the word belongs to a name: "chicken quarters", "2 half baguettes".
  const expectsPlural = numerator > 1;
  if (!denominator || word.endsWith('s') !== expectsPlural) return null;
  const followingText = `${getTokenText(tokens, wordIndex + 1)} ${getTokenText(tokens, wordIndex + 2)}`;
  if (NAME_AFTER_FRACTION_PATTERN.test(followingText)) return null;
  return { value: numerator / denominator, nextIndex: wordIndex + 1 };
}

/** Reads "and a half", which follows a number ("one and a half") or a unit ("an hour and a half"). */
export function readAddedFraction(tokens: readonly Token[], index: number): ReadResult<number> | null {
  return ['and', '&'].includes(getTokenText(tokens, index)) ? readFraction(tokens, index + 1) : null;
}

function readMixedNumber(tokens: readonly Token[], index: number): ReadResult<number> | null {
  const whole = readCardinal(tokens, index);
  if (!whole) return null;
  const fractionIndex = skipToken(tokens, whole.nextIndex, ['-']);
  const fraction =
    tokens[fractionIndex]?.type === 'numeral'
      ? readFraction(tokens, fractionIndex)
      : readAddedFraction(tokens, whole.nextIndex);
  return fraction ? { value: whole.value + fraction.value, nextIndex: fraction.nextIndex } : whole;
}

/** Reads "a" as 1, and "a couple" or "a pair" as 2. */
function readArticle(tokens: readonly Token[], index: number): ReadResult<number> | null {
  const nextIndex = skipToken(tokens, index, ARTICLES);
  if (['couple', 'pair'].includes(getTokenText(tokens, nextIndex))) {
    return { value: 2, nextIndex: skipToken(tokens, nextIndex + 1, ['of']) };
  }
  return nextIndex > index ? { value: 1, nextIndex } : null;
}

function readSingleNumber(tokens: readonly Token[], index: number): ReadResult<number> | null {
  const fraction = readFraction(tokens, index);
  if (!fraction) return readMixedNumber(tokens, index) ?? readArticle(tokens, index);

  // The article in "half an onion" and "a quarter of a cup" is not a second number.
  const articleIndex = skipToken(tokens, fraction.nextIndex, ['of']);
  return ARTICLES.includes(getTokenText(tokens, articleIndex))
    ? { ...fraction, nextIndex: articleIndex + 1 }
    : fraction;
}

/** Returns the index after the separator of a range ("-", "to", "or") at `index`, or `index` if there is none. */
export function skipRangeSeparator(tokens: readonly Token[], index: number): number {
  return skipToken(tokens, index, RANGE_SEPARATORS);
}

/** Reads a number in numerals or words. A range ("2-3", "two or three") yields its lower bound. */
export function readNumber(tokens: readonly Token[], index: number): ReadResult<number> | null {
  const lowerBound = readSingleNumber(tokens, index);
  if (!lowerBound) return null;

  const upperIndex = skipRangeSeparator(tokens, lowerBound.nextIndex);
  const upperBound = upperIndex > lowerBound.nextIndex ? readSingleNumber(tokens, upperIndex) : null;
  const isRange = upperBound !== null && upperBound.value > lowerBound.value;
  return isRange ? { value: lowerBound.value, nextIndex: upperBound.nextIndex } : lowerBound;
}
