import { analyzeName, isPlainFood } from './analyze-name';
import { memoizeByKey } from './memoize';
import { getCanonicalName, joinSegments } from './resolve-ingredient';

/** Returns the canonical name without variety descriptors, so that any courgette satisfies "yellow courgettes". */
export const getMatchName = memoizeByKey((ingredientName): string => {
  const { segments, foods, isKnown } = analyzeName(ingredientName);
  if (!isKnown || foods.length > 1) return getCanonicalName(ingredientName);
  return joinSegments([
    ...segments.filter(({ kind }) => kind === 'qualifier'),
    ...segments.filter(({ kind }) => kind === 'food' || kind === 'product'),
  ]);
});

/** Returns every getMatchName value that the pantry item satisfies, most specific first. */
export const listSatisfiedNames = memoizeByKey((pantryName): readonly string[] => {
  const analysis = analyzeName(pantryName);
  const [food, ...otherFoods] = analysis.foods;
  if (!food || otherFoods.length > 0 || !isPlainFood(analysis)) return [getMatchName(pantryName)];

  const names = [...food.ingredient.lineage, ...food.ingredient.providedNames];
  const qualifierText = joinSegments(analysis.segments.filter(({ kind }) => kind === 'qualifier'));
  const qualifiedNames = qualifierText === '' ? [] : names.map((name) => getMatchName(`${qualifierText} ${name}`));
  return [...new Set([getMatchName(pantryName), ...qualifiedNames, ...names])];
});

/** True if the pantry item is the ingredient, is a variety of it or provides it. A sub-ingredient never satisfies. */
export function satisfiesIngredient(pantryName: string, ingredientName: string): boolean {
  return listSatisfiedNames(pantryName).includes(getMatchName(ingredientName));
}
