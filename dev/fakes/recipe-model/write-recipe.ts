import { isIngredientAllowed } from '@domain/exclusions/find-ingredient-conflicts';
import { calculateNutrition } from '@domain/nutrition/calculate-nutrition';
import type { Nutrition, RecipeContent } from '@domain/recipes/recipe';
import type { RecipeRequest } from '@functions/model/recipe-model';
import { calculateAmount } from './calculate-amount';
import { describeFood } from './describe-food';
import { TEMPLATE_SERVINGS, type DishTemplate } from './dish-template';
import type { Assignment } from './fill-slots';
import { renderSteps, renderTitle, type DishComponent } from './render-text';

const SEASONING_NAMES = ['salt', 'black pepper'];
const PREPARATION_MINUTES = 5;

export interface Dish {
  template: DishTemplate;
  assignments: readonly Assignment[];
  servings: number;
}

/** Enough of a recipe to score it. */
export interface RecipeOutline extends Omit<RecipeContent, 'steps' | 'nutrition'> {
  components: readonly DishComponent[];
}

/** Returns the foods with their amounts, in the order of the slots. */
function listComponents({ template, assignments, servings }: Dish, request: RecipeRequest): DishComponent[] {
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

function listSeasonings({ template, assignments }: Dish, { restrictions }: RecipeRequest): DishComponent[] {
  if (template.isSweet) return [];
  return SEASONING_NAMES.filter(
    (name) => isIngredientAllowed(name, restrictions) && !assignments.some(({ food }) => food.name === name),
  ).map((name) => ({
    food: describeFood(name, null),
    slotName: 'seasonings',
    amount: { quantity: null, unit: null },
    isRequired: false,
  }));
}

export function outlineRecipe(dish: Dish, request: RecipeRequest): RecipeOutline {
  const { template, servings } = dish;
  const components = [...listComponents(dish, request), ...listSeasonings(dish, request)];
  const grainMinutes = components.flatMap(({ food }) => (food.category === 'grain' ? (food.minutes ?? []) : []));
  const keepsMealType = template.mealTypes.includes(request.mealType);
  return {
    title: renderTitle(template, components),
    minutes: Math.max(template.minutes, ...grainMinutes.map((minutes) => minutes + PREPARATION_MINUTES)),
    difficulty: template.difficulty ?? 'easy',
    servings,
    mealType: keepsMealType ? request.mealType : template.mealTypes[0],
    ingredients: components.map(({ food, amount }) => ({ name: food.name, qty: amount.quantity, unit: amount.unit })),
    components,
  };
}

/** Sums the ingredients that have USDA figures and ignores the others. */
function estimateNutrition({ ingredients, servings }: RecipeOutline): Nutrition | null {
  const knownIngredients = ingredients.filter((ingredient) =>
    calculateNutrition({ ingredients: [ingredient], servings }),
  );
  return calculateNutrition({ ingredients: knownIngredients, servings });
}

export function writeRecipe(template: DishTemplate, outline: RecipeOutline): RecipeContent {
  const { components, ...fields } = outline;
  return { ...fields, steps: renderSteps(template, components), nutrition: estimateNutrition(outline) };
}
