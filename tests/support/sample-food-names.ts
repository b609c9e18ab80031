import { CATALOG_FAMILIES } from '@domain/ingredients/data/families';

export const ALL_FOOD_NAMES = CATALOG_FAMILIES.filter(({ category }) => category !== 'non_food').flatMap(
  ({ entries }) => entries.map(({ name }) => name),
);

/** Returns `count` distinct names at equal intervals through the whole catalog, so that most are rare foods. */
export function sampleFoodNames(count: number): string[] {
  return Array.from(
    { length: count },
    (_value, index) => ALL_FOOD_NAMES[Math.floor((index * ALL_FOOD_NAMES.length) / count)],
  );
}
