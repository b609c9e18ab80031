import { findUnlistedFoods } from '@domain/exclusions/find-unlisted-foods';
import { isKnownIngredient, resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { DISH_STYLES } from '@functions/generation/dish-styles';
import { planRecipeRequests } from '@functions/generation/plan-recipe-requests';
import { createGenerationRequest } from '@tests/functions/support/create-model-data';
import { FOOD_ALIASES } from '../data/food-aliases';
import { FOODS } from '../data/foods';
import { describeFood } from '../describe-food';
import type { DishTemplate, Slot } from '../dish-template';
import { DISH_TEMPLATES } from '../templates/dish-templates';
import { outlineRecipe, writeRecipe } from '../write-recipe';

const [REQUEST] = planRecipeRequests(createGenerationRequest(), 0);

function writeSampleRecipe(template: DishTemplate, isFilled: (slot: Slot) => boolean) {
  const assignments = Object.entries(template.slots).flatMap(([slotName, slot]) => {
    const name = slot.fallbacks?.[0] ?? slot.accepts[0];
    return name && isFilled(slot) ? [{ slotName, food: describeFood(name, null) }] : [];
  });
  return writeRecipe(template, outlineRecipe({ template, assignments, servings: 2 }, REQUEST));
}

it('keys FOODS and FOOD_ALIASES by canonical catalog name', () => {
  expect(
    [...Object.keys(FOODS), ...FOOD_ALIASES.keys()].filter((name) => resolveIngredient(name)?.name !== name),
  ).toEqual([]);
});

it('names only known foods as fallbacks', () => {
  const names = DISH_TEMPLATES.flatMap(({ slots }) => Object.values(slots).flatMap((slot) => slot.fallbacks ?? []));

  expect(names.filter((name) => !isKnownIngredient(name))).toEqual([]);
});

it('lists only styles that the planner requests', () => {
  const plannerStyles = Object.values(DISH_STYLES).flatMap((styles) => Object.values(styles).flat());

  expect(DISH_TEMPLATES.flatMap(({ styles }) => styles).filter((style) => !plannerStyles.includes(style))).toEqual([]);
});

describe.each(DISH_TEMPLATES)('template $title', (template) => {
  const recipes = [
    writeSampleRecipe(template, (slot) => slot.fallbacks !== undefined && !slot.isOmissible),
    writeSampleRecipe(template, () => true),
  ];

  it('refers to exactly its slots in its steps', () => {
    const slotNames = [...template.steps.join().matchAll(/\{([\w,]+)/g)].flatMap(([, names]) => names.split(','));

    expect(new Set([...slotNames, 'seasonings'])).toEqual(new Set([...Object.keys(template.slots), 'seasonings']));
  });

  it('renders 4-7 steps with the fewest and with the most foods', () => {
    for (const { steps } of recipes) {
      expect(steps.length).toBeGreaterThanOrEqual(4);
      expect(steps.length).toBeLessThanOrEqual(7);
    }
  });

  it('renders no placeholder syntax or incomplete phrase', () => {
    for (const { title, steps } of recipes) {
      expect(`${title}. ${steps.join(' ')}`).not.toMatch(/[{}[\]]| [.,]|\b(the|with) (and|with|in|for)\b|with\./);
    }
  });

  it('mentions no excludable food in a step that the ingredient list omits', () => {
    const unlistedFoods = recipes.flatMap((recipe) => {
      const listedTraits = recipe.ingredients.flatMap(({ name }) => [...(resolveIngredient(name)?.traits ?? [])]);
      return findUnlistedFoods({ ...recipe, title: '' }).filter(({ traits }) =>
        traits.some((trait) => !listedTraits.includes(trait)),
      );
    });

    expect(unlistedFoods.map(({ ingredient }) => ingredient.name)).toEqual([]);
  });
});
