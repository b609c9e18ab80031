import { getTokenText, skipToken, type ReadResult, type Token } from './tokenize-text';

type NumberReader = (tokens: readonly Token[], index: number) => ReadResult<number> | null;

// prettier-ignore
const WORDS_BELOW_TWENTY = [
  'zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten',
  'eleven', 'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen',
];
const TENS_FROM_TWENTY = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const DIGIT_WORDS = WORDS_BELOW_TWENTY.slice(0, 10);

function readBelowHundred(tokens: readonly Token[], index: number): ReadResult<number> | null {
  const word = getTokenText(tokens, index);
  if (WORDS_BELOW_TWENTY.includes(word)) return { value: WORDS_BELOW_TWENTY.indexOf(word), nextIndex: index + 1 };
  if (!TENS_FROM_TWENTY.includes(word)) return null;

  const tens = 20 + 10 * TENS_FROM_TWENTY.indexOf(word);
  const ones = DIGIT_WORDS.indexOf(getTokenText(tokens, index + 1));
  return ones > 0 ? { value: tens + ones, nextIndex: index + 2 } : { value: tens, nextIndex: index + 1 };
}

/** Extends `readSmaller` to "[multiplier | a] `scaleWord` [and] [remainder]". */
function createScaleReader(scaleWord: string, scale: number, readSmaller: NumberReader): NumberReader {
  return (tokens, index) => {
    const multiplier = readSmaller(tokens, index);
    const scaleIndex = multiplier?.nextIndex ?? skipToken(tokens, index, ['a']);
    if (getTokenText(tokens, scaleIndex) !== scaleWord) return multiplier;

    const remainder = readSmaller(tokens, skipToken(tokens, scaleIndex + 1, ['and']));
    return {
      value: (multiplier?.value ?? 1) * scale + (remainder?.value ?? 0),
      nextIndex: remainder?.nextIndex ?? scaleIndex + 1,
    };
  };
}

const readInteger = createScaleReader('thousand', 1000, createScaleReader('hundred', 100, readBelowHundred));

function readDecimals(tokens: readonly Token[], index: number): ReadResult<number> | null {
  if (getTokenText(tokens, index) !== 'point') return null;
  let digits = '';
  let nextIndex = index + 1;
  while (DIGIT_WORDS.includes(getTokenText(tokens, nextIndex))) {
    digits += DIGIT_WORDS.indexOf(getTokenText(tokens, nextIndex));
    nextIndex += 1;
  }
  return digits === '' ? null : { value: Number(`0.${digits}`), nextIndex };
}

/** Reads an English cardinal or decimal: "twenty-five", "two hundred and fifty", "one point five". */
export function readNumberWords(tokens: readonly Token[], index: number): ReadResult<number> | null {
  const integer = readInteger(tokens, index);
  const decimals = readDecimals(tokens, integer?.nextIndex ?? index);
  return decimals ? { value: (integer?.value ?? 0) + decimals.value, nextIndex: decimals.nextIndex } : integer;
}
