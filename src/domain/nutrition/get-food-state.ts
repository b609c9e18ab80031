import { analyzeName } from '@domain/ingredients/analyze-name';

/** `derived` is any other product of a food, such as its powder or juice. */
export type FoodState = 'default' | 'dried' | 'cooked' | 'tinned' | 'derived';

// prettier-ignore
const STATE_DESCRIPTORS: readonly [FoodState, readonly string[]][] = [
  ['tinned', ['tinned', 'jarred']],
  ['cooked', [
    'cooked', 'leftover', 'boiled', 'hard-boiled', 'soft-boiled', 'poached', 'steamed', 'baked', 'roasted', 'grilled',
    'fried', 'braised', 'stewed',
  ]],
  ['dried', ['dried', 'dry']],
];

/** Returns the state that descriptors give a food. A catalog entry such as "cooked rice" is in its default state. */
export function getFoodState(name: string): FoodState {
  const { segments } = analyzeName(name);
  const isDerived = segments.some(
    (segment) => segment.kind === 'product' && !STATE_DESCRIPTORS.some(([, words]) => words.includes(segment.name)),
  );
  if (isDerived) return 'derived';
  const match = STATE_DESCRIPTORS.find(([, words]) => segments.some((segment) => words.includes(segment.name)));
  return match?.[0] ?? 'default';
}
