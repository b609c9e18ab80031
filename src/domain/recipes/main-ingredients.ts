import { findIngredientMentions } from '@domain/ingredients/find-ingredient-mentions';
import type { Ingredient, IngredientCategory } from '@domain/ingredients/ingredient';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import type { RecipeContent } from './recipe';

const MINOR_CATEGORIES = new Set<IngredientCategory>(['spice', 'oil', 'condiment', 'baking', 'drink']);

/** Returns the ingredients that characterise `recipe`: those that its title names first, then in list order. */
export function listMainIngredients(recipe: Pick<RecipeContent, 'title' | 'ingredients'>): Ingredient[] {
  const ingredients = recipe.ingredients
    .flatMap(({ name }) => resolveIngredient(name) ?? [])
    .filter(({ category }) => !MINOR_CATEGORIES.has(category));
  const titleIngredients = findIngredientMentions(recipe.title).flatMap((mention) =>
    ingredients.filter(({ lineage }) => lineage.includes(mention.ingredient.name)),
  );
  return [...new Set([...titleIngredients, ...ingredients])];
}
