import { MAX_NAME_LENGTH } from '@domain/limits';
import { analyzeName, findMainFood, type NameAnalysis } from './analyze-name';
import type { Ingredient } from './ingredient';
import { memoizeByKey } from './memoize';
import type { Segment } from './segment-text';
import { joinWords, normalizeCaseAndSpacing } from './tokenize-words';

/** Returns the main food in `name`, even if other words are unknown. */
export function resolveIngredient(name: string): Ingredient | null {
  return findMainFood(analyzeName(name))?.ingredient ?? null;
}

/** False if `name` has no food, or has a word that is neither part of a catalog phrase nor a descriptor. */
export function isKnownIngredient(name: string): boolean {
  return analyzeName(name).isKnown;
}

export function isNonFood(name: string): boolean {
  return analyzeName(name).foods.some((food) => food.ingredient.category === 'non_food');
}

/** Joins the names of `segments`, omitting each connector that is not between two other terms. */
export function joinSegments(segments: readonly Segment[]): string {
  const names: string[] = [];
  segments.forEach(({ kind, name }, index) => {
    const precedesTerm = (segments[index + 1]?.kind ?? 'connector') !== 'connector';
    if (kind !== 'connector' || (names.length > 0 && precedesTerm)) names.push(name);
  });
  return names.join(' ');
}

/** Foods other than the main one keep their spelling: "caramelised onions" must not become "sugar onion". */
function formatName(analysis: NameAnalysis): string {
  const mainSegment = findMainFood(analysis)?.segment;
  return joinSegments(
    analysis.segments
      .filter((segment) => segment.kind !== 'ignored')
      .map((segment) =>
        segment.kind === 'food' && segment !== mainSegment ? { ...segment, name: joinWords(segment.tokens) } : segment,
      ),
  );
}

function hasOverlappingFoods({ segments }: NameAnalysis): boolean {
  return segments.some((segment, index) => segment.startIndex < (segments[index - 1]?.endIndex ?? 0));
}

function serializeMeaning(analysis: NameAnalysis): string {
  return JSON.stringify([
    analysis.isKnown,
    formatName(analysis),
    analysis.foods.map((food) => [food.ingredient.name, food.traits]),
  ]);
}

/**
 * Returns the pantry's merge key: "2 large Zucchinis" becomes "courgette". A name is only lower-cased if it is unknown,
 * or if rewriting would change its meaning: "butter, beans" must not become "butter bean".
 */
export const getCanonicalName = memoizeByKey((name): string => {
  const analysis = analyzeName(name);
  const rewrittenName = formatName(analysis);
  const isRewritable =
    analysis.isKnown &&
    !hasOverlappingFoods(analysis) &&
    rewrittenName.length <= MAX_NAME_LENGTH &&
    serializeMeaning(analyzeName(rewrittenName)) === serializeMeaning(analysis);
  return isRewritable ? rewrittenName : normalizeCaseAndSpacing(name);
});
