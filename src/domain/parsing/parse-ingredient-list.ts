import { getCanonicalName } from '@domain/ingredients/resolve-ingredient';
import { UNKNOWN_AMOUNT, type Amount } from '@domain/quantities/amount';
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

// "clove" is a unit, a spice and a part of a name.
const CLOVE_SPICE_PATTERN = /(?:whole )?cloves?$/i;
const GARLIC_CLOVE_PATTERN = /\b(garlic) cloves?\b/i;

/** Returns true if a line is punctuated or has one numeral per item ("2 tbsp lime pickle"), unlike a transcript. */
function isWrittenLine(phrases: readonly Phrase[]): boolean {
  if (phrases.slice(0, -1).some(({ type }) => type === 'separator')) return true;
  if (phrases[0]?.type === 'filler') return false;
  const amounts = phrases.filter(({ type }) => type === 'amount');
  const conjunctionCount = phrases.filter(({ type }) => type === 'conjunction').length;
  return amounts.length === conjunctionCount + 1 && amounts.every(({ text }) => /\p{N}/u.test(text));
}

function createItem({ nameText, amount }: ItemParts): WrittenItem {
  const countsCloves = amount.quantity !== null && amount.unit === null && GARLIC_CLOVE_PATTERN.test(nameText);
  if (!countsCloves) return { displayName: nameText, ...amount };
  return { displayName: nameText.replace(GARLIC_CLOVE_PATTERN, '$1'), quantity: amount.quantity, unit: 'clove' };
}

/** Adds an amount that has no name of its own to `items`: "flour 200 g + 1 cup", "eggs, 6", "3 cloves". */
function addUnnamedAmount(items: WrittenItem[], { amountText, amount }: ItemParts, followsPlus: boolean): void {
  const lastItem = items.at(-1);
  const spiceName = CLOVE_SPICE_PATTERN.exec(amountText)?.[0];
  if (lastItem && lastItem.quantity !== null && followsPlus) {
    items.push({ ...lastItem, ...amount });
  } else if (lastItem?.quantity === null && (!spiceName || /garlic/i.test(lastItem.displayName))) {
    Object.assign(lastItem, amount);
  } else if (spiceName) {
    items.push({ displayName: spiceName, quantity: amount.quantity, unit: null });
  } else {
    items.push({ displayName: amountText, ...UNKNOWN_AMOUNT });
  }
}

function parseItemLine(line: string, isListEntry: boolean): WrittenItem[] {
  const phrases = classifyPhrases(line);
  const isDelimited = isListEntry || isWrittenLine(phrases);
  const items: WrittenItem[] = [];
  for (const clause of splitClauses(phrases)) {
    for (const parts of assignAmounts(line, clause.phrases, isDelimited)) {
      if (parts.nameText) items.push(createItem(parts));
      else addUnnamedAmount(items, parts, clause.delimiter?.text === '+');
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
