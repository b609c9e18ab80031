import type { Ingredient } from '@domain/ingredients/ingredient';
import { qualifyFoods, type QualifiedFood } from '@domain/ingredients/qualify-foods';
import { segmentText } from '@domain/ingredients/segment-text';
import { DISH_WORDS, FLOUR_DISH_WORDS, FLOUR_MIXTURE_WORDS } from './data/recipe-words';
import { listLastWordForms } from './list-text-foods';

/** What a recipe makes. A mention of it is not a mention of a further ingredient. */
interface RecipeOutput {
  dish: Ingredient | null;
  /** A phrase that ends with one of these denotes the output: "pancake", "batter". */
  words: readonly string[];
}

const SIDE_DISH_PATTERN = /\s(?:with|on|over)\s.*/is;

function isFlour({ name }: Ingredient): boolean {
  return name.endsWith('flour');
}

/** Ignores the root of a lineage, because nearly every dish has some "vegetable". */
function isUsualIngredient({ name, lineage }: Ingredient, dish: Ingredient): boolean {
  return [name, ...lineage.slice(0, -1)].some((ancestorName) => dish.componentNames.has(ancestorName));
}

function canBeMadeFrom(dish: QualifiedFood, ingredients: readonly Ingredient[]): boolean {
  const lastWordForms = listLastWordForms(dish);
  const hasFlourOrBread = ingredients.some((ingredient) => isFlour(ingredient) || ingredient.category === 'bakery');
  if (lastWordForms.some((form) => DISH_WORDS.has(form))) return true;
  if (lastWordForms.some((form) => FLOUR_DISH_WORDS.has(form)) && hasFlourOrBread) return true;
  return (
    dish.ingredient.category === 'prepared' &&
    ingredients.some((ingredient) => isUsualIngredient(ingredient, dish.ingredient))
  );
}

/** The output is the title's last food before any side dish: the pancakes in "Banana pancakes with syrup". */
export function findRecipeOutput(title: string, listedFoods: readonly QualifiedFood[]): RecipeOutput {
  const ingredients = listedFoods.map((food) => food.ingredient);
  const mixtureWords = ingredients.some(isFlour) ? FLOUR_MIXTURE_WORDS : [];
  const dish = qualifyFoods(segmentText(title.replace(SIDE_DISH_PATTERN, ''))).at(-1);
  if (!dish || !canBeMadeFrom(dish, ingredients)) return { dish: null, words: mixtureWords };

  const dishWords = listLastWordForms(dish).filter((form) => DISH_WORDS.has(form) || FLOUR_DISH_WORDS.has(form));
  return { dish: dish.ingredient, words: [...dishWords, ...mixtureWords] };
}
