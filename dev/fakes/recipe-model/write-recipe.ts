import type { RecipeContent, RecipeIngredient } from '@domain/recipes/recipe';
import type { RecipeRequest } from '@functions/model/recipe-model';
import { calculateAmount } from './calculate-amount';
import { TEMPLATE_SERVINGS, type DishTemplate } from './dish-template';
import type { Assignment } from './fill-slots';
import { renderSteps, renderTitle, type Component } from './render-text';

const SEASONING_NAMES = ['salt', 'black pepper'];
const PREPARATION_MINUTES = 5;

export interface Dish {
  template: DishTemplate;
  assignments: readonly Assignment[];
  servings: number;
}

/** Returns the foods with their amounts, in the order of the slots. */
function listComponents({ template, assignments, servings }: Dish, request: RecipeRequest): Component[] {
  return [...Object.keys(template.slots), null].flatMap((slotName) => {
    const slot = slotName === null ? undefined : template.slots[slotName];
    const slotAssignments = assignments.filter((assignment) => assignment.slotName === slotName);
    // Two vegetables in one slot make a larger dish, but not twice as large.
    const factor = servings / TEMPLATE_SERVINGS / Math.sqrt(slotAssignments.length);
    return slotAssignments.map(({ food }) => ({
      food,
      slotName,
      amount: calculateAmount(food, slot, factor, request.units),
      isRequired: request.requiredNames.includes(food.name),
    }));
  });
}

function listIngredients(template: DishTemplate, components: readonly Component[]): RecipeIngredient[] {
  const ingredients = components.map(({ food, amount }) => ({
    name: food.name,
    qty: amount.quantity,
    unit: amount.unit,
  }));
  if (template.isSweet) return ingredients;
  const seasoningNames = SEASONING_NAMES.filter((name) => !components.some(({ food }) => food.name === name));
  return [...ingredients, ...seasoningNames.map((name) => ({ name, qty: null, unit: null }))];
}

export function writeRecipe(dish: Dish, request: RecipeRequest): RecipeContent {
  const { template, servings } = dish;
  const components = listComponents(dish, request);
  const grainMinutes = components.flatMap(({ food }) => (food.category === 'grain' ? (food.minutes ?? []) : []));
  const keepsMealType = template.mealTypes.includes(request.mealType);
  return {
    title: renderTitle(template, components),
    minutes: Math.max(template.minutes, ...grainMinutes.map((minutes) => minutes + PREPARATION_MINUTES)),
    difficulty: template.difficulty ?? 'easy',
    servings,
    mealType: keepsMealType ? request.mealType : template.mealTypes[0],
    ingredients: listIngredients(template, components),
    steps: renderSteps(template, components),
    nutrition: null,
  };
}
