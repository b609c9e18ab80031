import type { RecipeRequest } from '@functions/model/recipe-model';
import { describeFood, type Food } from './describe-food';
import { TEMPLATE_SERVINGS } from './dish-template';
import { fillSlots } from './fill-slots';
import { hashRequest } from './hash-request';
import { DISH_TEMPLATES } from './templates/dish-templates';
import type { Dish } from './write-recipe';

/** Each ordering of the pantry fills the templates differently. */
const PANTRY_ORDERING_COUNT = 3;

/** A sparse pantry is also tried with each of these as a missing food, so that eggs give more than a plain omelette. */
const SPARSE_PANTRY_ADDITIONS = ['mushroom', 'tomato'];
const MAX_SPARSE_PANTRY_COUNT = 2;

/** Shuffles `foods`. The first ordering starts with the suggested foods. */
function orderFoods(foods: readonly Food[], request: RecipeRequest, orderingIndex: number): Food[] {
  return foods
    .map((food) => {
      const isFirst = orderingIndex === 0 && request.suggestedNames.includes(food.name);
      return { food, rank: isFirst ? -1 : hashRequest(request, `${orderingIndex} ${food.name}`) };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ food }) => food);
}

function listOrderings(foods: readonly Food[], request: RecipeRequest): Food[][] {
  const orderings = Array.from({ length: PANTRY_ORDERING_COUNT }, (_, index) => orderFoods(foods, request, index));
  if (foods.length > MAX_SPARSE_PANTRY_COUNT) return orderings;
  return [...orderings, ...SPARSE_PANTRY_ADDITIONS.map((name) => [...foods, describeFood(name, null)])];
}

/** Returns several ways to fill each template from the pantry, each for two servings and for one. */
export function listDishes(request: RecipeRequest): Dish[] {
  const stockByName = new Map(request.pantry.map(({ name, ...stock }) => [name, stock]));
  const foods = [...stockByName].map(([name, stock]) => describeFood(name, stock));
  const orderings = listOrderings(foods, request);
  const templates = DISH_TEMPLATES.filter(
    ({ mealTypes }) => !request.isMealTypeRequired || mealTypes.includes(request.mealType),
  );

  return templates.flatMap((template) =>
    orderings.flatMap((orderedFoods) => {
      const assignments = fillSlots(template, orderedFoods, request);
      return assignments ? [TEMPLATE_SERVINGS, 1].map((servings) => ({ template, assignments, servings })) : [];
    }),
  );
}
