import { analyzeName } from '@domain/ingredients/analyze-name';
import { ANIMAL_CUT_WORDS } from '@domain/ingredients/data/descriptor-words';
import { isMeatOrSeafood } from '@domain/ingredients/ingredient';
import { qualifyFood, type QualifiedFood } from '@domain/ingredients/qualify-foods';
import { findSingleWord } from '@domain/ingredients/segment-text';
import { joinWords, tokenizeText } from '@domain/ingredients/tokenize-text';
import type { RecipeContent } from '@domain/recipes/recipe';
import { DISH_WORDS, FLOUR_DISH_WORDS, FLOUR_MIXTURE_WORDS, SIDE_DISH_MARKERS } from './data/recipe-words';
import { listStepFoods, listTitleFoods } from './list-text-foods';

export type RecipeText = Pick<RecipeContent, 'title' | 'ingredients' | 'steps'>;

function listLastWordForms({ segment }: QualifiedFood): readonly string[] {
  return segment.tokens.at(-1)?.forms ?? [];
}

/** True if `mention` is the last word of `listedFood`: "the milk" for coconut milk. */
function isAbbreviation(mention: QualifiedFood, listedFood: QualifiedFood): boolean {
  // Cooks shorten vegan butter to "butter", but not peanut butter.
  if (mention.ingredient.name === 'butter' && listedFood.ingredient.category !== 'plant_substitute') return false;
  const lastWords = new Set([...listLastWordForms(listedFood), ...listedFood.ingredient.name.split(' ').slice(-1)]);
  return findSingleWord(mention.segment, lastWords) !== undefined || lastWords.has(mention.ingredient.name);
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

/** Replaces a mention of the recipe's output by the foods in its other words: "pecan pie" still mentions pecans. */
function removeOutputWord(mention: QualifiedFood, outputWords: readonly string[]): readonly QualifiedFood[] {
  if (!listLastWordForms(mention).some((form) => outputWords.includes(form))) return [mention];
  return listTitleFoods(joinWords(mention.segment.tokens.slice(0, -1))).map((food) =>
    qualifyFood(food.segment, mention.clearedTraits),
  );
}

/** Returns the foods that the title or a step mentions and the ingredient list omits. */
export function findUnlistedFoods({ title, ingredients, steps }: RecipeText): QualifiedFood[] {
  const listedFoods = ingredients.flatMap(({ name }) => analyzeName(name).foods);
  const outputWords = listOutputWords(title, listedFoods);
  const filterUnlisted = (mentions: readonly QualifiedFood[], knownFoods: readonly QualifiedFood[]): QualifiedFood[] =>
    mentions
      .flatMap((mention) => removeOutputWord(mention, outputWords))
      .filter((mention) => !knownFoods.some((knownFood) => refersTo(mention, knownFood)));

  const titleFoods = filterUnlisted(listTitleFoods(title), listedFoods);
  return [...titleFoods, ...filterUnlisted(steps.flatMap(listStepFoods), [...listedFoods, ...titleFoods])];
}
