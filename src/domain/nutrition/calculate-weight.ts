import { isMeatOrSeafood } from '@domain/ingredients/ingredient';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { convertQuantity } from '@domain/quantities/convert-quantity';
import type { RecipeIngredient } from '@domain/recipes/recipe';
import { findUsdaFood } from './find-usda-food';

// prettier-ignore
const BONE_OR_SHELL_NAMES: ReadonlySet<string> = new Set([
  'chicken drumstick', 'chicken leg', 'chicken wing', 'clam', 'lobster', 'mussel', 'oyster', 'pork rib',
]);

/** USDA figures are for the edible part, and the table has no yields. */
function includesBoneOrShell(name: string): boolean {
  const ingredient = resolveIngredient(name);
  if (!ingredient || !isMeatOrSeafood(ingredient)) return false;
  return (
    /\b(whole|bone.in|shell.on)\b/i.test(name) ||
    ingredient.lineage.some((ancestor) => BONE_OR_SHELL_NAMES.has(ancestor))
  );
}

/** Returns the edible weight in grams, or null when `qty` and `unit` do not determine it. */
export function calculateWeight({ name, qty, unit }: RecipeIngredient): number | null {
  if (qty === null) return null;
  const grams = convertQuantity(qty, unit, 'g');
  if (grams !== null) return includesBoneOrShell(name) ? null : grams;

  const usdaFood = findUsdaFood(name, unit);
  if (!usdaFood) return null;
  const cupCount = convertQuantity(qty, unit, 'cup');
  const measureGrams = usdaFood.portionWeights[cupCount === null ? (unit ?? 'piece') : 'cup'];
  return measureGrams === undefined ? null : measureGrams * (cupCount ?? qty);
}
