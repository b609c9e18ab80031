import { continuesName, isPlural } from './compound-names';
import type { Phrase } from './phrase';

interface SplitContext {
  /** True if the user has marked where items end, so that two adjacent foods are one compound: "lemon chicken". */
  isDelimited: boolean;
  /** True after a count above 1, whose name ends at a plural: "6 lemon ricotta pancakes". */
  expectsPlural: boolean;
}

/** A possible start of a new name, at `index` of a phrase list. */
interface Boundary {
  index: number;
  followsPlural: boolean;
}

function canEndName({ type, text }: Phrase): boolean {
  return type === 'food' || (type === 'unknown' && isPlural(text));
}

/**
 * Finds where each name can end. The words between two foods describe the second ("eggs | smoked tofu") unless they
 * continue the first ("mint leaves | tofu"), and a connector between them prevents a boundary ("tuna in oil").
 */
function findBoundaries(line: string, phrases: readonly Phrase[], isDelimited: boolean): Boundary[] {
  const boundaries: Boundary[] = [];
  let nameEnd: Phrase | null = null;
  let pendingBoundary: Boundary | null = null;
  for (const [index, phrase] of phrases.entries()) {
    const isHyphenated = line[phrase.startIndex - 1] === '-';
    if (phrase.type === 'connector') {
      nameEnd = null;
      pendingBoundary = null;
    } else if (isHyphenated && !pendingBoundary) {
      // In "honey-roasted ham" the first food only describes the second.
      nameEnd = phrase.type === 'food' ? phrase : null;
    } else if (nameEnd && !pendingBoundary && continuesName(nameEnd, phrase)) {
      nameEnd = phrase;
    } else {
      if (nameEnd) pendingBoundary ??= { index, followsPlural: isPlural(nameEnd.text) };
      if (isDelimited ? phrase.type !== 'food' : !canEndName(phrase)) continue;
      if (pendingBoundary) boundaries.push(pendingBoundary);
      nameEnd = phrase;
      pendingBoundary = null;
    }
  }
  const endsWithUnknownName = !isDelimited && pendingBoundary?.followsPlural && phrases.at(-1)?.type === 'unknown';
  return pendingBoundary && endsWithUnknownName ? [...boundaries, pendingBoundary] : boundaries;
}

function isCompound(phrases: readonly Phrase[], boundaries: Boundary[], context: SplitContext): boolean {
  if (!context.isDelimited || boundaries.some(({ followsPlural }) => followsPlural)) return false;
  return boundaries.length === 1 || (context.expectsPlural && isPlural(phrases.at(-1)?.text ?? ''));
}

function trimConnectors(phrases: readonly Phrase[]): Phrase[] {
  const isContent = phrases.map(({ type }) => type !== 'connector');
  return phrases.slice(isContent.indexOf(true), isContent.lastIndexOf(true) + 1);
}

/** Splits `phrases`, which hold no amount, filler or delimiter, into names: "eggs | spinach | feta". */
export function splitNames(line: string, phrases: readonly Phrase[], context: SplitContext): Phrase[][] {
  const boundaries = findBoundaries(line, phrases, context.isDelimited);
  const startIndexes = isCompound(phrases, boundaries, context) ? [0] : [0, ...boundaries.map(({ index }) => index)];
  return startIndexes
    .map((startIndex, nameIndex) => trimConnectors(phrases.slice(startIndex, startIndexes[nameIndex + 1])))
    .filter((name) => name.length > 0);
}
