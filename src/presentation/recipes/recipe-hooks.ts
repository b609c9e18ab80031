import { useStore } from 'zustand';
import { EMPTY_COOK_PROGRESS, type ActiveRecipe, type CookProgress } from '@domain/cooking/cook-progress';
import { isRecipeAllowed } from '@domain/recipes/rank-recipes';
import type { Recipe } from '@domain/recipes/recipe';
import { useIsProfileLoaded, useProfile, useRecords, useSession } from '@presentation/session/session-context';

const NO_RECIPES: readonly Recipe[] = [];

export function useRecipeSet(): readonly Recipe[] {
  return useStore(useSession().recipeSetStore, (state) => state.value?.recipes ?? NO_RECIPES);
}

export function useCookProgress(): CookProgress {
  return useStore(useSession().cookProgressStore, (state) => state.value ?? EMPTY_COOK_PROGRESS);
}

/** Returns a check against the current profile. It fails every recipe until the profile has loaded. */
export function useRecipeCheck(): (recipe: Recipe | undefined) => recipe is Recipe {
  const profile = useProfile();
  const isProfileLoaded = useIsProfileLoaded();
  return (recipe): recipe is Recipe => isProfileLoaded && recipe !== undefined && isRecipeAllowed(recipe, profile);
}

/** Returns the recipe from whichever store holds it; null if none does, or if the profile excludes it. */
export function useAllowedRecipe(recipeId: string | undefined): Recipe | null {
  const isAllowed = useRecipeCheck();
  const savedRecipes = useRecords('recipes');
  const recipeSet = useRecipeSet();
  const cookingRecipes = useCookProgress().activeRecipes.map((activeRecipe) => activeRecipe.recipe);
  // The saved copy comes first: only it has the current `favourite` value.
  const recipe = [...savedRecipes, ...recipeSet, ...cookingRecipes].find(({ id }) => id === recipeId);
  return isAllowed(recipe) ? recipe : null;
}

/** Returns cook mode's saved position in the recipe; undefined unless it is being cooked. */
export function useActiveRecipe(recipeId: string): ActiveRecipe | undefined {
  return useCookProgress().activeRecipes.find(({ recipe }) => recipe.id === recipeId);
}
