import pluralize from 'pluralize';
import type { IngredientCategory } from '@domain/ingredients/ingredient';
import type { Phrase } from './phrase';

/** Parts, cuts and products that continue the name of any food before them: "mint leaves", "plum sauce". */
// prettier-ignore
const GENERAL_HEAD_NOUNS = new Set([
  'leaf', 'sprig', 'stalk', 'stem', 'root', 'bulb', 'floret', 'shoot', 'top', 'tip', 'spear', 'pod', 'seed', 'kernel',
  'flower', 'blossom', 'head', 'heart', 'peel', 'rind', 'zest', 'skin', 'shell', 'pulp', 'yolk', 'thread',
  'breast', 'thigh', 'leg', 'wing', 'rib', 'loin', 'shank', 'shoulder', 'chop', 'fillet', 'filet', 'cutlet', 'bone',
  'fat', 'slice', 'wedge', 'half', 'quarter', 'chunk', 'cube', 'piece', 'strip', 'stick', 'ring', 'flake',
  'crumb', 'dough', 'ball', 'bar', 'sheet', 'wrapper', 'bag', 'powder', 'paste', 'puree', 'purée', 'extract',
  'essence', 'concentrate', 'seasoning', 'mix', 'blend', 'sauce', 'dressing', 'spread', 'syrup', 'liqueur',
]);

// prettier-ignore
const DISHES = [
  'stock', 'broth', 'soup', 'stew', 'curry', 'pie', 'pizza', 'quiche', 'risotto', 'lasagne', 'ravioli', 'burger',
  'sandwich', 'dumpling',
];
const MEAT_PRODUCTS = [...DISHES, 'meat', 'steak', 'sausage', 'mince', 'meatball', 'liver', 'gravy', 'pate', 'pâté'];
const DESSERTS = ['cake', 'pie', 'tart', 'muffin', 'cookie', 'cheesecake', 'mousse', 'pudding', 'ice cream', 'sorbet'];
// prettier-ignore
const FRUIT_PRODUCTS = [
  ...DESSERTS, 'juice', 'jam', 'jelly', 'preserve', 'marmalade', 'chutney', 'crumble', 'smoothie', 'yoghurt', 'yogurt',
  'vinegar', 'brandy', 'nectar',
];

/** Foods in their own right, which continue a name only after certain foods: "fig jam", but "milk" and "jam". */
const HEAD_NOUNS_BY_CATEGORY: Partial<Record<IngredientCategory, string[]>> = {
  vegetable: [...DISHES, 'juice', 'chutney', 'dip'],
  mushroom: DISHES,
  pulse: [...DISHES, 'salad'],
  cheese: DISHES,
  meat: MEAT_PRODUCTS,
  poultry: MEAT_PRODUCTS,
  fish: [...DISHES, 'steak'],
  shellfish: [...DISHES, 'meat'],
  fruit: FRUIT_PRODUCTS,
  sweet: [...DESSERTS, 'chip'],
  nut: [...DESSERTS, 'oil', 'flour', 'butter', 'milk'],
  seed: ['oil', 'flour', 'butter', 'milk'],
  herb: ['tea', 'oil', 'vinegar', 'pesto'],
  drink: ['vinegar'],
};

/** Returns true if `text` ends in a plural noun. The first noun of an English compound is singular. */
export function isPlural(text: string): boolean {
  return /[^su'’]s$/.test(text) && pluralize.singular(text) !== text;
}

/** Returns true if `nextPhrase` continues the name that ends with `phrase`, although the catalog lacks the compound. */
export function continuesName(phrase: Phrase, nextPhrase: Phrase): boolean {
  const headNoun = pluralize.singular(nextPhrase.text);
  if (nextPhrase.type === 'note') return true;
  if (GENERAL_HEAD_NOUNS.has(headNoun)) return nextPhrase.type !== 'food' || !isPlural(phrase.text);
  if (phrase.type !== 'food' || !phrase.ingredient || isPlural(phrase.text)) return false;
  // "peanut butter butter"
  if (phrase.text.endsWith(headNoun)) return false;

  const { name, category, lineage } = phrase.ingredient;
  // "cheddar cheese", "gala apples"
  const ancestorName = nextPhrase.type === 'food' ? nextPhrase.ingredient?.name : undefined;
  const isAncestor = lineage.slice(1).includes(ancestorName ?? '') || name.endsWith(` ${headNoun}`);
  return isAncestor || (HEAD_NOUNS_BY_CATEGORY[category]?.includes(headNoun) ?? false);
}
