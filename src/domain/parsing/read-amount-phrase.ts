import type { PhraseClass } from './phrase';
import { readAmount } from './read-amount';
import { ARTICLES } from './read-number';
import { readUnit } from './read-unit';
import { getTokenText, type ReadResult, type Token } from './tokenize-text';

type PhraseResult = ReadResult<PhraseClass>;

/** Units that are an amount without a number even when "of" does not follow, unlike "can" in "can opener". */
const UNAMBIGUOUS_UNITS = ['pinch', 'dozen', 'bunch'];

/** Returns true for "up" in "7up" and "bean" in "three-bean", and false for "eggs" in "2eggs". */
function continuesWord(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (!token?.isAttached) return false;
  return token.text.length < 3 || tokens[index - 1]?.endIndex !== token.startIndex;
}

function readExplicitAmount(tokens: readonly Token[], index: number): PhraseResult | null {
  const amount = readAmount(tokens, index);
  if (!amount || continuesWord(tokens, amount.nextIndex)) return null;
  return { value: { type: 'amount', amount: amount.value }, nextIndex: amount.nextIndex };
}

function readParenthesizedAmount(tokens: readonly Token[], index: number): PhraseResult | null {
  const amount = readExplicitAmount(tokens, index + 1);
  return amount && getTokenText(tokens, amount.nextIndex) === ')'
    ? { ...amount, nextIndex: amount.nextIndex + 1 }
    : null;
}

/** The article counts as 1, except in "vitamin a", "A1 sauce" and "a 1 kg bag". */
function readArticleAmount(tokens: readonly Token[], index: number): PhraseResult | null {
  const nextToken = tokens[index + 1];
  if (!nextToken || nextToken.type === 'symbol' || nextToken.isAttached) return null;
  if (readExplicitAmount(tokens, index + 1)) return { value: { type: 'filler' }, nextIndex: index + 1 };
  return readExplicitAmount(tokens, index);
}

/** Reads a singular unit without a number as one of that unit: "bag of rice", "pinch salt". */
function readImplicitAmount(tokens: readonly Token[], index: number): PhraseResult | null {
  const unitResult = readUnit(tokens, index);
  if (!unitResult) return null;

  const { value, nextIndex } = unitResult;
  const unitText = getTokenText(tokens, nextIndex - 1);
  const precedesOf = value.unit !== null && getTokenText(tokens, nextIndex) === 'of' && !unitText.endsWith('s');
  const isAmount = precedesOf || UNAMBIGUOUS_UNITS.includes(unitText);
  return isAmount
    ? { value: { type: 'amount', amount: { quantity: value.factor, unit: value.unit } }, nextIndex }
    : null;
}

/** Reads an amount inside a line, where a number or a unit can also be part of a name. */
export function readAmountPhrase(tokens: readonly Token[], index: number): PhraseResult | null {
  const firstText = getTokenText(tokens, index);
  if (firstText === '(') return readParenthesizedAmount(tokens, index);
  if (ARTICLES.includes(firstText)) return readArticleAmount(tokens, index);
  return readExplicitAmount(tokens, index) ?? readImplicitAmount(tokens, index);
}
