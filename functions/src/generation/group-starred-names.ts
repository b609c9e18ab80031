import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { MAX_RECIPE_INGREDIENT_COUNT, RECIPE_SET_SIZE } from '@domain/limits';
import type { Diet } from '@domain/profile/profile';
import { getFlavour, type Flavour } from './get-flavour';
import { distributeValues } from './round-robin';

/** The number of ingredients that one set can hold. */
export const MAX_REQUIRED_NAME_COUNT = RECIPE_SET_SIZE * MAX_RECIPE_INGREDIENT_COUNT;

/** Foods with different keys should not be required in one dish. A kosher dish cannot have both meat and dairy. */
function getPartitionKey(name: string, diet: Diet): Flavour | 'meat' {
  return diet === 'kosher' && resolveIngredient(name)?.traits.has('meat') ? 'meat' : getFlavour(name);
}

/** Gives each partition one recipe, and each further recipe to the partition whose groups are then the largest. */
function splitPartitions(partitions: readonly string[][]): string[][] {
  const allocations = partitions.map((names) => ({ names, groupCount: 1 }));
  for (let totalCount = partitions.length; totalCount < RECIPE_SET_SIZE; totalCount += 1) {
    const [largest] = allocations.toSorted(
      (first, second) => second.names.length / second.groupCount - first.names.length / first.groupCount,
    );
    if (largest) largest.groupCount += 1;
  }
  return allocations.flatMap(({ names, groupCount }) => distributeValues(names, groupCount));
}

/**
 * Divides the first MAX_REQUIRED_NAME_COUNT of `starredNames` into at most RECIPE_SET_SIZE non-empty groups, one per
 * recipe and as small as possible. Different partitions share a group only when they do not fit separately.
 */
export function groupStarredNames(starredNames: readonly string[], diet: Diet): string[][] {
  // Adjacent names go to different groups, so ordering by category keeps two meats or two pastas apart.
  const namesByCategory = Map.groupBy(
    starredNames.slice(0, MAX_REQUIRED_NAME_COUNT),
    (name) => resolveIngredient(name)?.category,
  );
  const names = [...namesByCategory.values()].flat();

  const groups = splitPartitions([...Map.groupBy(names, (name) => getPartitionKey(name, diet)).values()]);
  const isTooLarge = groups.some((group) => group.length > MAX_RECIPE_INGREDIENT_COUNT);
  return isTooLarge ? distributeValues(names, RECIPE_SET_SIZE) : groups.filter((group) => group.length > 0);
}
