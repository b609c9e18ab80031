import pluralize from 'pluralize';
import { memoizeByKey } from './memoize';

export interface WordToken {
  /** The word in lower case, without accents or apostrophes. */
  word: string;
  /** `word`, then its possible singular forms. */
  forms: readonly string[];
  startIndex: number;
  endIndex: number;
  /** True for the first token and after punctuation. No phrase continues across punctuation. */
  startsClause: boolean;
}

// A word is any run of non-separators, so that other scripts and emoji become unknown words instead of vanishing.
// "Free range" and "5% fat" are single words, so that they are not read as "egg-free" or as animal fat.
const WORD_PATTERN = /&|free[\s-]+range|\d+ ?% ?fat\b(?![\s-]free)|[^\s!-&(-/:-@[-_{-~\u2010-\u2015“”«»…•·®™°×]+/gi;
const WORD_SEPARATOR_PATTERN = /^(?:[ \t\u00a0"“”®™%]*|[-_\u2010\u2011] ?)$/;
// Combining accents, apostrophes, invisible characters and the separator in "free range".
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f'`‘’ʼ\u00ad\u200b-\u200f\u2060\s-]/g;
const PLAIN_WORD_PATTERN = /^[a-z0-9]+$/;
const PLAIN_PHRASE_PATTERN = /^[a-z0-9]+(?: [a-z0-9]+)*$/;

function normalizeWord(text: string): string {
  if (PLAIN_WORD_PATTERN.test(text)) return text;
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTER_PATTERN, '');
}

const listWordForms = memoizeByKey((word): readonly string[] => {
  if (!word.endsWith('s') || word.endsWith('ss')) return [word];
  // pluralize alone returns "quich" for "quiches" and "chilly" for "chillies".
  return [...new Set([word, word.slice(0, -1), pluralize.singular(word), word.replace(/ies$/, 'i')])];
});

export function tokenizeWords(text: string): WordToken[] {
  const tokens: WordToken[] = [];
  for (const match of text.matchAll(WORD_PATTERN)) {
    const word = match[0] === '&' ? 'and' : normalizeWord(match[0]);
    if (word === '') continue;
    const previousToken = tokens.at(-1);
    tokens.push({
      word,
      forms: listWordForms(word),
      startIndex: match.index,
      endIndex: match.index + match[0].length,
      startsClause: !previousToken || !WORD_SEPARATOR_PATTERN.test(text.slice(previousToken.endIndex, match.index)),
    });
  }
  return tokens;
}

export function joinWords(tokens: readonly WordToken[]): string {
  return tokens.map((token) => token.word).join(' ');
}

/** Returns the normalised words of `text`, joined by single spaces. */
export function normalizePhrase(text: string): string {
  return PLAIN_PHRASE_PATTERN.test(text) ? text : joinWords(tokenizeWords(text));
}

/** Unlike normalizePhrase, keeps accents and punctuation, so the result can be stored and displayed. */
export function normalizeCaseAndSpacing(text: string): string {
  return text.trim().replace(/\s+/g, ' ').toLowerCase();
}
