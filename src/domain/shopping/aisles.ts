import type { IngredientCategory } from '@domain/ingredients/ingredient';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { getDefaultLocation, isPreserved } from '@domain/pantry/pantry-draft';
import type { ShoppingItem } from './shopping-item';

/** In the order of a walk through a typical shop. */
// prettier-ignore
export const AISLES = [
  'produce', 'bakery', 'meat_and_fish', 'chilled', 'frozen', 'cupboard', 'seasoning', 'drinks', 'household', 'other',
] as const;
export type Aisle = (typeof AISLES)[number];

const AISLES_BY_CATEGORY: Record<IngredientCategory, Aisle> = {
  vegetable: 'produce',
  fruit: 'produce',
  mushroom: 'produce',
  bakery: 'bakery',
  meat: 'meat_and_fish',
  poultry: 'meat_and_fish',
  fish: 'meat_and_fish',
  shellfish: 'meat_and_fish',
  dairy: 'chilled',
  cheese: 'chilled',
  egg: 'chilled',
  plant_substitute: 'chilled',
  grain: 'cupboard',
  pasta: 'cupboard',
  pulse: 'cupboard',
  nut: 'cupboard',
  seed: 'cupboard',
  oil: 'cupboard',
  condiment: 'cupboard',
  baking: 'cupboard',
  sweet: 'cupboard',
  prepared: 'chilled',
  herb: 'seasoning',
  spice: 'seasoning',
  drink: 'drinks',
  non_food: 'household',
};

export function getAisle({ name, unit }: Pick<ShoppingItem, 'name' | 'unit'>): Aisle {
  const entry = { displayName: name, unit };
  const location = getDefaultLocation(entry);
  if (location === 'freezer') return 'frozen';

  const ingredient = resolveIngredient(name);
  if (ingredient === null) return 'other';
  const { category, lineage } = ingredient;
  const aisle = AISLES_BY_CATEGORY[category];
  if (aisle === 'produce') return isPreserved(entry) || lineage.includes('dried fruit') ? 'cupboard' : aisle;
  const isRefrigeratedAisle = aisle === 'meat_and_fish' || aisle === 'chilled';
  return isRefrigeratedAisle && location === 'pantry' ? 'cupboard' : aisle;
}
