import { analyzeName } from '@domain/ingredients/analyze-name';
import { isDescriptor } from '@domain/ingredients/descriptors';
import { isKnownIngredient } from '@domain/ingredients/resolve-ingredient';
import { isPlural } from './compound-names';
import { findFillerSpans } from './find-filler-spans';
import { findFixedNameSpans } from './find-fixed-name-spans';
import { findFoodSpans } from './find-food-spans';
import type { Phrase, PhraseClass } from './phrase';
import { readAmountPhrase } from './read-amount-phrase';
import { getSpan, getTokenText, tokenizeText, type ReadResult, type Span, type Token } from './tokenize-text';

type PhraseResult = ReadResult<PhraseClass>;

const SEPARATORS = [',', ';', '.', '!', '?', '|', '•', '·', '…', '、', '。'];
/** Separators only between spaces: "milk / bread", but "butter/margarine". */
const SPACED_SEPARATORS = ['/', '-', '–', '—'];
const CONJUNCTIONS = ['and', '&', '+', 'plus', 'but'];
const CONNECTORS = ['of', 'or', 'with', 'without', 'in', 'on', 'for', 'from', 'to'];
const ABBREVIATIONS = ['st', 'dr', 'mr', 'mrs', 'no', 'approx'];
/** The catalog lists "breaded" as a food, for its allergens. "seed" and "seaweed" are not participles. */
const PARTICIPLE_PATTERN = /^[a-z]+[^e]ed$/i;
const MAX_NOTE_TOKEN_COUNT = 30;

/** Maps the index of each token inside one of the ordered `spans` to a phrase that ends with that span. */
function indexSpans<Match extends Span>(
  tokens: readonly Token[],
  spans: Match[],
  classifySpan: (span: Match) => PhraseClass,
): Map<number, PhraseResult> {
  const results = new Map<number, PhraseResult>();
  let index = 0;
  for (const span of spans) {
    const result = { value: classifySpan(span), nextIndex: index };
    for (let token = tokens[index]; token && token.startIndex < span.endIndex; token = tokens[index]) {
      if (token.startIndex >= span.startIndex) results.set(index, result);
      index += 1;
    }
    result.nextIndex = index;
  }
  return results;
}

function readNote(tokens: readonly Token[], index: number): PhraseResult | null {
  if (getTokenText(tokens, index) !== '(') return null;
  const closingOffset = tokens.slice(index, index + MAX_NOTE_TOKEN_COUNT).findIndex((token) => token.text === ')');
  return closingOffset > 0 ? { value: { type: 'note' }, nextIndex: index + closingOffset + 1 } : null;
}

/** Returns true if `phrases` end with an amount that no name precedes, so that its name must follow. */
function endsWithLeadingAmount(phrases: readonly Phrase[]): boolean {
  return phrases.at(-1)?.type === 'amount' && !['food', 'unknown'].includes(phrases.at(-2)?.type ?? '');
}

function isSeparator(line: string, token: Token, previousPhrases: readonly Phrase[]): boolean {
  if (SPACED_SEPARATORS.includes(token.text)) {
    return line[token.startIndex - 1] === ' ' && !endsWithLeadingAmount(previousPhrases);
  }
  // "2 tbsp. sugar", "Dr. Pepper"
  if (token.text === '.') {
    return !endsWithLeadingAmount(previousPhrases) && !ABBREVIATIONS.includes(previousPhrases.at(-1)?.text ?? '');
  }
  return SEPARATORS.includes(token.text);
}

/** Excludes the descriptors that are nouns and can be an item alone: "juice", "bags". */
function isModifier(word: string): boolean {
  const isProductNoun = analyzeName(word).segments[0]?.kind === 'product' && !word.endsWith('ed');
  return isDescriptor(word) && !isProductNoun && !isPlural(word);
}

function classifyToken(line: string, token: Token, previousPhrases: readonly Phrase[]): PhraseClass {
  const text = token.lowerCaseText;
  if (isSeparator(line, token, previousPhrases)) return { type: 'separator' };
  if (CONJUNCTIONS.includes(text)) {
    // "M&Ms", "sweet-and-sour"
    const isInsideName =
      token.isAttached || /^ ?\p{L}&\p{L}/u.test(line.substring(token.startIndex - 2, token.endIndex + 1));
    return { type: isInsideName ? 'connector' : 'conjunction' };
  }
  if (token.type === 'symbol') return { type: text === '%' ? 'unknown' : 'connector' };
  if (CONNECTORS.includes(text) && !token.isAttached) return { type: 'connector' };
  return { type: token.type === 'word' && isModifier(text) ? 'descriptor' : 'unknown' };
}

/** Returns the candidate that covers the most tokens; of equals, the first. */
function selectLongest(candidates: (PhraseResult | null | undefined)[]): PhraseResult | undefined {
  return candidates
    .filter((candidate) => candidate !== null && candidate !== undefined)
    .sort((first, second) => second.nextIndex - first.nextIndex)[0];
}

/** Splits `line` into amounts, foods, fillers, punctuation and other words. Each token is in exactly one phrase. */
export function classifyPhrases(line: string): Phrase[] {
  const tokens = tokenizeText(line);
  const fillers = indexSpans(tokens, findFillerSpans(line), () => ({ type: 'filler' }));
  const foods = indexSpans(tokens, findFoodSpans(line), ({ ingredient, startIndex, endIndex }) =>
    PARTICIPLE_PATTERN.test(line.slice(startIndex, endIndex)) ? { type: 'descriptor' } : { type: 'food', ingredient },
  );
  const fixedNames = indexSpans(tokens, findFixedNameSpans(line), () => ({ type: 'food', ingredient: null }));
  const phrases: Phrase[] = [];

  let index = 0;
  for (let token = tokens[index]; token; token = tokens[index]) {
    // "B12" is a name, and "eggs-6" has an amount.
    const canStartAmount =
      !token.isAttached || (token.type === 'numeral' && isKnownIngredient(phrases.at(-1)?.text ?? ''));
    // An amount can end inside a catalog phrase: "2 cloves" in "2 cloves of garlic".
    const canStartFood = token.lowerCaseText !== 'of' && token.type !== 'symbol';
    const { value, nextIndex } = selectLongest([
      fillers.get(index),
      canStartAmount ? readAmountPhrase(tokens, index) : null,
      canStartFood ? foods.get(index) : null,
      fixedNames.get(index),
      readNote(tokens, index),
    ]) ?? { value: classifyToken(line, token, phrases), nextIndex: index + 1 };

    const span = getSpan(tokens.slice(index, nextIndex));
    phrases.push({ ...value, ...span, text: line.slice(span.startIndex, span.endIndex).toLowerCase() });
    index = nextIndex;
  }
  return phrases;
}
