import { findIngredientConflicts } from '@domain/exclusions/find-ingredient-conflicts';
import { isKnownIngredient, isNonFood } from '@domain/ingredients/resolve-ingredient';
import type { Restrictions } from '@domain/profile/profile';
import type { StockItem } from './pantry-item';

/** 'unknown_excluded': the name is unknown, and the profile has an allergy or a diet that it could violate. */
type ItemWarning = 'non_food' | 'conflict' | 'unknown_excluded' | 'unknown';

/** Returns why recipes may not use `item`. A conflict is reported only when `item.starred` is true. */
export function getItemWarning(item: StockItem, restrictions: Restrictions): ItemWarning | null {
  if (isNonFood(item.name)) return 'non_food';
  const conflicts = findIngredientConflicts(item.name, restrictions);
  if (item.starred && conflicts.some(({ kind }) => kind !== 'unknown')) return 'conflict';
  if (conflicts.some(({ kind }) => kind === 'unknown')) return 'unknown_excluded';
  return isKnownIngredient(item.name) ? null : 'unknown';
}
