import { findIngredientConflicts } from '@domain/exclusions/find-ingredient-conflicts';
import { isKnownIngredient, isNonFood } from '@domain/ingredients/resolve-ingredient';
import type { Restrictions } from '@domain/profile/profile';
import type { StockItem } from './pantry-item';

/** Returns why recipes may not use `item`. A conflict is reported only for a starred item, which promises use. */
export function getItemWarning(
  item: StockItem,
  restrictions: Restrictions,
): 'non_food' | 'conflict' | 'unknown' | null {
  if (isNonFood(item.name)) return 'non_food';
  const hasConflict = findIngredientConflicts(item.name, restrictions).some(({ kind }) => kind !== 'unknown');
  if (item.starred && hasConflict) return 'conflict';
  return isKnownIngredient(item.name) ? null : 'unknown';
}
