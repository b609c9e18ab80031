import { analyzeName, isPlainFood, type NameAnalysis } from './analyze-name';
import type { Ingredient } from './ingredient';
import { memoizeByKey } from './memoize';
import { getCanonicalName, joinSegments } from './resolve-ingredient';

/** Returns the food that includes every other food in the name: the spaghetti in "whole wheat spaghetti". */
function findSoleIngredient({ segments, foods, isKnown }: NameAnalysis): Ingredient | undefined {
  if (!isKnown || (foods.length > 1 && segments.some(({ kind }) => kind === 'connector'))) return undefined;
  const ingredients = foods.map((food) => food.ingredient);
  return ingredients.find(({ componentNames }) => ingredients.every(({ name }) => componentNames.has(name)));
}

/** Returns the canonical name without variety descriptors, so that any courgette satisfies "yellow courgettes". */
export const getMatchName = memoizeByKey((ingredientName): string => {
  const canonicalName = getCanonicalName(ingredientName);
  const analysis = analyzeName(canonicalName);
  const ingredient = findSoleIngredient(analysis);
  if (!ingredient) return canonicalName;
  return joinSegments([
    ...analysis.segments.filter(({ kind }) => kind === 'qualifier'),
    ...analysis.segments.filter(({ kind, name }) => name === ingredient.name || kind === 'product'),
  ]);
});

/** Returns every getMatchName value that the pantry item satisfies, most specific first. */
export const listSatisfiedNames = memoizeByKey((pantryName): readonly string[] => {
  const analysis = analyzeName(getCanonicalName(pantryName));
  const ingredient = findSoleIngredient(analysis);
  if (!ingredient || !isPlainFood(analysis)) return [getMatchName(pantryName)];

  const names = [...ingredient.lineage, ...ingredient.providedNames];
  const qualifierText = joinSegments(analysis.segments.filter(({ kind }) => kind === 'qualifier'));
  const qualifiedNames = qualifierText === '' ? [] : names.map((name) => getMatchName(`${qualifierText} ${name}`));
  return [...new Set([getMatchName(pantryName), ...qualifiedNames, ...names])];
});

/** True if the pantry item is the ingredient, is a variety of it or provides it. A sub-ingredient never satisfies. */
export function satisfiesIngredient(pantryName: string, ingredientName: string): boolean {
  return listSatisfiedNames(pantryName).includes(getMatchName(ingredientName));
}
