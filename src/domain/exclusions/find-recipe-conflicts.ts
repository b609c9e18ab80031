import { analyzeName } from '@domain/ingredients/analyze-name';
import type { QualifiedFood } from '@domain/ingredients/qualify-foods';
import { joinWords } from '@domain/ingredients/tokenize-words';
import type { Diet, Restrictions } from '@domain/profile/profile';
import type { Conflict } from './conflict';
import { findIngredientConflicts, findTargetConflicts } from './find-ingredient-conflicts';
import { findUnlistedFoods, type RecipeText } from './find-unlisted-foods';

interface NamedFood {
  name: string;
  food: QualifiedFood;
}

/** Reports the dairy foods of a kosher user's recipe that also has meat. */
function findMeatWithDairyConflicts(namedFoods: readonly NamedFood[], diet: Diet): Conflict[] {
  if (diet !== 'kosher' || !namedFoods.some(({ food }) => food.traits.includes('meat'))) return [];
  return namedFoods
    .filter(({ food }) => food.traits.includes('milk'))
    .map(({ name }) => ({ kind: 'diet', ingredientName: name, restriction: diet }));
}

/** Finds the allergies and dislikes that the catalog does not resolve in the title and the steps. */
function findLiteralConflicts({ title, steps }: RecipeText, restrictions: Restrictions): Conflict[] {
  return findTargetConflicts(title, { foods: [], texts: [title, ...steps] }, restrictions).map((conflict) => ({
    ...conflict,
    ingredientName: conflict.restriction ?? title,
  }));
}

function removeDuplicates(conflicts: readonly Conflict[]): Conflict[] {
  return [...new Map(conflicts.map((conflict) => [JSON.stringify(conflict), conflict])).values()];
}

/** Checks the ingredient list, then the foods that only the title or a step mentions. Any conflict hides the recipe. */
export function findRecipeConflicts(recipe: RecipeText, restrictions: Restrictions): Conflict[] {
  const listedFoods = recipe.ingredients.flatMap(({ name }) => analyzeName(name).foods.map((food) => ({ name, food })));
  const unlistedFoods = findUnlistedFoods(recipe).map((food) => ({ name: joinWords(food.segment.tokens), food }));
  return removeDuplicates([
    ...recipe.ingredients.flatMap(({ name }) => findIngredientConflicts(name, restrictions)),
    ...unlistedFoods.flatMap(({ name, food }) => findTargetConflicts(name, { foods: [food], texts: [] }, restrictions)),
    ...findLiteralConflicts(recipe, restrictions),
    ...findMeatWithDairyConflicts([...listedFoods, ...unlistedFoods], restrictions.diet),
  ]);
}
