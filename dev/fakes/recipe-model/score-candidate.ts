import { plural } from 'pluralize';
import { isStaple } from '@domain/ingredients/staples';
import { RECIPE_SET_SIZE } from '@domain/limits';
import type { RecipeMatch } from '@domain/recipes/match-recipe';
import type { RecipeContent } from '@domain/recipes/recipe';
import { getFlavour } from '@functions/generation/get-flavour';
import type { RecipeRequest } from '@functions/model/recipe-model';
import type { Food } from './describe-food';
import { TEMPLATE_SERVINGS } from './dish-template';
import { hashRequest } from './hash-request';
import type { Dish } from './write-recipe';

export interface Candidate extends Dish {
  recipe: RecipeContent;
  match: RecipeMatch;
}

const WEIGHTS = {
  requestedStyle: 12,
  requestedMealType: 4,
  usedFood: 1.5,
  suggestedFood: 1.5,
  randomVariation: 3,
  missingFood: -2,
  missingTitleFood: -2.5,
  singleServing: -3,
  repeatedKind: -7,
  mostlyMissing: -10,
  accompaniment: -40,
  mismatchedAccompaniment: -25,
};

/** More foods than this earn nothing, so that the longest ingredient list does not always win. */
const MAX_REWARDED_FOOD_COUNT = 5;

function isInTitle(food: Food, { title }: RecipeContent): boolean {
  return [food.shortName ?? food.name, plural(food.name)].some((name) => title.toLowerCase().includes(name));
}

/** True if the pantry supplies more than a garnish: a food of the title, of an essential slot, or a required one. */
export function featuresPantry({ template, assignments, recipe }: Candidate, request: RecipeRequest): boolean {
  return assignments.some(({ food, slotName }) => {
    if (slotName === null || request.requiredNames.includes(food.name)) return true;
    return (
      food.stock !== null &&
      !isStaple(food.name) &&
      (isInTitle(food, recipe) || template.slots[slotName]?.fallbacks !== undefined)
    );
  });
}

export function scoreCandidate(
  { template, assignments, servings, recipe, match }: Candidate,
  request: RecipeRequest,
): number {
  const accompaniments = assignments.filter(({ slotName }) => slotName === null);
  const flavour = template.isSweet ? 'sweet' : 'savoury';
  return (
    WEIGHTS.requestedStyle * Number(template.styles.includes(request.dishStyle)) +
    WEIGHTS.requestedMealType * Number(template.mealTypes.includes(request.mealType)) +
    WEIGHTS.usedFood * Math.min(match.usedCount, MAX_REWARDED_FOOD_COUNT) +
    WEIGHTS.suggestedFood * assignments.filter(({ food }) => request.suggestedNames.includes(food.name)).length +
    WEIGHTS.randomVariation * hashRequest(request, template.title) +
    WEIGHTS.missingFood * match.missingCount +
    WEIGHTS.missingTitleFood * assignments.filter(({ food }) => food.stock === null && isInTitle(food, recipe)).length +
    WEIGHTS.singleServing * Number(servings < TEMPLATE_SERVINGS) +
    WEIGHTS.repeatedKind *
      Number(
        request.excludedTitles.slice(-RECIPE_SET_SIZE).some((title) => title.toLowerCase().includes(template.keyword)),
      ) +
    WEIGHTS.mostlyMissing * Number(match.missingCount > match.usedCount) +
    WEIGHTS.accompaniment * accompaniments.length +
    WEIGHTS.mismatchedAccompaniment * accompaniments.filter(({ food }) => getFlavour(food.name) !== flavour).length
  );
}
