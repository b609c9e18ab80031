import { getIngredient } from './catalog';
import { memoizeByKey } from './memoize';
import { qualifyFoods, type QualifiedFood } from './qualify-foods';
import { segmentText, type Segment } from './segment-text';

export interface NameAnalysis {
  segments: readonly Segment[];
  foods: readonly QualifiedFood[];
  /** True if `foods` is not empty and accounts for everything that the name can denote. */
  isKnown: boolean;
}

const DRIED_FOOD_NAMES = ['pasta', 'noodle', 'rice noodle', 'lentil', 'spice', 'seed', 'bay leaf'];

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

/** "Dried" makes a different product of a mango, but not of spaghetti. */
function classifyDriedDescriptor(segments: readonly Segment[]): readonly Segment[] {
  const isUsuallyDried = segments.every(
    ({ kind, name }) =>
      kind !== 'food' || DRIED_FOOD_NAMES.some((driedName) => getIngredient(name).lineage.includes(driedName)),
  );
  return segments.map((segment) =>
    isUsuallyDried && segment.name === 'dried' ? { ...segment, kind: 'variety' } : segment,
  );
}

/** True for "whole or almond milk" and "cow's or oat milk": the shared last word is a food with further traits. */
function hasImpliedAlternative(segments: readonly Segment[], foods: readonly QualifiedFood[]): boolean {
  const traits = new Set(foods.flatMap((food) => food.traits));
  return segments.some((segment, index) => {
    const isModifier = segment.kind !== 'food' || getIngredient(segment.name).category === 'meat';
    if (!isModifier || segments[index + 1]?.name !== 'or') return false;
    const alternative = segments.slice(index + 2, index + 4).find(({ kind }) => kind !== 'qualifier');
    const [impliedFood] = qualifyFoods(segmentText(alternative?.tokens.at(-1)?.word ?? ''));
    return impliedFood?.traits.some((trait) => !traits.has(trait)) ?? false;
  });
}

/** Analyses the name of one pantry item or recipe ingredient. */
export const analyzeName = memoizeByKey((name): NameAnalysis => {
  const segments = classifyDriedDescriptor(mergeDetachedDescriptor(segmentText(name.replace(/\s+/g, ' '))));
  const foods = qualifyFoods(segments);
  const hasUnknownWord = segments.some((segment) => segment.kind === 'unknown');
  return { segments, foods, isKnown: foods.length > 0 && !hasUnknownWord && !hasImpliedAlternative(segments, foods) };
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
