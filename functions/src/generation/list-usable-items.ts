import type { GenerateRecipesRequest, RequestPantryItem } from '@domain/api/generate-recipes';
import { isIngredientAllowed } from '@domain/exclusions/find-ingredient-conflicts';
import { getMatchName, listSatisfiedNames } from '@domain/ingredients/satisfies-ingredient';
import { isSeasonalFood } from '@domain/ingredients/seasons';
import { addAmounts } from '@domain/quantities/amount-arithmetic';

export interface UsableItem extends RequestPantryItem {
  isSeasonal: boolean;
  isPreferred: boolean;
}

/** In descending order of priority. */
const PRIORITY_FLAGS = ['starred', 'isExpiringSoon', 'onSale', 'isSeasonal', 'isPreferred'] as const;

export function hasPriority(item: UsableItem): boolean {
  return PRIORITY_FLAGS.some((flag) => item[flag]);
}

function comparePriority(first: UsableItem, second: UsableItem): number {
  const flag = PRIORITY_FLAGS.find((candidate) => first[candidate] !== second[candidate]);
  return flag ? Number(second[flag]) - Number(first[flag]) : 0;
}

/** A pantry holds one item per name and location. The model needs one per name. */
function mergeItemsByName(pantry: readonly RequestPantryItem[]): RequestPantryItem[] {
  return [...Map.groupBy(pantry, (item) => item.name).values()].map((items) =>
    items.reduce((merged, item) => ({
      ...merged,
      ...addAmounts(merged, item),
      starred: merged.starred || item.starred,
      onSale: merged.onSale || item.onSale,
      isExpiringSoon: merged.isExpiringSoon || item.isExpiringSoon,
    })),
  );
}

/** Returns the pantry's foods that the profile allows, highest priority first. */
export function listUsableItems({ pantry, profile, month }: GenerateRecipesRequest): UsableItem[] {
  const preferredNames = new Set(profile.preferred.map(getMatchName));
  return mergeItemsByName(pantry)
    .filter((item) => isIngredientAllowed(item.name, profile))
    .map((item) => ({
      ...item,
      isSeasonal: isSeasonalFood(item, month, profile.hemisphere),
      isPreferred: listSatisfiedNames(item.name).some((name) => preferredNames.has(name)),
    }))
    .sort(comparePriority);
}
