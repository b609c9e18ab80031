import { findRecipeConflicts } from '@domain/exclusions/find-recipe-conflicts';
import { isStaple } from '@domain/ingredients/staples';
import { calculateNutrition } from '@domain/nutrition/calculate-nutrition';
import { createMatchContext, matchRecipeToPantry } from '@domain/recipes/match-recipe';
import { recipeContentSchema, type Nutrition, type RecipeContent } from '@domain/recipes/recipe';
import { getTitleKey } from '@domain/recipes/title-key';
import type { RecipeRequest } from '@functions/model/recipe-model';
import { listDishes } from './list-dishes';
import { featuresPantry, scoreCandidate, type Candidate } from './score-candidate';
import { writeRecipe } from './write-recipe';

function listCandidates(request: RecipeRequest): Candidate[] {
  // Only usedCount and missingCount are read, and they depend on neither stars nor seasons.
  const matchContext = createMatchContext(
    request.pantry.map((item) => ({ ...item, starred: false, onSale: false })),
    { ...request.restrictions, units: request.units, preferred: [], hemisphere: 'north' },
    1,
  );
  return listDishes(request).map((dish) => {
    const recipe = writeRecipe(dish, request);
    return { ...dish, recipe, match: matchRecipeToPantry(recipe.ingredients, matchContext) };
  });
}

function selectRecipe(request: RecipeRequest): RecipeContent | null {
  const excludedTitleKeys = new Set(request.excludedTitles.map(getTitleKey));
  const bestCandidate = listCandidates(request)
    .filter(
      (candidate) => candidate.match.missingCount <= request.maxMissingCount && featuresPantry(candidate, request),
    )
    .map((candidate) => ({ recipe: candidate.recipe, score: scoreCandidate(candidate, request) }))
    .sort((first, second) => second.score - first.score)
    .find(
      ({ recipe }) =>
        recipe.minutes <= (request.maxMinutes ?? Infinity) &&
        !excludedTitleKeys.has(getTitleKey(recipe.title)) &&
        recipeContentSchema.safeParse(recipe).success &&
        findRecipeConflicts(recipe, request.restrictions).length === 0,
    );
  return bestCandidate?.recipe ?? null;
}

/** Sums the ingredients that have USDA figures and ignores the others. */
function estimateNutrition({ ingredients, servings }: RecipeContent): Nutrition | null {
  const knownIngredients = ingredients.filter((ingredient) =>
    calculateNutrition({ ingredients: [ingredient], servings }),
  );
  return calculateNutrition({ ingredients: knownIngredients, servings });
}

/**
 * Returns the best dish for `request`, or null if no template satisfies it. Before giving up it requires one food
 * only, which serves required foods that exclude each other and a pantry of foods that no template accepts.
 */
export function composeRecipe(request: RecipeRequest): RecipeContent | null {
  const foodNames = [
    ...request.requiredNames,
    ...request.pantry.map(({ name }) => name).filter((name) => !isStaple(name)),
  ];
  const recipe = selectRecipe(request) ?? selectRecipe({ ...request, requiredNames: foodNames.slice(0, 1) });
  return recipe && { ...recipe, nutrition: estimateNutrition(recipe) };
}
