import { isMeatOrSeafood, type IngredientCategory } from '@domain/ingredients/ingredient';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { getFoodState } from '@domain/nutrition/get-food-state';
import type { Amount } from '@domain/quantities/amount';
import { ACCOMPANIMENTS, DEFAULT_ACCOMPANIMENT } from './data/accompaniments';
import { FOOD_ALIASES } from './data/food-aliases';
import { FOODS, type FoodKey, type FoodProperties } from './data/foods';

export interface Food extends FoodProperties {
  name: string;
  /** Null for a food that no slot accepts. */
  key: FoodKey | null;
  category: IngredientCategory | null;
  isMeatOrSeafood: boolean;
  accompanimentInstruction: string;
  /** Null when the food is not in the pantry. */
  stock: Amount | null;
}

function isFoodKey(name: string): name is FoodKey {
  return Object.hasOwn(FOODS, name);
}

function findNearestKey(lineage: readonly string[]): FoodKey | null {
  for (const name of lineage) {
    const alias = FOOD_ALIASES.get(name);
    if (alias !== undefined) return alias;
    if (isFoodKey(name)) return name;
  }
  return null;
}

/** The steps assume a food's usual state, so boiled eggs and dried beans have no key. */
function findFoodKey(name: string): FoodKey | null {
  const ingredient = resolveIngredient(name);
  if (!ingredient) return null;
  const state = getFoodState(name);
  if (state === 'tinned' && ingredient.category === 'fish') return 'tuna';
  if (ingredient.lineage.includes('fish') && /\b(steak|fillet|loin|fresh|frozen)/.test(name)) return 'fish';
  const isUsualState =
    state === 'default' || state === 'tinned' || (state === 'dried' && ['herb', 'pasta'].includes(ingredient.category));
  return isUsualState ? findNearestKey(ingredient.lineage) : null;
}

export function describeFood(name: string, stock: Amount | null): Food {
  const key = findFoodKey(name);
  const ingredient = resolveIngredient(name);
  const category = ingredient?.category ?? null;
  const { portion, instruction } = (category && ACCOMPANIMENTS[category]) ?? DEFAULT_ACCOMPANIMENT;
  const properties = key === null ? { portion } : FOODS[key];
  return {
    ...properties,
    name,
    key,
    category,
    isMeatOrSeafood: ingredient !== null && isMeatOrSeafood(ingredient),
    accompanimentInstruction: instruction,
    stock,
  };
}
