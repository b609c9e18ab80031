import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import type { PantryDraft, PantryLocation } from './pantry-item';

export interface PantryEntry extends Pick<PantryDraft, 'name' | 'displayName' | 'quantity' | 'unit'> {
  /** Overrides the food's default location. */
  location?: PantryLocation | undefined;
}

type PackagedFood = Pick<PantryEntry, 'displayName' | 'unit'>;

export function isPreserved({ displayName, unit }: PackagedFood): boolean {
  return unit === 'can' || /\b(tinned|canned|dried)\b/i.test(displayName);
}

/** Returns where `food` is usually stored. Being frozen, tinned or dried overrides the catalog's default. */
export function getDefaultLocation(food: PackagedFood): PantryLocation {
  if (/\bfrozen\b/i.test(food.displayName)) return 'freezer';
  if (isPreserved(food)) return 'pantry';
  return resolveIngredient(food.displayName)?.defaultLocation ?? 'pantry';
}

export function createPantryDraft(
  entry: PantryEntry,
  fields: Pick<PantryDraft, 'id' | 'source' | 'addedAt'>,
): PantryDraft {
  return {
    ...entry,
    ...fields,
    location: entry.location ?? getDefaultLocation(entry),
    starred: false,
    onSale: false,
    stockedAt: null,
    useByDate: null,
  };
}
