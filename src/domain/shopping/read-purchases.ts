import { readItemList, type ListError } from '@domain/pantry/read-item-list';
import { validateName, validateQuantity, type ItemError } from '@domain/pantry/validate-item';
import type { ParsedItem } from '@domain/parsing/parse-ingredient-list';
import { formatExactAmount } from '@domain/quantities/format-amount';
import type { Purchase } from './shopping-lines';

interface PurchaseInput {
  purchases: Purchase[];
  /** The part of the input that cannot be saved, for the user to correct. */
  rejectedText: string;
  error: ListError | ItemError | null;
}

function validateItem(item: ParsedItem): ItemError | null {
  return validateName(item.displayName) ?? validateQuantity(item.quantity);
}

/** Parses the text of the shopping list's add field. */
export function readPurchases(text: string): PurchaseInput {
  const { items, error } = readItemList(text);
  if (error !== null) return { purchases: [], rejectedText: text, error };

  const validItems = items.filter((item) => validateItem(item) === null);
  const invalidItems = items.filter((item) => validateItem(item) !== null);
  return {
    purchases: validItems.map(({ displayName, quantity, unit }) => ({ name: displayName, qty: quantity, unit })),
    rejectedText: invalidItems.map((item) => `${formatExactAmount(item)} ${item.displayName}`.trim()).join(', '),
    error: invalidItems.map(validateItem)[0] ?? null,
  };
}
