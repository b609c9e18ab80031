import type { IngredientCategory } from '@domain/ingredients/ingredient';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { getFlavour } from '@functions/generation/get-flavour';
import type { Food } from './describe-food';
import type { Dish } from './write-recipe';

/** `accompaniment` outweighs the terms of scoreCandidate, so a dish that cooks a required food is preferred. */
const WEIGHTS = { accompaniment: -40, otherFlavour: -40, unsuitedTemplate: -20, secondStarch: -20 };

/** The categories in which containing sugar makes a food a dessert. Ketchup has sugar too. */
const DESSERT_CATEGORIES = new Set<IngredientCategory | null>(['bakery', 'baking', 'dairy', 'grain']);

function hasTrait({ name }: Food, trait: 'sugar' | 'starch'): boolean {
  return resolveIngredient(name)?.traits.has(trait) ?? false;
}

function isSweet(food: Food): boolean {
  const isDessert = DESSERT_CATEGORIES.has(food.category) && hasTrait(food, 'sugar');
  return isDessert || food.name.endsWith(' milk') || getFlavour(food.name) === 'sweet';
}

/** Returns the penalty, at most 0, for the required foods that `dish` only serves on the side. */
export function scoreAccompaniments({ template, assignments }: Dish): number {
  const isSweetDish = template.isSweet === true;
  return assignments
    .filter(({ slotName }) => slotName === null)
    .reduce((score, { food }) => {
      const isSecondStarch =
        !isSweetDish &&
        hasTrait(food, 'starch') &&
        assignments.some((other) => other.slotName !== null && hasTrait(other.food, 'starch'));
      return (
        score +
        WEIGHTS.accompaniment +
        WEIGHTS.otherFlavour * Number(isSweet(food) !== isSweetDish) +
        WEIGHTS.unsuitedTemplate * Number(!template.suitsAccompaniments) +
        WEIGHTS.secondStarch * Number(isSecondStarch)
      );
    }, 0);
}
