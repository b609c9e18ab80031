import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { Recipe } from '@domain/recipes/recipe';
import { useActiveRecipe } from '@presentation/recipes/recipe-hooks';

const servingsByRecipeIdStore = createStore<Record<string, number>>(() => ({}));

/** Returns the chosen servings of `recipe`, which last until the app closes, and their setter. */
export function useServings(recipe: Recipe): [number, (servings: number) => void] {
  const chosenServings = useStore(servingsByRecipeIdStore, (state) => state[recipe.id]);
  const activeRecipe = useActiveRecipe(recipe.id);
  return [
    chosenServings ?? activeRecipe?.servings ?? recipe.servings,
    (servings) => servingsByRecipeIdStore.setState({ [recipe.id]: servings }),
  ];
}
