import { readAddedFraction, readNumber, skipRangeSeparator } from './read-number';
import {
  getSpan,
  getTokenText,
  skipToken,
  tokenizeText,
  type ReadResult,
  type Span,
  type Token,
} from './tokenize-text';

export interface Duration extends Span {
  seconds: number;
}

/** A duration with the length in seconds of its last unit. */
type TermResult = ReadResult<number> & { unitSeconds: number };

const SECONDS_BY_UNIT = new Map([
  ...['s', 'sec', 'secs', 'second', 'seconds'].map((unit) => [unit, 1] as const),
  ...['m', 'mn', 'min', 'mins', 'minute', 'minutes'].map((unit) => [unit, 60] as const),
  ...['h', 'hr', 'hrs', 'hour', 'hours'].map((unit) => [unit, 3600] as const),
]);
const UNIT_MODIFIERS = ['more', 'further', 'additional', 'extra', 'full', 'good', 'so', '+'];

function readUnitCount(tokens: readonly Token[], index: number): ReadResult<number> | null {
  if (getTokenText(tokens, index) === 'another') return { value: 1, nextIndex: index + 1 };
  const number = readNumber(tokens, index);
  if (!number || getTokenText(tokens, index - 1) !== 'between') return number;
  const upperBound = readNumber(tokens, skipToken(tokens, number.nextIndex, ['and']));
  return { value: number.value, nextIndex: (upperBound ?? number).nextIndex };
}

/** Reads one number with its unit: "10-12 minutes", "another minute", "an hour and a half". */
function readTerm(tokens: readonly Token[], index: number): TermResult | null {
  const number = readUnitCount(tokens, index);
  if (!number) return null;

  const unitIndex = skipToken(tokens, skipToken(tokens, number.nextIndex, ['or']), UNIT_MODIFIERS);
  const unitSeconds = SECONDS_BY_UNIT.get(getTokenText(tokens, unitIndex));
  const isOrdinal =
    getTokenText(tokens, unitIndex) === 'second' && tokens[index]?.type === 'word' && number.value === 1;
  if (!unitSeconds || isOrdinal) return null;

  const hasAddedFraction = getTokenText(tokens, unitIndex + 2) === 'a';
  const fraction = hasAddedFraction ? readAddedFraction(tokens, unitIndex + 1) : null;
  const value = (number.value + (fraction?.value ?? 0)) * unitSeconds;
  return { value, unitSeconds, nextIndex: fraction?.nextIndex ?? unitIndex + 1 };
}

/** Reads a term and an optional second one in a smaller unit: "1 hour 30 minutes", "1h30". */
function readCompoundTerm(tokens: readonly Token[], index: number): TermResult | null {
  const firstTerm = readTerm(tokens, index);
  if (!firstTerm) return null;
  const lastWord = getTokenText(tokens, firstTerm.nextIndex - 1);
  const secondTerm = readTerm(
    tokens,
    skipToken(tokens, firstTerm.nextIndex, lastWord.startsWith('hr') ? ['and', '.'] : ['and']),
  );
  const minutes =
    lastWord === 'h' && tokens[firstTerm.nextIndex]?.isAttached ? readNumber(tokens, firstTerm.nextIndex) : null;
  if (minutes && !secondTerm)
    return { value: firstTerm.value + minutes.value * 60, unitSeconds: 60, nextIndex: minutes.nextIndex };

  const isRemainder = secondTerm !== null && secondTerm.unitSeconds < firstTerm.unitSeconds;
  return isRemainder ? { ...secondTerm, value: firstTerm.value + secondTerm.value } : firstTerm;
}

/** Reads a duration and an optional upper bound that has its own unit: "45 minutes to 1 hour". */
function readDuration(tokens: readonly Token[], index: number): ReadResult<number> | null {
  const lowerBound = readCompoundTerm(tokens, index);
  if (!lowerBound) return null;
  const upperIndex = skipRangeSeparator(tokens, lowerBound.nextIndex);
  const upperBound = upperIndex > lowerBound.nextIndex ? readCompoundTerm(tokens, upperIndex) : null;
  const isRange = upperBound !== null && upperBound.value > lowerBound.value;
  return isRange ? { value: lowerBound.value, nextIndex: upperBound.nextIndex } : lowerBound;
}

/** Returns the durations in `step` with their character offsets. A range yields its lower bound. */
export function findDurations(step: string): Duration[] {
  const tokens = tokenizeText(step);
  const durations: Duration[] = [];
  let index = 0;
  while (index < tokens.length) {
    const duration = readDuration(tokens, index);
    if (duration && duration.value >= 1) {
      durations.push({ seconds: Math.round(duration.value), ...getSpan(tokens.slice(index, duration.nextIndex)) });
    }
    index = duration?.nextIndex ?? index + 1;
  }
  return durations;
}
