import { satisfiesIngredient } from '@domain/ingredients/satisfies-ingredient';
import { normalizePhrase } from '@domain/ingredients/tokenize-words';
import type { PantryItem } from './pantry-item';

/** Matches part of a name, ignoring case and accents, and also synonyms and groups ("cheese" finds feta). */
export function searchPantry(pantry: readonly PantryItem[], query: string): readonly PantryItem[] {
  const phrase = normalizePhrase(query);
  if (phrase === '') return pantry;
  return pantry.filter(
    (item) =>
      normalizePhrase(item.displayName).includes(phrase) ||
      item.name.includes(phrase) ||
      satisfiesIngredient(item.name, query),
  );
}
