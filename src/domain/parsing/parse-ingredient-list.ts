import { getCanonicalName } from '@domain/ingredients/resolve-ingredient';
import type { Amount } from '@domain/quantities/amount';
import { assignAmounts, type ItemParts } from './assign-amounts';
import { classifyPhrases } from './classify-phrases';
import { extractItemLines } from './extract-item-lines';
import type { Phrase } from './phrase';
import { splitClauses } from './split-clauses';

export interface ParsedItem extends Amount {
  /** The canonical form of `displayName`. */
  name: string;
  /** The food as the user wrote it. */
  displayName: string;
}

type WrittenItem = Omit<ParsedItem, 'name'>;

const UNKNOWN_AMOUNT: Amount = { quantity: null, unit: null };

/** Returns true if a line is punctuated, or has one numeral for each item ("2 tbsp lime pickle"), unlike a transcript. */
function isWrittenLine(phrases: readonly Phrase[]): boolean {
  if (phrases.slice(0, -1).some(({ type }) => type === 'separator')) return true;
  if (phrases[0]?.type === 'filler') return false;
  const amounts = phrases.filter(({ type }) => type === 'amount');
  const conjunctionCount = phrases.filter(({ type }) => type === 'conjunction').length;
  return amounts.length === conjunctionCount + 1 && amounts.every(({ text }) => /\p{N}/u.test(text));
}

/** Adds an amount that has no name of its own to `items`. */
function addUnnamedAmount(items: WrittenItem[], amountText: string, amount: Amount, followsPlus: boolean): void {
  const lastItem = items.at(-1);
  // "clove" is the only unit that is also a food.
  const spiceName = /(?:whole )?cloves?$/i.exec(amountText)?.[0];
  if (lastItem && lastItem.quantity !== null && followsPlus) {
    items.push({ ...lastItem, ...amount });
  } else if (spiceName && !(lastItem?.quantity === null && /garlic/i.test(lastItem.displayName))) {
    items.push({ displayName: spiceName, quantity: amount.quantity, unit: null });
  } else if (lastItem?.quantity === null) {
    Object.assign(lastItem, amount);
  } else {
    items.push({ displayName: amountText, ...UNKNOWN_AMOUNT });
  }
}

function addItem(
  items: WrittenItem[],
  line: string,
  { nameSpan, amountPhrase }: ItemParts,
  followsPlus: boolean,
): void {
  if (nameSpan) {
    const displayName = line.slice(nameSpan.startIndex, nameSpan.endIndex);
    items.push({ displayName, ...(amountPhrase?.amount ?? UNKNOWN_AMOUNT) });
  } else if (amountPhrase) {
    addUnnamedAmount(
      items,
      line.slice(amountPhrase.startIndex, amountPhrase.endIndex),
      amountPhrase.amount,
      followsPlus,
    );
  }
}

function parseItemLine(line: string, isListEntry: boolean): WrittenItem[] {
  const phrases = classifyPhrases(line);
  const isDelimited = isListEntry || isWrittenLine(phrases);
  const items: WrittenItem[] = [];
  for (const clause of splitClauses(phrases)) {
    for (const parts of assignAmounts(line, clause.phrases, isDelimited)) {
      addItem(items, line, parts, clause.delimiter?.text === '+');
    }
  }
  return items;
}

/**
 * Parses typed, pasted or spoken text into items, in order. Words that cannot be interpreted stay in an item's name.
 * It never throws, takes linear time, and validates neither quantities nor name lengths.
 */
export function parseIngredientList(text: string): ParsedItem[] {
  const lines = extractItemLines(text);
  return lines
    .flatMap((line) => parseItemLine(line.text, line.hasMarker || lines.length > 1))
    .map((item) => ({ name: getCanonicalName(item.displayName), ...item }));
}
