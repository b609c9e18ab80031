import type { Ingredient } from '@domain/ingredients/ingredient';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';

export type Flavour = 'sweet' | 'savoury';

/** Also applies to their products, such as lemon juice. */
const SAVOURY_FRUIT_NAMES = ['avocado', 'lemon', 'lime', 'tamarind'];

/** Catalog entries outside the fruit and sweet categories. Also applies to their descendants. */
// prettier-ignore
const OTHER_SWEET_NAMES = [
  'biscuit', 'cake', 'cereal', 'cinnamon', 'cocoa', 'coffee', 'cornflake', 'custard',
  'fruit juice', 'granola', 'muesli', 'oat', 'orange juice', 'sugar', 'vanilla',
];

function isSweet({ category, componentNames, lineage }: Ingredient): boolean {
  if (category === 'fruit') return !SAVOURY_FRUIT_NAMES.some((name) => componentNames.has(name));
  return category === 'sweet' || lineage.some((name) => OTHER_SWEET_NAMES.includes(name));
}

/** Returns the kind of dish that a food suits best. Foods that suit both, and unknown foods, count as savoury. */
export function getFlavour(name: string): Flavour {
  const ingredient = resolveIngredient(name);
  return ingredient && isSweet(ingredient) ? 'sweet' : 'savoury';
}
