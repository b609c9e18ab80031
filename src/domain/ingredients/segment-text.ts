import { getIngredient } from './catalog';
import { ANIMAL_CUT_WORDS, ANIMAL_PRODUCT_WORDS } from './data/descriptor-words';
import { isMeatOrSeafood } from './ingredient';
import { findLongestPhrase, type Term } from './phrase-index';
import { tokenizeWords, type WordToken } from './tokenize-words';

/** A term and its character offsets in the text. */
export interface Segment extends Term {
  tokens: readonly WordToken[];
  startIndex: number;
  endIndex: number;
  startsClause: boolean;
}

const AMOUNT_PATTERN = /^x?[\d⁄]+(?:x|g|kg|mg|ml|cl|l|oz|lbs?|cm|mm|in|pk|%fat)?$/;

function createUnindexedTerm(text: string, token: WordToken): Term {
  const name = text.slice(token.startIndex, token.endIndex).toLowerCase();
  return { kind: AMOUNT_PATTERN.test(token.word) ? 'ignored' : 'unknown', name };
}

function matchPhrases(text: string): Segment[] {
  const tokens = tokenizeWords(text);
  const segments: Segment[] = [];
  let matchedTokenCount = 0;
  tokens.forEach((token, index) => {
    const { term, tokenCount } = findLongestPhrase(tokens, index) ?? {
      term: createUnindexedTerm(text, token),
      tokenCount: 1,
    };
    if (index + tokenCount <= matchedTokenCount) return;
    // Only foods overlap: "almond milk chocolate" has two readings, and exclusion needs both.
    if (index < matchedTokenCount && (term.kind !== 'food' || segments.at(-1)?.kind !== 'food')) return;
    matchedTokenCount = index + tokenCount;
    const phraseTokens = tokens.slice(index, matchedTokenCount);
    const { endIndex } = phraseTokens.at(-1) ?? token;
    segments.push({
      ...term,
      tokens: phraseTokens,
      startIndex: token.startIndex,
      endIndex,
      startsClause: token.startsClause,
    });
  });
  return segments;
}

/** Returns the member of `words` that `segment` consists of, in the singular or the plural. */
export function findSingleWord(segment: Segment, words: ReadonlySet<string>): string | undefined {
  return segment.tokens.length === 1 ? segment.tokens[0]?.forms.find((form) => words.has(form)) : undefined;
}

function isAnimalSegment(segment: Segment | undefined): boolean {
  return segment?.kind === 'food' && isMeatOrSeafood(getIngredient(segment.name)) && !findAnimalPartTerm(segment);
}

function findAnimalPartTerm(segment: Segment): Term | null {
  const cutWord = findSingleWord(segment, ANIMAL_CUT_WORDS);
  if (cutWord) return { kind: 'variety', name: cutWord };
  const productWord = findSingleWord(segment, ANIMAL_PRODUCT_WORDS);
  return productWord ? { kind: 'product', name: productWord } : null;
}

/** "Steak" alone is beef, but in "tuna loin steak" and "steak of tuna" it only describes the tuna. */
function classifyAnimalParts(segments: readonly Segment[]): Segment[] {
  let followsAnimal = false;
  return segments.map((segment, index) => {
    const precedesAnimal = segments[index + 1]?.name === 'of' && isAnimalSegment(segments[index + 2]);
    const partTerm = (followsAnimal && !segment.startsClause) || precedesAnimal ? findAnimalPartTerm(segment) : null;
    followsAnimal = partTerm !== null || isAnimalSegment(segment);
    return partTerm ? { ...segment, ...partTerm } : segment;
  });
}

/** Splits `text` into terms by whole words, longest phrase first, in time linear in its length. */
export function segmentText(text: string): Segment[] {
  return classifyAnimalParts(matchPhrases(text));
}
