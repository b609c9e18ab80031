import { getPantry } from '@application/pantry/pantry-actions';
import { getProfile } from '@application/profile/get-profile';
import type { UserSession } from '@application/session/user-session';
import { AppError } from '@domain/app-error';
import { RECENTLY_COOKED_DAYS } from '@domain/limits';
import { getLocalDate } from '@domain/local-date';
import { buildGenerationRequest } from '@domain/recipes/build-generation-request';
import { isRecipeAllowed } from '@domain/recipes/rank-recipes';
import { listCookedTitles } from '@domain/recipes/recent-titles';
import type { Recipe } from '@domain/recipes/recipe';
import type { RecipeFilters } from '@domain/recipes/recipe-filters';

/** Spends one generation. Resolves with at least one recipe that the current profile allows. */
export async function requestRecipes(
  session: UserSession,
  filters: RecipeFilters,
  excludedTitles: readonly string[],
): Promise<Recipe[]> {
  const { backendApi, clock, networkMonitor } = session.dependencies;
  if (!networkMonitor.isOnline()) throw new AppError('offline', 'requestRecipes requires a network connection');

  const today = getLocalDate(clock.getTime());
  const cookedTitles = listCookedTitles(session.recordStore.getState().records.cooked, today, RECENTLY_COOKED_DAYS);
  const request = buildGenerationRequest({
    pantry: getPantry(session),
    profile: getProfile(session),
    recentTitles: [...excludedTitles, ...cookedTitles],
    filters,
    today,
  });
  if (request.pantry.length === 0) throw new AppError('no_usable_items', 'request.pantry must not be empty');

  const { recipes } = await backendApi.generateRecipes(request);

  // The profile can change while the request is in flight.
  const currentProfile = getProfile(session);
  const allowedRecipes = recipes.filter((recipe) => isRecipeAllowed(recipe, currentProfile));
  if (allowedRecipes.length === 0) {
    throw new AppError('no_valid_recipes', `0 of ${recipes.length} received recipes are allowed by the profile`);
  }
  return allowedRecipes;
}

/** Replaces the current set. On any failure the previous set stays. */
export async function regenerateRecipeSet(session: UserSession, filters: RecipeFilters): Promise<void> {
  const currentRecipes = session.recipeSetStore.getState().value?.recipes ?? [];
  const currentTitles = currentRecipes.map((recipe) => recipe.title);
  await session.recipeSetStore.saveValue({ recipes: await requestRecipes(session, filters, currentTitles) });
}
