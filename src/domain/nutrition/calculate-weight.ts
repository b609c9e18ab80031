import { convertQuantity } from '@domain/quantities/convert-quantity';
import type { RecipeIngredient } from '@domain/recipes/recipe';
import { findUsdaFood } from './find-usda-food';

/** Returns the edible weight in grams, or null when `qty` is null or the food has no weight for `unit`. */
export function calculateWeight({ name, qty, unit }: RecipeIngredient): number | null {
  if (qty === null) return null;
  const grams = convertQuantity(qty, unit, 'g');
  if (grams !== null) return grams;

  const usdaFood = findUsdaFood(name, unit);
  if (!usdaFood) return null;
  const cupCount = convertQuantity(qty, unit, 'cup');
  const measureGrams = usdaFood.portionWeights[cupCount === null ? (unit ?? 'piece') : 'cup'];
  return measureGrams === undefined ? null : measureGrams * (cupCount ?? qty);
}
