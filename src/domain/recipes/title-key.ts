import pluralize from 'pluralize';
import { memoizeByKey } from '@domain/ingredients/memoize';
import { tokenizeWords } from '@domain/ingredients/tokenize-words';

const CONNECTING_WORDS = new Set(['a', 'an', 'and', 'the', 'with']);

/** Returns a key that is equal for titles that differ only in case, accents, plurals, punctuation or word order. */
export const getTitleKey = memoizeByKey((title): string =>
  tokenizeWords(title)
    .map(({ word }) => pluralize.singular(word))
    .filter((word) => !CONNECTING_WORDS.has(word))
    .sort()
    .join(' '),
);
