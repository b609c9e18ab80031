import type { Ingredient } from '@domain/ingredients/ingredient';
import { isKnownIngredient, resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { convertQuantity } from '@domain/quantities/convert-quantity';
import type { Nutrition, RecipeContent, RecipeIngredient } from '@domain/recipes/recipe';
import { calculateWeight } from './calculate-weight';
import { findUsdaFood } from './find-usda-food';

/** Catalog names, with their descendants, that add almost no energy in the amounts that recipes use. */
// prettier-ignore
const SEASONING_NAMES: ReadonlySet<string> = new Set([
  'water', 'garlic', 'ginger', 'chilli', 'vinegar', 'lemon zest', 'lime zest', 'orange zest', 'vanilla',
]);
const TO_TASTE_NAMES: ReadonlySet<string> = new Set(['lemon', 'lemon juice', 'lime', 'lime juice']);

/** Includes soy sauce and ketchup; excludes pesto and mayonnaise. */
const MAX_TO_TASTE_KCAL_PER_100_GRAMS = 150;
const MAX_MINOR_TEASPOONS_PER_SERVING = 0.5;
const MAX_MINOR_GRAMS_PER_SERVING = 2.5;

function isAddedToTaste({ name, category }: Ingredient): boolean {
  const kcal = findUsdaFood(name, null)?.per100Grams.kcal ?? 0;
  return TO_TASTE_NAMES.has(name) || (category === 'condiment' && kcal <= MAX_TO_TASTE_KCAL_PER_100_GRAMS);
}

/** False for an ingredient that can be left out of the calculation. */
function isMainIngredient({ name, qty, unit }: RecipeIngredient, servings: number): boolean {
  const food = isKnownIngredient(name) ? resolveIngredient(name) : null;
  if (unit === 'pinch' || food?.category === 'herb' || food?.category === 'spice') return false;
  if (food?.lineage.some((ancestor) => SEASONING_NAMES.has(ancestor))) return false;
  if (qty === null) return !food || !isAddedToTaste(food);

  const teaspoons = convertQuantity(qty / servings, unit, 'tsp') ?? Infinity;
  const grams = convertQuantity(qty / servings, unit, 'g') ?? Infinity;
  return teaspoons > MAX_MINOR_TEASPOONS_PER_SERVING && grams > MAX_MINOR_GRAMS_PER_SERVING;
}

/** Returns the values for one serving, or null when a main ingredient has no USDA figure or no weight. */
export function calculateNutrition({
  ingredients,
  servings,
}: Pick<RecipeContent, 'ingredients' | 'servings'>): Nutrition | null {
  const portions: { per100Grams: Nutrition; grams: number }[] = [];
  for (const ingredient of ingredients) {
    const usdaFood = findUsdaFood(ingredient.name, ingredient.unit);
    const grams = calculateWeight(ingredient);
    if (usdaFood && grams !== null) portions.push({ per100Grams: usdaFood.per100Grams, grams: grams / servings });
    else if (isMainIngredient(ingredient, servings)) return null;
  }
  if (portions.length === 0) return null;

  function sumNutrient(nutrient: keyof Nutrition, decimalCount: number): number {
    const total = portions.reduce((sum, { per100Grams, grams }) => sum + (per100Grams[nutrient] * grams) / 100, 0);
    return Number(total.toFixed(decimalCount));
  }
  return {
    kcal: sumNutrient('kcal', 0),
    protein_g: sumNutrient('protein_g', 1),
    carbs_g: sumNutrient('carbs_g', 1),
    fat_g: sumNutrient('fat_g', 1),
  };
}
