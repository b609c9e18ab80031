import { findIngredientMentions } from '@domain/ingredients/find-ingredient-mentions';
import { isKnownIngredient } from '@domain/ingredients/resolve-ingredient';
import type { ListLine } from './extract-item-lines';

// prettier-ignore
const HEADING_WORDS = new Set([
  'shopping', 'shop', 'grocery', 'groceries', 'list', 'ingredient', 'ingredients', 'inventory', 'supermarket',
  'fridge', 'freezer', 'pantry', 'cupboard', 'market', 'produce', 'dairy', 'bakery', 'frozen', 'household', 'other',
  'weekly', 'week', 'weekend', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday',
  'item', 'items', 'name', 'food', 'product', 'quantity', 'qty', 'amount', 'unit', 'units', 'serves', 'servings',
  'notes', 'price', 'aisle', 'category', 'my', 'our', 'the', 'this', 'for', 'to', 'buy',
]);

/** Food groups that are an item in a plain list and a heading above a bulleted one. */
const SECTION_PATTERN = /^(?:(?:fruits?|veg|veggies|vegetables|meats?|fish|seafood|herbs|spices|and|&)(?: |$))+$/i;

export function hasOnlyHeadingWords(text: string): boolean {
  const words = text.toLowerCase().match(/\p{L}+/gu);
  return words !== null && words.every((word) => HEADING_WORDS.has(word));
}

/** Returns true if `text` is one ingredient ("milk 2 l") and not a dish or other title ("Chicken curry"). */
function isSingleIngredient(text: string): boolean {
  const [mention, ...otherMentions] = findIngredientMentions(text);
  if (mention && /^\p{N}/u.test(text)) return true;
  return isKnownIngredient(text) && otherMentions.length === 0 && mention?.ingredient.category !== 'prepared';
}

/** A heading needs a line after it, so the only line of a text is never one. */
export function isHeading(line: ListLine, index: number, lines: readonly ListLine[]): boolean {
  const nextLine = lines[index + 1];
  if (!nextLine) return false;
  if (line.text.endsWith(':') || /^#+ /.test(line.text)) return true;
  if (line.hasMarker) return false;
  if (hasOnlyHeadingWords(line.text)) return true;
  if (line.text.includes(',')) return false;
  if (!nextLine.hasMarker) {
    const isSetApart = index === 0 && nextLine.startsParagraph && lines[2]?.startsParagraph === false;
    return isSetApart && /^\p{Lu}/u.test(line.text) && findIngredientMentions(line.text).length === 0;
  }
  // A selection often starts after the first bullet, which leaves the first item without a marker.
  return SECTION_PATTERN.test(line.text) || (line.startsParagraph && !isSingleIngredient(line.text));
}

/** Removes the label of "Dairy: milk, cheese", and keeps "eggs: 6" and "eggs: 6, milk: 2 l". */
export function removeLabel(text: string): string {
  const [label, content, ...furtherParts] = text.split(':').map((part) => part.trim());
  if (!label || !content || furtherParts.length > 0 || /[\d,;]/.test(label)) return text;
  if (hasOnlyHeadingWords(label) && /\p{L}/u.test(content)) return content;
  const isItemName = isSingleIngredient(label) && !SECTION_PATTERN.test(label);
  return !isItemName && findIngredientMentions(content).length > 0 ? content : text;
}
