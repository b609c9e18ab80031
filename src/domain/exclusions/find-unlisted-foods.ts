import { analyzeName } from '@domain/ingredients/analyze-name';
import { ANIMAL_CUT_WORDS } from '@domain/ingredients/data/descriptor-words';
import { isMeatOrSeafood } from '@domain/ingredients/ingredient';
import { qualifyFood, type QualifiedFood } from '@domain/ingredients/qualify-foods';
import { findSingleWord } from '@domain/ingredients/segment-text';
import { joinWords, tokenizeText } from '@domain/ingredients/tokenize-text';
import type { RecipeContent } from '@domain/recipes/recipe';
import {
  COOKING_PARTICIPLES,
  DISH_WORDS,
  FLOUR_DISH_WORDS,
  FLOUR_MIXTURE_WORDS,
  SIDE_DISH_MARKERS,
} from './data/recipe-words';
import { listStepFoods, listTitleFoods } from './list-text-foods';

export type RecipeText = Pick<RecipeContent, 'title' | 'ingredients' | 'steps'>;

function listLastWordForms({ segment }: QualifiedFood): readonly string[] {
  return segment.tokens.at(-1)?.forms ?? [];
}

function endsWithWord(food: QualifiedFood, words: readonly string[]): boolean {
  return listLastWordForms(food).some((form) => words.includes(form));
}

/** True if `mention` is the last word of `listedFood`, alone or as cooked: "the milk" for coconut milk, "the fried onions". */
function isAbbreviation(mention: QualifiedFood, listedFood: QualifiedFood): boolean {
  // Cooks shorten vegan butter to "butter", but not peanut butter.
  if (mention.ingredient.name === 'butter' && listedFood.ingredient.category !== 'plant_substitute') return false;
  if (!mention.segment.tokens.slice(0, -1).every((token) => COOKING_PARTICIPLES.has(token.word))) return false;
  const lastWords = [...listLastWordForms(listedFood), ...listedFood.ingredient.name.split(' ').slice(-1)];
  return endsWithWord(mention, lastWords) || lastWords.includes(mention.ingredient.name);
}

function refersTo(mention: QualifiedFood, listedFood: QualifiedFood): boolean {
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

/** Returns the words that denote what the recipe makes, such as "pancake" in "Banana pancakes with syrup". */
function listOutputWords(title: string, listedFoods: readonly QualifiedFood[]): string[] {
  const tokens = tokenizeText(title);
  const sideDishIndex = tokens.findIndex((token) => SIDE_DISH_MARKERS.has(token.word));
  const words = (sideDishIndex === -1 ? tokens : tokens.slice(0, sideDishIndex)).flatMap((token) => token.forms);
  const dishWords = words.filter((word) => DISH_WORDS.has(word));
  if (!listedFoods.some(({ ingredient }) => ingredient.name.endsWith('flour'))) return dishWords;
  return [...dishWords, ...words.filter((word) => FLOUR_DISH_WORDS.has(word)), ...FLOUR_MIXTURE_WORDS];
}

/** True if `titleFood` is a named dish, such as pad thai, that the recipe makes from one of its usual ingredients. */
function isOutputDish({ ingredient }: QualifiedFood, listedFoods: readonly QualifiedFood[]): boolean {
  return (
    ingredient.category === 'prepared' &&
    listedFoods.some((food) => food.ingredient.lineage.some((name) => ingredient.componentNames.has(name)))
  );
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
  const outputWords = listOutputWords(title, listedFoods);
  const outputDishes = listTitleFoods(title).filter((food) => isOutputDish(food, listedFoods));
  const isOutput = (mention: QualifiedFood): boolean =>
    endsWithWord(mention, outputWords) || outputDishes.some((dish) => dish.ingredient === mention.ingredient);
  const filterUnlisted = (mentions: readonly QualifiedFood[], knownFoods: readonly QualifiedFood[]): QualifiedFood[] =>
    mentions
      .flatMap((mention) => (isOutput(mention) ? listConstituentFoods(mention, outputWords) : mention))
      .filter((mention) => !knownFoods.some((knownFood) => refersTo(mention, knownFood)));

  const titleFoods = filterUnlisted(listTitleFoods(title), listedFoods);
  return [...titleFoods, ...filterUnlisted(steps.flatMap(listStepFoods), [...listedFoods, ...titleFoods])];
}
