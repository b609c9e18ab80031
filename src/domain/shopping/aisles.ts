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
  prepared: 'cupboard',
  herb: 'seasoning',
  spice: 'seasoning',
  drink: 'drinks',
  non_food: 'household',
};

export function getAisle({ name, unit }: Pick<ShoppingItem, 'name' | 'unit'>): Aisle {
  const entry = { displayName: name, unit };
  if (getDefaultLocation(entry) === 'freezer') return 'frozen';

  const ingredient = resolveIngredient(name);
  if (ingredient === null) return 'other';
  const aisle = AISLES_BY_CATEGORY[ingredient.category];
  const isFreshAisle = aisle === 'produce' || aisle === 'meat_and_fish' || aisle === 'chilled';
  return isFreshAisle && isPreserved(entry) ? 'cupboard' : aisle;
}
