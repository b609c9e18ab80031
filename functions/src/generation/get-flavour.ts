import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';

export type Flavour = 'sweet' | 'savoury';

// Exceptions to the category rule. Each applies to the catalog entry and its descendants.
const SAVOURY_NAMES = ['avocado', 'lemon', 'lime', 'olive', 'plantain', 'tomato'];
const SWEET_NAMES = ['oat', 'granola', 'muesli', 'cocoa', 'vanilla', 'cinnamon', 'sugar', 'honey', 'jam', 'custard'];

/** Returns the kind of dish that a food suits best. Foods that suit both, and unknown foods, count as savoury. */
export function getFlavour(name: string): Flavour {
  const ingredient = resolveIngredient(name);
  if (!ingredient || ingredient.lineage.some((ancestor) => SAVOURY_NAMES.includes(ancestor))) return 'savoury';
  const isSweet =
    ingredient.category === 'fruit' ||
    ingredient.category === 'sweet' ||
    ingredient.lineage.some((ancestor) => SWEET_NAMES.includes(ancestor));
  return isSweet ? 'sweet' : 'savoury';
}
