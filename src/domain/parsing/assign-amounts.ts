import { UNKNOWN_AMOUNT, type Amount } from '@domain/quantities/amount';
import type { Phrase } from './phrase';
import { splitNames } from './split-names';
import { getSpan } from './tokenize-text';

/** A name with its amount, both as written. At least one of the two texts is not empty. */
export interface ItemParts {
  nameText: string;
  amountText: string;
  amount: Amount;
}

function getSourceText(line: string, phrases: readonly Phrase[]): string {
  const { startIndex, endIndex } = getSpan(phrases);
  return line.slice(startIndex, endIndex);
}

/** Returns the names and amounts of a clause in order, each as a separate element. */
function listParts(line: string, phrases: readonly Phrase[], isDelimited: boolean): ItemParts[] {
  const parts: ItemParts[] = [];
  let nameStartIndex = 0;

  function addNames(endIndex: number): void {
    const { quantity, unit } = parts.at(-1)?.amount ?? UNKNOWN_AMOUNT;
    const expectsPlural = unit === null && (quantity ?? 0) > 1;
    for (const name of splitNames(line, phrases.slice(nameStartIndex, endIndex), { isDelimited, expectsPlural })) {
      parts.push({ nameText: getSourceText(line, name), amountText: '', amount: UNKNOWN_AMOUNT });
    }
    nameStartIndex = endIndex + 1;
  }

  for (const [index, phrase] of phrases.entries()) {
    if (phrase.type === 'amount' || phrase.type === 'filler') addNames(index);
    if (phrase.type === 'amount') {
      parts.push({ nameText: '', amountText: getSourceText(line, [phrase]), amount: phrase.amount });
    }
  }
  addNames(phrases.length);
  return parts;
}

/** Returns true for one food, its amount and a remark that names no food: "milk 2 l semi-skimmed". */
function hasInfixAmount(phrases: readonly Phrase[]): boolean {
  const types = phrases.map(({ type }) => type).filter((type) => type === 'food' || type === 'amount');
  return types.length === 2 && types[0] === 'food' && types[1] === 'amount';
}

/**
 * Pairs the names of a clause with its amounts. An amount belongs to the name after it ("spinach 2 eggs"), unless it is
 * the last part, is written as "x6", or the clause starts with a name and ends with an amount ("eggs 6 milk 2 l").
 */
export function assignAmounts(line: string, phrases: readonly Phrase[], isDelimited: boolean): ItemParts[] {
  const parts = listParts(line, phrases, isDelimited);
  const isSingleItem = isDelimited && hasInfixAmount(phrases);
  const hasTrailingAmounts = isSingleItem || Boolean(parts[0]?.nameText && parts.at(-1)?.amountText);
  const items: ItemParts[] = [];
  for (const part of parts) {
    const lastItem = items.at(-1);
    const isTrailing = hasTrailingAmounts || part === parts.at(-1) || /^[x×(]/i.test(part.amountText);
    if (part.nameText && lastItem && (!lastItem.nameText || isSingleItem)) {
      lastItem.nameText = `${lastItem.nameText} ${part.nameText}`.trim();
    } else if (part.nameText || !isTrailing || !lastItem?.nameText) {
      items.push(part);
    } else if (lastItem.amount.quantity === 1 && /^[x×]/i.test(part.amountText)) {
      // "tin of tuna x3"
      lastItem.amount = { quantity: part.amount.quantity, unit: lastItem.amount.unit };
    } else if (lastItem.amountText) {
      // A second amount stays in the name: "2 tins tomatoes 400g".
      lastItem.nameText += ` ${part.amountText}`;
    } else {
      Object.assign(lastItem, { amountText: part.amountText, amount: part.amount });
    }
  }
  return items;
}
