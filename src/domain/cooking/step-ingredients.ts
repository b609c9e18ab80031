import { findIngredientMentions } from '@domain/ingredients/find-ingredient-mentions';
import { getCanonicalName, isKnownIngredient, resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { satisfiesIngredient } from '@domain/ingredients/satisfies-ingredient';
import type { RecipeIngredient } from '@domain/recipes/recipe';

/** From the most to the least exact way in which a step can refer to a listed ingredient. */
const REFERENCE_RULES: ((listedName: string, mentionedName: string) => boolean)[] = [
  (listedName, mentionedName) => resolveIngredient(listedName)?.name === mentionedName,
  // "the cheese" for feta
  (listedName, mentionedName) => satisfiesIngredient(listedName, mentionedName),
  // "the milk" for coconut milk
  (listedName, mentionedName) => ` ${getCanonicalName(listedName)} `.includes(` ${mentionedName} `),
];

function findReferencedIngredients(
  mentionedName: string,
  ingredients: readonly RecipeIngredient[],
): RecipeIngredient[] {
  const matchesByRule = REFERENCE_RULES.map((isMatch) =>
    ingredients.filter(({ name }) => isMatch(name, mentionedName)),
  );
  return matchesByRule.find((matches) => matches.length > 0) ?? [];
}

/** Returns the elements of `ingredients` that `step` mentions, in the order of their first mention. */
export function listStepIngredients(step: string, ingredients: readonly RecipeIngredient[]): RecipeIngredient[] {
  const knownIngredients = findIngredientMentions(step).flatMap((mention) =>
    findReferencedIngredients(mention.ingredient.name, ingredients),
  );
  const unknownIngredients = ingredients.filter(
    ({ name }) => !isKnownIngredient(name) && step.toLowerCase().includes(name.toLowerCase()),
  );
  return [...new Set([...knownIngredients, ...unknownIngredients])];
}
