import { getFreshness, isSeasonalItem } from '@domain/pantry/freshness';
import type { PantryItem } from '@domain/pantry/pantry-item';
import type { Hemisphere } from '@domain/profile/profile';
import type { RecipeMatch } from '@domain/recipes/match-recipe';

export type PickReason =
  { kind: 'use_soon' | 'starred' | 'sale' | 'season'; item: PantryItem } | { kind: 'nothing_missing' | 'variety' };

export function findExpiringItem(match: RecipeMatch<PantryItem>, today: string): PantryItem | undefined {
  return match.usedItems.find((item) => getFreshness(item, today) === 'use_soon');
}

/** Returns the strongest reason to cook the recipe of `match` on `today`. */
export function getPickReason(match: RecipeMatch<PantryItem>, today: string, hemisphere: Hemisphere): PickReason {
  const expiringItem = findExpiringItem(match, today);
  if (expiringItem) return { kind: 'use_soon', item: expiringItem };

  const starredItem = match.usedItems.find((item) => item.starred);
  if (starredItem) return { kind: 'starred', item: starredItem };

  const saleItem = match.usedItems.find((item) => item.onSale);
  if (saleItem) return { kind: 'sale', item: saleItem };

  const seasonalItem = match.usedItems.find((item) => isSeasonalItem(item, today, hemisphere));
  if (seasonalItem) return { kind: 'season', item: seasonalItem };

  return { kind: match.missingCount === 0 ? 'nothing_missing' : 'variety' };
}
