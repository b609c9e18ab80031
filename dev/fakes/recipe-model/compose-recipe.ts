import { findRecipeConflicts } from '@domain/exclusions/find-recipe-conflicts';
import { isStaple } from '@domain/ingredients/staples';
import { createMatchContext, matchRecipeToPantry } from '@domain/recipes/match-recipe';
import { recipeContentSchema, type RecipeContent } from '@domain/recipes/recipe';
import { getTitleKey } from '@domain/recipes/title-key';
import type { RecipeRequest } from '@functions/model/recipe-model';
import { listDishes } from './list-dishes';
import { hasMainPantryFood, scoreCandidate, type Candidate } from './score-candidate';
import { outlineRecipe, writeRecipe } from './write-recipe';

interface ComposedRecipe {
  recipe: RecipeContent;
  hasRequestedStyle: boolean;
}

function listCandidates(request: RecipeRequest): Candidate[] {
  // Only usedCount and missingCount are read, and they depend on neither stars nor seasons.
  const matchContext = createMatchContext(
    request.pantry.map((item) => ({ ...item, starred: false, onSale: false })),
    { ...request.restrictions, units: request.units, preferred: [], hemisphere: 'north' },
    1,
  );
  return listDishes(request).map((dish) => {
    const outline = outlineRecipe(dish, request);
    return { ...dish, outline, match: matchRecipeToPantry(outline.ingredients, matchContext) };
  });
}

function selectBestRecipe(request: RecipeRequest): ComposedRecipe | null {
  const excludedTitleKeys = new Set(request.excludedTitles.map(getTitleKey));
  const rankedCandidates = listCandidates(request)
    .filter(
      (candidate) =>
        candidate.match.missingCount <= request.maxMissingCount &&
        candidate.outline.minutes <= (request.maxMinutes ?? Infinity) &&
        !excludedTitleKeys.has(getTitleKey(candidate.outline.title)) &&
        hasMainPantryFood(candidate, request),
    )
    .map((candidate) => ({ ...candidate, score: scoreCandidate(candidate, request) }))
    .sort((first, second) => second.score - first.score);

  for (const { template, outline } of rankedCandidates) {
    const recipe = writeRecipe(template, outline);
    const isValid =
      recipeContentSchema.safeParse(recipe).success && findRecipeConflicts(recipe, request.restrictions).length === 0;
    if (isValid) return { recipe, hasRequestedStyle: template.styles.includes(request.dishStyle) };
  }
  return null;
}

/**
 * Returns the best dish for `request`, or null if no template satisfies it. The fallback requires one food
 * only, which serves required foods that exclude each other and a pantry of foods that no template accepts.
 */
export function composeRecipe(request: RecipeRequest): ComposedRecipe | null {
  const foodNames = [
    ...request.requiredNames,
    ...request.pantry.map(({ name }) => name).filter((name) => !isStaple(name)),
  ];
  return selectBestRecipe(request) ?? selectBestRecipe({ ...request, requiredNames: foodNames.slice(0, 1) });
}
