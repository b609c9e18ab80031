import { getIngredient } from './catalog';
import { memoizeByKey } from './memoize';
import { qualifyFoods, type QualifiedFood } from './qualify-foods';
import { segmentText, type Segment } from './segment-text';

export interface NameAnalysis {
  segments: readonly Segment[];
  foods: readonly QualifiedFood[];
  /** True if the name has at least one food and no unknown word. */
  isKnown: boolean;
}

/** Returns the name of the entry that `descriptor` and `food` spell together, if that entry includes `food`. */
function findCombinedName(descriptor: Segment, food: Segment): string | undefined {
  const isMincing = descriptor.name === 'minced' || descriptor.name === 'ground';
  if (descriptor.kind !== 'variety' && descriptor.kind !== 'product' && !isMincing) return undefined;
  return [`${descriptor.name} ${food.name}`, `${food.name} ${descriptor.name}`]
    .map(segmentText)
    .flatMap((segments) => (segments.length === 1 ? segments : []))
    .find(({ kind, name }) => kind === 'food' && getIngredient(name).componentNames.has(food.name))?.name;
}

/** Joins a name's only food with a detached descriptor: "tomatoes, canned", "smoked Scottish salmon". */
function mergeDetachedDescriptor(segments: readonly Segment[]): readonly Segment[] {
  const [food, ...otherFoods] = segments.filter((segment) => segment.kind === 'food');
  if (!food || otherFoods.length > 0 || segments.some((segment) => segment.kind === 'connector')) return segments;
  for (const descriptor of segments) {
    const name = findCombinedName(descriptor, food);
    if (name === undefined) continue;
    return segments
      .filter((segment) => segment !== descriptor)
      .map((segment) => (segment === food ? { ...food, name } : segment));
  }
  return segments;
}

/** Analyses the name of one pantry item or recipe ingredient. */
export const analyzeName = memoizeByKey((name): NameAnalysis => {
  const segments = mergeDetachedDescriptor(segmentText(name.replace(/\s+/g, ' ')));
  const foods = qualifyFoods(segments);
  return { segments, foods, isKnown: foods.length > 0 && segments.every((segment) => segment.kind !== 'unknown') };
});

/** Returns the last food of the first noun phrase: the croissant in "almond croissant with jam". */
export function findMainFood({ segments, foods }: NameAnalysis): QualifiedFood | null {
  const firstFoodIndex = foods[0]?.segment.startIndex ?? 0;
  const boundary = segments.find(
    (segment) => segment.startIndex > firstFoodIndex && (segment.startsClause || segment.kind === 'connector'),
  );
  return foods.filter((food) => !boundary || food.segment.startIndex < boundary.startIndex).at(-1) ?? null;
}

/** True if the name denotes its foods themselves, not a product of them ("beetroot powder") or an unknown item. */
export function isPlainFood({ segments, isKnown }: NameAnalysis): boolean {
  return isKnown && segments.every((segment) => segment.kind !== 'product');
}
