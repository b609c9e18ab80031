import { memoizeByKey } from '@domain/ingredients/memoize';
import { qualifyFoods, type QualifiedFood } from '@domain/ingredients/qualify-foods';
import { findSingleWord, segmentText, type Segment } from '@domain/ingredients/segment-text';
import { joinWords } from '@domain/ingredients/tokenize-words';
import { NON_INGREDIENT_WORDS, NOUN_MARKERS, OCCASIONAL_VERBS, USUAL_VERBS } from './data/recipe-words';

const MAX_NOUN_MARKER_DISTANCE = 3;

/** True if a noun marker precedes `segments[index]` with only adjectives between them: "on hot toast". */
function followsNounMarker(segments: readonly Segment[], index: number): boolean {
  for (let offset = 1; offset <= MAX_NOUN_MARKER_DISTANCE; offset += 1) {
    const segment = segments[index - offset];
    if (!segment || segments[index - offset + 1]?.startsClause) return false;
    if (NOUN_MARKERS.has(segment.name)) return true;
    if (segment.kind === 'connector' || segment.kind === 'food' || segment.name === 'to') return false;
  }
  return false;
}

function isVerb(segment: Segment, index: number, segments: readonly Segment[]): boolean {
  const word = joinWords(segment.tokens);
  if (USUAL_VERBS.has(word)) return !followsNounMarker(segments, index);
  const nextSegment = segments[index + 1];
  if (!OCCASIONAL_VERBS.has(word) || !nextSegment || nextSegment.startsClause) return false;
  return index === 0 || nextSegment.name === 'the' || (segment.startsClause && nextSegment.name === 'together');
}

function isIngredientMention({ ingredient, segment }: QualifiedFood): boolean {
  const isNonIngredient =
    NON_INGREDIENT_WORDS.has(joinWords(segment.tokens)) || findSingleWord(segment, NON_INGREDIENT_WORDS) !== undefined;
  return !isNonIngredient && !ingredient.lineage.includes('kitchen supply');
}

/** Returns the foods that a title, or another text without verbs, mentions. */
export const listTitleFoods = memoizeByKey((title): readonly QualifiedFood[] =>
  qualifyFoods(segmentText(title)).filter(isIngredientMention),
);

export const listStepFoods = memoizeByKey((step): readonly QualifiedFood[] => {
  const segments = segmentText(step);
  const verbSegments = new Set(segments.filter(isVerb));
  return qualifyFoods(segments).filter((food) => isIngredientMention(food) && !verbSegments.has(food.segment));
});

export function listLastWordForms({ segment }: QualifiedFood): readonly string[] {
  return segment.tokens.at(-1)?.forms ?? [];
}

export function endsWithWord(food: QualifiedFood, words: readonly string[]): boolean {
  return listLastWordForms(food).some((form) => words.includes(form));
}
