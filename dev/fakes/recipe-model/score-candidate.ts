import { getListName } from '@domain/ingredients/list-name';
import { isStaple } from '@domain/ingredients/staples';
import { RECIPE_SET_SIZE } from '@domain/limits';
import type { RecipeMatch } from '@domain/recipes/match-recipe';
import type { RecipeRequest } from '@functions/model/recipe-model';
import { GRAINS } from './data/food-groups';
import type { FoodKey } from './data/foods';
import type { Food } from './describe-food';
import { TEMPLATE_SERVINGS } from './dish-template';
import { hashRequest } from './hash-request';
import { scoreAccompaniments } from './score-accompaniments';
import type { Dish, RecipeOutline } from './write-recipe';

export interface Candidate extends Dish {
  outline: RecipeOutline;
  match: RecipeMatch;
}

const WEIGHTS = {
  requestedStyle: 10,
  requestedMealType: 4,
  usedFood: 1.5,
  suggestedFood: 1.5,
  randomVariation: 3,
  missingFood: -2,
  missingTitleFood: -5,
  singleServing: -3,
  repeatedKind: -7,
  singleFood: -20,
  mostlyMissing: -10,
};

const BASE_FOOD_KEYS = new Set<FoodKey | null>([...GRAINS, 'pasta', 'noodle', 'potato', 'tinned tomato']);

/** Caps usedCount in the score, so that the longest ingredient list does not always rank first. */
const MAX_REWARDED_FOOD_COUNT = 5;

function isInTitle(food: Food, { title }: RecipeOutline): boolean {
  return [food.shortName ?? food.name, getListName(food.name, { quantity: null, unit: null })].some((name) =>
    title.toLowerCase().includes(name),
  );
}

/** A cook buys pasta or potatoes to use up spinach, but not chicken. */
function isMissingTitleFood(food: Food, outline: RecipeOutline): boolean {
  return food.stock === null && !BASE_FOOD_KEYS.has(food.key) && isInTitle(food, outline);
}

/** True if the pantry supplies more than a garnish: a food of the title, of an essential slot, or a required one. */
export function hasMainPantryFood({ template, assignments, outline }: Candidate, request: RecipeRequest): boolean {
  return assignments.some(({ food, slotName }) => {
    if (isStaple(food.name)) return false;
    if (slotName === null || request.requiredNames.includes(food.name)) return true;
    return food.stock !== null && (isInTitle(food, outline) || template.slots[slotName]?.fallbacks !== undefined);
  });
}

export function scoreCandidate(
  { template, assignments, servings, outline, match }: Candidate,
  request: RecipeRequest,
): number {
  const latestTitles = request.excludedTitles.slice(-RECIPE_SET_SIZE);
  return (
    WEIGHTS.requestedStyle * Number(template.styles.includes(request.dishStyle)) +
    WEIGHTS.requestedMealType * Number(template.mealTypes.includes(request.mealType)) +
    WEIGHTS.usedFood * Math.min(match.usedCount, MAX_REWARDED_FOOD_COUNT) +
    WEIGHTS.suggestedFood * assignments.filter(({ food }) => request.suggestedNames.includes(food.name)).length +
    WEIGHTS.randomVariation * hashRequest(request, template.title) +
    WEIGHTS.missingFood * match.missingCount +
    WEIGHTS.missingTitleFood * assignments.filter(({ food }) => isMissingTitleFood(food, outline)).length +
    WEIGHTS.singleServing * Number(servings < TEMPLATE_SERVINGS) +
    WEIGHTS.repeatedKind * latestTitles.filter((title) => template.kindPattern.test(title.toLowerCase())).length +
    WEIGHTS.singleFood *
      Number(assignments.filter(({ food, slotName }) => slotName !== null && !isStaple(food.name)).length === 1) +
    WEIGHTS.mostlyMissing * Number(match.missingCount > match.usedCount) +
    scoreAccompaniments({ template, assignments, servings })
  );
}
