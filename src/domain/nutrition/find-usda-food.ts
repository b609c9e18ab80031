import { analyzeName } from '@domain/ingredients/analyze-name';
import { isDairy, isMeatOrSeafood, type Ingredient, type IngredientCategory } from '@domain/ingredients/ingredient';
import type { QualifiedFood } from '@domain/ingredients/qualify-foods';
import type { Unit } from '@domain/quantities/amount';
import type { Nutrition } from '@domain/recipes/recipe';
import { ANIMAL_FOOD_ROWS } from './data/animal-foods';
import { PRODUCE_ROWS } from './data/produce';
import { REPRESENTATIVE_PARENTS } from './data/representative-parents';
import { COOKED_ROWS, DRIED_ROWS, TINNED_ROWS } from './data/state-variants';
import { STORE_CUPBOARD_ROWS } from './data/store-cupboard';
import { getFoodState, type FoodState } from './get-food-state';
import type { NutritionRow, PortionWeights } from './nutrition-row';

interface UsdaFood {
  per100Grams: Nutrition;
  portionWeights: PortionWeights;
}

type UsdaFoodsByName = ReadonlyMap<string, UsdaFood>;

interface StateTable {
  rows: UsdaFoodsByName;
  /** The categories that the state changes so little that the default row serves. */
  unaffectedCategories: readonly IngredientCategory[];
}

function indexRows(rows: readonly NutritionRow[]): UsdaFoodsByName {
  return new Map(
    rows.map(([catalogName, , kcal, protein_g, carbs_g, fat_g, portionWeights]) => [
      catalogName,
      { per100Grams: { kcal, protein_g, carbs_g, fat_g }, portionWeights },
    ]),
  );
}

const DEFAULT_ROWS = indexRows([...PRODUCE_ROWS, ...ANIMAL_FOOD_ROWS, ...STORE_CUPBOARD_ROWS]);

const STATE_TABLES: Record<Exclude<FoodState, 'default' | 'derived'>, StateTable> = {
  dried: {
    rows: indexRows(DRIED_ROWS),
    unaffectedCategories: ['grain', 'pasta', 'bakery', 'nut', 'seed', 'spice', 'baking', 'drink'],
  },
  cooked: {
    rows: indexRows(COOKED_ROWS),
    unaffectedCategories: ['vegetable', 'fruit', 'mushroom', 'egg', 'cheese', 'nut', 'seed', 'bakery'],
  },
  tinned: {
    rows: indexRows(TINNED_ROWS),
    unaffectedCategories: ['vegetable', 'fruit', 'mushroom', 'shellfish', 'condiment', 'plant_substitute'],
  },
};

/** Descriptors after which the plain food's figures would be far off. */
// prettier-ignore
const COMPOSITION_DESCRIPTORS: ReadonlySet<string> = new Set([
  'deep-fried', 'diet', 'fat-free', 'fat-reduced', 'fried', 'half-fat', 'high-protein', 'keto', 'light', 'lite',
  'low-calorie', 'low-fat', 'low-sugar', 'reduced-fat', 'reduced-sugar', 'skimmed', 'sugar-free',
]);

/** True for "vegan salami" or "dairy-free brie". */
function isImitation({ ingredient, clearedTraits }: QualifiedFood): boolean {
  if (isMeatOrSeafood(ingredient)) return clearedTraits.includes('meat');
  return isDairy(ingredient) && clearedTraits.includes('milk');
}

/** Returns null unless `name` denotes one catalog food in its usual composition: "almond croissant" does not. */
function resolveSingleFood(name: string): Ingredient | null {
  const { foods, segments, isKnown } = analyzeName(name);
  const [food, ...otherFoods] = foods;
  if (!food || !isKnown || otherFoods.length > 0 || isImitation(food)) return null;
  return segments.some((segment) => COMPOSITION_DESCRIPTORS.has(segment.name)) ? null : food.ingredient;
}

function findRowInLineage(rows: UsdaFoodsByName, ingredient: Ingredient): UsdaFood | null {
  const name = ingredient.lineage.find((ancestor) => rows.has(ancestor));
  if (name === undefined || (name !== ingredient.name && !REPRESENTATIVE_PARENTS.has(name))) return null;
  return rows.get(name) ?? null;
}

/** Returns the USDA row for a recipe ingredient. `unit` matters: 200 g of lentils are dry, and a can of them is not. */
export function findUsdaFood(name: string, unit: Unit | null): UsdaFood | null {
  const ingredient = resolveSingleFood(name);
  const state = getFoodState(name);
  if (!ingredient || state === 'derived') return null;

  const defaultRow = findRowInLineage(DEFAULT_ROWS, ingredient);
  if (unit === 'can') return findRowInLineage(STATE_TABLES.tinned.rows, ingredient) ?? defaultRow;
  if (state === 'default') return defaultRow;

  const { rows, unaffectedCategories } = STATE_TABLES[state];
  return findRowInLineage(rows, ingredient) ?? (unaffectedCategories.includes(ingredient.category) ? defaultRow : null);
}
