import { analyzeName, isPlainFood } from './analyze-name';

const STAPLE_NAMES = ['salt', 'black pepper', 'water', 'oil'];

/** True if every food in `name` is a staple or a variety of one: "salt and pepper", "extra virgin olive oil". */
export function isStaple(name: string): boolean {
  const analysis = analyzeName(name);
  return (
    isPlainFood(analysis) &&
    analysis.foods.every(({ ingredient }) => STAPLE_NAMES.some((stapleName) => ingredient.lineage.includes(stapleName)))
  );
}
