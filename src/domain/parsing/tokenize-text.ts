/** A range of character offsets. `endIndex` is exclusive. */
export interface Span {
  startIndex: number;
  endIndex: number;
}

export interface Token extends Span {
  type: 'numeral' | 'word' | 'symbol';
  text: string;
  lowerCaseText: string;
  /** True if it continues the previous word or numeral, directly or after a hyphen: "up" in "7up" and "7-up". */
  isAttached: boolean;
}

/** A value that was read from a token list, with the index of the first token after it. */
export interface ReadResult<Value> {
  value: Value;
  nextIndex: number;
}

const NUMERAL = String.raw`\d+[/⁄]\d+|\d*[¼-¾⅐-⅞]|\d+(?:[.,]\d+| 000(?!\d))*|\B\.\d+`;
const WORD = String.raw`[\p{L}\p{M}]+(?:['’][\p{L}\p{M}]+)*`;
const TOKEN_PATTERN = new RegExp(String.raw`(${NUMERAL})|(${WORD})|\S`, 'gu');
const WORD_END_PATTERN = /[\p{L}\p{N}]-?$/u;
// A hyphen between two numerals is a range, and stays a token.
const WORD_HYPHEN_PATTERN = /^(?:\p{L}-[\p{L}\p{N}]|\p{N}-\p{L})$/u;

function getTokenType([, numeral, word]: RegExpMatchArray): Token['type'] {
  if (numeral) return 'numeral';
  return word ? 'word' : 'symbol';
}

/** Splits `text` into numerals, words and single symbols. Whitespace and hyphens inside words yield no token. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const startIndex = match.index;
    if (WORD_HYPHEN_PATTERN.test(text.substring(startIndex - 1, startIndex + 2)) && match[0] === '-') continue;
    const type = getTokenType(match);
    tokens.push({
      type,
      text: match[0],
      lowerCaseText: match[0].toLowerCase(),
      isAttached: type !== 'symbol' && WORD_END_PATTERN.test(text.substring(startIndex - 2, startIndex)),
      startIndex,
      endIndex: startIndex + match[0].length,
    });
  }
  return tokens;
}

/** Returns the lower-case text of `tokens[index]`, or '' if `index` is out of range. */
export function getTokenText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.lowerCaseText ?? '';
}

/** Returns `index + 1` if the token at `index` is one of `texts`, else `index`. */
export function skipToken(tokens: readonly Token[], index: number, texts: readonly string[]): number {
  return texts.includes(getTokenText(tokens, index)) ? index + 1 : index;
}

/** Returns the span from the first to the last of `spans`, which is empty if there are none. */
export function getSpan(spans: readonly Span[]): Span {
  return { startIndex: spans[0]?.startIndex ?? 0, endIndex: spans.at(-1)?.endIndex ?? 0 };
}

/** Returns the span of each match of `pattern`, which must have the `g` flag. */
export function findPatternSpans(text: string, pattern: RegExp): Span[] {
  return [...text.matchAll(pattern)].map((match) => ({
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}
