import pluralize from 'pluralize';
import { findIngredientMentions } from '@domain/ingredients/find-ingredient-mentions';
import type { Ingredient } from '@domain/ingredients/ingredient';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { isPlural } from './compound-names';
import type { Span } from './tokenize-text';

/** Catalog phrases that in a list are more often two everyday foods: "eggs milk bread". */
// prettier-ignore
const SEPARABLE_PHRASES = new Set([
  'milk bread', 'milk jam', 'milk sugar', 'milk fish', 'butter milk', 'butter cream', 'butter chicken', 'potato milk',
  'coffee cream', 'rice cream', 'beer cheese', 'lemon cheese', 'pizza cheese', 'cheese pumpkin', 'egg bread',
  'chicken egg', 'fish egg', 'cod egg', 'salmon egg', 'trout egg', 'turkey egg', 'chicken ham', 'chicken bacon',
  'chicken chorizo', 'chicken salt', 'beef bacon', 'tofu chicken', 'tofu feta', 'pasta water', 'soup pasta',
  'water spinach', 'broccoli rice', 'jam sugar', 'sugar apple', 'apple mint', 'banana ketchup', 'banana prawn',
]);

/** Returns true if `word` is a plural food that the catalog matched as a singular: "eggs" in "eggs noodles". */
function isPluralModifier(word: string, ingredient: Ingredient): boolean {
  if (!isPlural(word) || ingredient.name.startsWith(word)) return false;
  const category = resolveIngredient(pluralize.singular(word))?.category;
  // After an animal the s is a possessive: "goats cheese".
  return category !== undefined && category !== 'meat';
}

/** Finds the catalog phrases in `line`, dividing those that are probably two adjacent items. */
export function findFoodSpans(line: string): (Span & { ingredient: Ingredient })[] {
  const separatorIndexes = new Set<number>();
  for (const { ingredient, startIndex, endIndex } of findIngredientMentions(line)) {
    const phrase = line.slice(startIndex, endIndex).toLowerCase();
    const spaceOffset = phrase.indexOf(' ');
    if (spaceOffset === -1) continue;
    if (
      SEPARABLE_PHRASES.has(pluralize.singular(phrase)) ||
      isPluralModifier(phrase.slice(0, spaceOffset), ingredient)
    ) {
      separatorIndexes.add(startIndex + spaceOffset);
    }
  }
  // No phrase continues across a comma, and replacing a space keeps the offsets.
  return findIngredientMentions(
    line.replace(/ /g, (space, index: number) => (separatorIndexes.has(index) ? ',' : space)),
  );
}
