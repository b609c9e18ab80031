import { isDescriptor } from '@domain/ingredients/descriptors';
import { findIngredientMentions } from '@domain/ingredients/find-ingredient-mentions';
import type { Ingredient } from '@domain/ingredients/ingredient';
import { findFillerSpans } from './find-filler-spans';
import type { Phrase, PhraseClass } from './phrase';
import { readAmount, readImplicitAmount } from './read-amount';
import { ARTICLES } from './read-number';
import { findPatternSpans, getSpan, getTokenText, skipToken, tokenizeText } from './tokenize-text';
import type { ReadResult, Span, Token } from './tokenize-text';

type PhraseResult = ReadResult<PhraseClass>;

/** Names that would otherwise be read as an amount or as two items. */
const FIXED_NAME_PATTERN =
  /\b(?:(?:five|seven|[57])[ -]?(?:spice|up)|(?:thousand|1000) island|half (?:and|&|n) half|mac(?:aroni)? (?:and|&|'?n'?) cheese)\b/gi;

const SEPARATORS = [',', ';', '.', '!', '?', '|', '•', '·', '…', '、', '。'];
const CONJUNCTIONS = ['and', '&', '+', 'plus'];
const CONNECTORS = ['of', 'or', 'with', 'without', 'in', 'on', 'for', 'from', 'to'];
const ABBREVIATIONS = ['st', 'dr', 'mr', 'mrs', 'no', 'approx'];
/** Units that are an amount without a number even when "of" does not follow, unlike "can" in "can opener". */
const UNAMBIGUOUS_UNITS = ['pinch', 'dozen', 'bunch'];
const MAX_NOTE_TOKEN_COUNT = 30;

/** Maps the index of each token inside one of `spans` to that span and the token index after it. */
function indexSpans<Value extends Span>(tokens: readonly Token[], spans: Value[]): Map<number, ReadResult<Value>> {
  const results = new Map<number, ReadResult<Value>>();
  let index = 0;
  for (const span of [...spans].sort((first, second) => first.startIndex - second.startIndex)) {
    const result = { value: span, nextIndex: index };
    for (let token = tokens[index]; token && token.startIndex < span.endIndex; token = tokens[index]) {
      if (token.startIndex >= span.startIndex) results.set(index, result);
      index += 1;
    }
    result.nextIndex = index;
  }
  return results;
}

function indexFoods(
  line: string,
  tokens: readonly Token[],
): Map<number, ReadResult<{ ingredient: Ingredient | null }>> {
  const foods: Map<number, ReadResult<{ ingredient: Ingredient | null }>> = indexSpans(
    tokens,
    findIngredientMentions(line),
  );
  for (const [index, { nextIndex }] of indexSpans(tokens, findPatternSpans(line, FIXED_NAME_PATTERN))) {
    if (nextIndex > (foods.get(index)?.nextIndex ?? 0)) foods.set(index, { value: { ingredient: null }, nextIndex });
  }
  return foods;
}

/** Returns true for "up" in "7up" and "bean" in "three-bean", and false for "eggs" in "2eggs". */
function continuesWord(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (!token?.isAttached) return false;
  return token.text.length < 3 || tokens[index - 1]?.endIndex !== token.startIndex;
}

function readAmountPhrase(tokens: readonly Token[], index: number): PhraseResult | null {
  const amountIndex = skipToken(tokens, index, ['(']);
  const amount = readAmount(tokens, amountIndex);
  if (!amount || continuesWord(tokens, amount.nextIndex)) return null;

  const value = { type: 'amount', amount: amount.value } as const;
  if (amountIndex > index) {
    return getTokenText(tokens, amount.nextIndex) === ')' ? { value, nextIndex: amount.nextIndex + 1 } : null;
  }
  if (ARTICLES.includes(getTokenText(tokens, index)) && amount.nextIndex === index + 1) {
    // The article is not a count in "a 6 pack" or "vitamin a".
    if (readAmount(tokens, index + 1)) return { value: { type: 'filler' }, nextIndex: index + 1 };
    if ((tokens[index + 1]?.type ?? 'symbol') === 'symbol') return null;
  }
  return { value, nextIndex: amount.nextIndex };
}

function readImplicitAmountPhrase(tokens: readonly Token[], index: number): PhraseResult | null {
  const amount = readImplicitAmount(tokens, index);
  if (!amount) return null;
  const { nextIndex } = amount;
  const isAmount =
    getTokenText(tokens, nextIndex) === 'of' || UNAMBIGUOUS_UNITS.includes(getTokenText(tokens, nextIndex - 1));
  return isAmount ? { value: { type: 'amount', amount: amount.value }, nextIndex } : null;
}

function readNote(tokens: readonly Token[], index: number): PhraseResult | null {
  if (getTokenText(tokens, index) !== '(') return null;
  const closingOffset = tokens.slice(index, index + MAX_NOTE_TOKEN_COUNT).findIndex((token) => token.text === ')');
  return closingOffset > 0 ? { value: { type: 'note' }, nextIndex: index + closingOffset + 1 } : null;
}

/** Returns true if a full stop after `phrases` ends an abbreviation ("2 tbsp. sugar"), not a sentence ("milk 2 l."). */
function endsWithAbbreviation(phrases: readonly Phrase[]): boolean {
  const lastPhrase = phrases.at(-1);
  if (lastPhrase?.type === 'amount') return lastPhrase.amount.unit !== null && phrases.at(-2)?.type !== 'food';
  return ABBREVIATIONS.includes(lastPhrase?.text ?? '');
}

function classifyToken(token: Token, previousPhrases: readonly Phrase[]): PhraseClass {
  const text = token.lowerCaseText;
  if (text === '.' && endsWithAbbreviation(previousPhrases)) return { type: 'connector' };
  // "M&Ms"
  if (text === '&' && /^\p{L}$/u.test(previousPhrases.at(-1)?.text ?? '')) return { type: 'connector' };
  if (SEPARATORS.includes(text)) return { type: 'separator' };
  if (CONJUNCTIONS.includes(text)) return { type: token.isAttached ? 'connector' : 'conjunction' };
  if (token.type === 'symbol') return { type: text === '%' ? 'unknown' : 'connector' };
  if (CONNECTORS.includes(text) && !token.isAttached) return { type: 'connector' };
  return { type: token.type === 'word' && isDescriptor(text) ? 'descriptor' : 'unknown' };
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
  const foods = indexFoods(line, tokens);
  const fillers = indexSpans(tokens, findFillerSpans(line));
  const phrases: Phrase[] = [];

  let index = 0;
  for (let token = tokens[index]; token; token = tokens[index]) {
    const [food, filler] = [foods.get(index), fillers.get(index)];
    // "B12" is a name, and "eggs-6" has an amount.
    const canStartAmount = !token.isAttached || phrases.at(-1)?.type === 'food';
    const { value, nextIndex } = selectLongest([
      filler && { value: { type: 'filler' }, nextIndex: filler.nextIndex },
      canStartAmount ? readAmountPhrase(tokens, index) : null,
      token.isAttached ? null : readImplicitAmountPhrase(tokens, index),
      food && { value: { type: 'food', ingredient: food.value.ingredient }, nextIndex: food.nextIndex },
      readNote(tokens, index),
    ]) ?? { value: classifyToken(token, phrases), nextIndex: index + 1 };

    const span = getSpan(tokens.slice(index, nextIndex));
    phrases.push({ ...value, ...span, text: line.slice(span.startIndex, span.endIndex).toLowerCase() });
    index = nextIndex;
  }
  return phrases;
}
