import { MAX_INGREDIENT_TEXT_LENGTH } from '@domain/limits';
import { parseIngredientList, type ParsedItem } from '@domain/parsing/parse-ingredient-list';

export type ListError = 'too_long' | 'no_items';

/** "Pepper" alone is the spice, but the spice is never counted. */
function disambiguatePepper(item: ParsedItem): ParsedItem {
  const isCountedPepper = item.quantity !== null && item.unit === null && item.displayName.toLowerCase() === 'pepper';
  return isCountedPepper ? { ...item, name: 'bell pepper', displayName: 'bell pepper' } : item;
}

/** Parses a typed, pasted or spoken list, or returns the validation error. */
export function readItemList(text: string): { items: ParsedItem[]; error: ListError | null } {
  if (text.length > MAX_INGREDIENT_TEXT_LENGTH) return { items: [], error: 'too_long' };
  const items = parseIngredientList(text).map(disambiguatePepper);
  return { items, error: items.length === 0 ? 'no_items' : null };
}
