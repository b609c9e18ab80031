import { analyzeName } from '@domain/ingredients/analyze-name';
import { ANIMAL_CUT_WORDS } from '@domain/ingredients/data/descriptor-words';
import { isMeatOrSeafood } from '@domain/ingredients/ingredient';
import { qualifyFood, type QualifiedFood } from '@domain/ingredients/qualify-foods';
import { findSingleWord } from '@domain/ingredients/segment-text';
import { joinWords } from '@domain/ingredients/tokenize-words';
import type { RecipeContent } from '@domain/recipes/recipe';
import { COOKING_PARTICIPLES } from './data/recipe-words';
import { findRecipeOutput } from './find-recipe-output';
import { endsWithWord, listLastWordForms, listStepFoods, listTitleFoods } from './list-text-foods';

export type RecipeText = Pick<RecipeContent, 'title' | 'ingredients' | 'steps'>;

/** True if `mention` is the last word of `listedFood`, alone or as cooked: "the milk" for coconut milk, "the fried onions". */
function isAbbreviation(mention: QualifiedFood, listedFood: QualifiedFood): boolean {
  // Cooks shorten vegan butter to "butter", but not peanut butter.
  if (mention.ingredient.name === 'butter' && listedFood.ingredient.category !== 'plant_substitute') return false;
  if (!mention.segment.tokens.slice(0, -1).every((token) => COOKING_PARTICIPLES.has(token.word))) return false;
  const lastWords = [...listLastWordForms(listedFood), ...listedFood.ingredient.name.split(' ').slice(-1)];
  return endsWithWord(mention, lastWords) || lastWords.includes(mention.ingredient.name);
}

function refersToFood(mention: QualifiedFood, listedFood: QualifiedFood): boolean {
  const { ingredient } = listedFood;
  const { name } = mention.ingredient;
  return (
    ingredient.lineage.includes(name) ||
    ingredient.providedNames.includes(name) ||
    isAbbreviation(mention, listedFood) ||
    (name === 'clove' && ingredient.name === 'garlic') ||
    (isMeatOrSeafood(ingredient) && findSingleWord(mention.segment, ANIMAL_CUT_WORDS) !== undefined)
  );
}

function removeReferences(mentions: readonly QualifiedFood[], checkedFoods: readonly QualifiedFood[]): QualifiedFood[] {
  return mentions.filter((mention) => !checkedFoods.some((checkedFood) => refersToFood(mention, checkedFood)));
}

/** Returns the foods in the words of a mention of the recipe's output: "pecan pie" still mentions pecans. */
function listConstituentFoods(mention: QualifiedFood, outputWords: readonly string[]): QualifiedFood[] {
  const { tokens } = mention.segment;
  return [tokens.slice(0, -1), tokens.slice(-1)]
    .flatMap((wordTokens) => listTitleFoods(joinWords(wordTokens)))
    .filter((food) => food.ingredient.category !== 'prepared' && !endsWithWord(food, outputWords))
    .map((food) => qualifyFood(food.segment, mention.clearedTraits));
}

/** Returns the foods that the title or a step mentions and the ingredient list omits. */
export function findUnlistedFoods({ title, ingredients, steps }: RecipeText): QualifiedFood[] {
  const listedFoods = ingredients.flatMap(({ name }) => analyzeName(name).foods);
  const output = findRecipeOutput(title, listedFoods);
  const replaceOutput = (mention: QualifiedFood): QualifiedFood[] =>
    mention.ingredient === output.dish || endsWithWord(mention, output.words)
      ? listConstituentFoods(mention, output.words)
      : [mention];

  const titleFoods = listTitleFoods(title).flatMap(replaceOutput);
  const stepFoods = steps.flatMap(listStepFoods).flatMap(replaceOutput);
  return [
    ...removeReferences(titleFoods, listedFoods),
    ...removeReferences(stepFoods, [...listedFoods, ...titleFoods]),
  ];
}
