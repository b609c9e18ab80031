import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { MAX_RECIPE_INGREDIENT_COUNT, RECIPE_SET_SIZE } from '@domain/limits';
import { getFlavour } from './get-flavour';
import { distributeValues } from './round-robin';

/** The number of ingredients that one set can hold. */
export const MAX_REQUIRED_NAME_COUNT = RECIPE_SET_SIZE * MAX_RECIPE_INGREDIENT_COUNT;

function getMaxGroupSize(groups: readonly string[][]): number {
  return Math.max(...groups.map((group) => group.length));
}

/** Returns each way to divide a set's recipes between the two flavours. */
function listSeparatedGroupings(names: readonly string[]): string[][][] {
  const { savoury, sweet } = Object.groupBy(names, getFlavour);
  if (!savoury || !sweet) return [];
  return Array.from({ length: RECIPE_SET_SIZE - 1 }, (_, index) => index + 1).map((sweetGroupCount) => [
    ...distributeValues(savoury, RECIPE_SET_SIZE - sweetGroupCount),
    ...distributeValues(sweet, sweetGroupCount),
  ]);
}

/**
 * Divides the first MAX_REQUIRED_NAME_COUNT of `starredNames` into at most RECIPE_SET_SIZE non-empty groups, one per
 * recipe and as small as possible. Sweet and savoury foods share a group only when they do not fit separately.
 */
export function groupStarredNames(starredNames: readonly string[]): string[][] {
  // Adjacent names go to different groups, so ordering by category keeps two meats or two pastas apart.
  const namesByCategory = Map.groupBy(
    starredNames.slice(0, MAX_REQUIRED_NAME_COUNT),
    (name) => resolveIngredient(name)?.category,
  );
  const names = [...namesByCategory.values()].flat();

  const [separatedGroups] = listSeparatedGroupings(names)
    .filter((groups) => getMaxGroupSize(groups) <= MAX_RECIPE_INGREDIENT_COUNT)
    .sort((first, second) => getMaxGroupSize(first) - getMaxGroupSize(second));
  return (separatedGroups ?? distributeValues(names, RECIPE_SET_SIZE)).filter((group) => group.length > 0);
}
