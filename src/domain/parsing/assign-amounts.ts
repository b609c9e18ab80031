import type { Phrase } from './phrase';
import { splitNames } from './split-names';
import { getSpan, type Span } from './tokenize-text';

type AmountPhrase = Extract<Phrase, { type: 'amount' }>;

/** A name with its amount. At least one of the two is not null. */
export interface ItemParts {
  nameSpan: Span | null;
  amountPhrase: AmountPhrase | null;
}

function isPluralCount(phrase: AmountPhrase | null): boolean {
  return phrase?.amount.unit === null && (phrase.amount.quantity ?? 0) > 1;
}

/** Returns the names and amounts of a clause in order, each as a separate element. */
function listParts(line: string, phrases: readonly Phrase[], isDelimited: boolean): ItemParts[] {
  const groups: { amountPhrase: AmountPhrase | null; namePhrases: Phrase[] }[] = [
    { amountPhrase: null, namePhrases: [] },
  ];
  for (const phrase of phrases) {
    if (phrase.type === 'amount') groups.push({ amountPhrase: phrase, namePhrases: [] });
    else if (phrase.type === 'filler') groups.push({ amountPhrase: null, namePhrases: [] });
    else groups.at(-1)?.namePhrases.push(phrase);
  }
  return groups.flatMap(({ amountPhrase, namePhrases }) => [
    ...(amountPhrase ? [{ nameSpan: null, amountPhrase }] : []),
    ...splitNames(line, namePhrases, { isDelimited, expectsPlural: isPluralCount(amountPhrase) }).map((name) => ({
      nameSpan: getSpan(name),
      amountPhrase: null,
    })),
  ]);
}

/**
 * Pairs the names of a clause with its amounts. An amount belongs to the name after it ("spinach 2 eggs"), unless it is
 * the last part, is written as "x6", or the clause starts with a name and ends with an amount ("eggs 6 milk 2 l").
 */
export function assignAmounts(line: string, phrases: readonly Phrase[], isDelimited: boolean): ItemParts[] {
  const parts = listParts(line, phrases, isDelimited);
  const hasTrailingAmounts = Boolean(parts[0]?.nameSpan && parts.at(-1)?.amountPhrase);
  const items: ItemParts[] = [];
  for (const part of parts) {
    const lastItem = items.at(-1);
    const isTrailing = hasTrailingAmounts || part === parts.at(-1) || /^[x×(]/.test(part.amountPhrase?.text ?? '');
    if (part.nameSpan && lastItem?.nameSpan === null) lastItem.nameSpan = part.nameSpan;
    else if (part.amountPhrase && isTrailing && lastItem?.amountPhrase === null)
      lastItem.amountPhrase = part.amountPhrase;
    else items.push(part);
  }
  return items;
}
