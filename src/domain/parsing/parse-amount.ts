import { UNKNOWN_AMOUNT, type Amount } from '@domain/quantities/amount';
import { normalizeText } from './normalize-text';
import { readAmount } from './read-amount';
import { skipToken, tokenizeText } from './tokenize-text';

/**
 * Parses an amount field: "1,5 kg", "2", "half a cup". Blank text is an unknown amount.
 * Returns null unless all of `text` is one amount. The quantity's range is not validated.
 */
export function parseAmount(text: string): Amount | null {
  const tokens = tokenizeText(normalizeText(text));
  if (tokens.length === 0) return UNKNOWN_AMOUNT;

  const amount = readAmount(tokens, 0);
  return amount && skipToken(tokens, amount.nextIndex, ['.']) === tokens.length ? amount.value : null;
}
