import type { UserSession } from '@application/session/user-session';
import type { Recipe } from '@domain/recipes/recipe';

export function findSavedRecipe({ recordStore }: UserSession, recipeId: string): Recipe | undefined {
  return recordStore.getState().records.recipes.find((recipe) => recipe.id === recipeId);
}

/** Makes `recipe` a synced record, so that other records can refer to it after its set is replaced. */
export async function ensureRecipeSaved(session: UserSession, recipe: Recipe): Promise<void> {
  if (!findSavedRecipe(session, recipe.id)) await session.recordStore.saveRecords('recipes', [recipe]);
}

export function toggleFavourite({ recordStore }: UserSession, recipe: Recipe): Promise<void> {
  return recordStore.saveRecords('recipes', [{ ...recipe, favourite: !recipe.favourite }]);
}
