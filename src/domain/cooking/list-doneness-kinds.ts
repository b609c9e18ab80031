import { getDonenessKind, type DonenessKind } from '@domain/ingredients/doneness';
import type { RecipeIngredient } from '@domain/recipes/recipe';

/** Returns the distinct doneness checks that `ingredients` need. Food measured in cans is already cooked. */
export function listDonenessKinds(ingredients: readonly RecipeIngredient[]): DonenessKind[] {
  const kinds = ingredients.filter(({ unit }) => unit !== 'can').flatMap(({ name }) => getDonenessKind(name) ?? []);
  return [...new Set(kinds)];
}
