import { continuesName, isPluralPhrase } from './compound-names';
import type { Phrase } from './phrase';

/** A possible start of a new name, at `index` of a phrase list. */
interface Boundary {
  index: number;
  followsPlural: boolean;
}

function isHyphenated(line: string, phrase: Phrase): boolean {
  return line[phrase.startIndex - 1] === '-';
}

/**
 * Finds where the name of the food at `foodIndex` ends, given that the next food is at `nextFoodIndex`.
 * Words between the two describe the second food ("eggs | smoked tofu") unless they continue the first.
 */
function findBoundary(
  line: string,
  phrases: readonly Phrase[],
  foodIndex: number,
  nextFoodIndex: number,
): Boundary | null {
  const [food, ...followingPhrases] = phrases.slice(foodIndex, nextFoodIndex + 1);
  if (!food || followingPhrases.some(({ type }) => type === 'connector')) return null;

  let lastPhrase = food;
  for (const [offset, phrase] of followingPhrases.entries()) {
    const isContinuation = phrase.type === 'note' || isHyphenated(line, phrase) || continuesName(lastPhrase, phrase);
    if (!isContinuation) return { index: foodIndex + 1 + offset, followsPlural: isPluralPhrase(lastPhrase) };
    lastPhrase = phrase;
  }
  return null;
}

function findBoundaries(line: string, phrases: readonly Phrase[]): Boundary[] {
  const foodIndexes = phrases.flatMap(({ type }, index) => (type === 'food' ? [index] : []));
  return foodIndexes.flatMap((foodIndex, position) => {
    const nextFoodIndex = foodIndexes[position + 1];
    return nextFoodIndex === undefined ? [] : (findBoundary(line, phrases, foodIndex, nextFoodIndex) ?? []);
  });
}

function trimConnectors(phrases: readonly Phrase[]): Phrase[] {
  const isContent = phrases.map(({ type }) => type !== 'connector');
  return phrases.slice(isContent.indexOf(true), isContent.lastIndexOf(true) + 1);
}

/**
 * Splits `phrases`, which hold no amount, filler or delimiter, into names: "eggs | spinach | feta".
 * If `isDelimited`, the user has marked where items end, so two adjacent foods are one compound ("lemon chicken").
 */
export function splitNames(line: string, phrases: readonly Phrase[], isDelimited: boolean): Phrase[][] {
  const boundaries = findBoundaries(line, phrases);
  const isCompound = isDelimited && boundaries.length === 1 && !boundaries[0]?.followsPlural;
  const startIndexes = [0, ...(isCompound ? [] : boundaries.map(({ index }) => index))];
  return startIndexes
    .map((startIndex, position) => trimConnectors(phrases.slice(startIndex, startIndexes[position + 1])))
    .filter((name) => name.length > 0);
}
