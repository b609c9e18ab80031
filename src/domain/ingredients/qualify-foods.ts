import { getIngredient } from './catalog';
import { isDairy, isMeatOrSeafood, type Ingredient, type Trait } from './ingredient';
import type { Segment } from './segment-text';

/** A food in a text, with the effect of its qualifiers. */
export interface QualifiedFood {
  ingredient: Ingredient;
  segment: Segment;
  traits: readonly Trait[];
  /** The traits of `ingredient` that a qualifier removed. */
  clearedTraits: readonly Trait[];
}

/** Foods, with their varieties, that have no free-from version: a "nut-free almond cake" still names almonds. */
const UNQUALIFIABLE_NAMES = new Set([
  'tree nut',
  'peanut',
  'sesame seed',
  'barley',
  'rye',
  'spelt',
  'seitan',
  'whey',
  'casein',
]);
const NOUN_PHRASE_STARTERS = new Set(['a', 'an', 'the', 'some', 'then', 'to']);

function hasFood(segments: readonly Segment[]): boolean {
  return segments.some((segment) => segment.kind === 'food');
}

function startsNounPhrase(segment: Segment, previousSegment?: Segment, nextSegment?: Segment): boolean {
  if (!previousSegment || segment.startsClause || NOUN_PHRASE_STARTERS.has(segment.name)) return true;
  if (previousSegment.kind === 'qualifier' && segment.name === 'and') return nextSegment?.kind !== 'qualifier';
  const endsFoodRun = previousSegment.kind === 'food' && segment.kind !== 'food' && segment.kind !== 'product';
  return endsFoodRun || segment.kind === 'connector' || segment.kind === 'unknown';
}

function splitNounPhrases(segments: readonly Segment[]): Segment[][] {
  const nounPhrases: Segment[][] = [];
  segments.forEach((segment, index) => {
    if (startsNounPhrase(segment, segments[index - 1], segments[index + 1])) nounPhrases.push([]);
    nounPhrases.at(-1)?.push(segment);
  });
  return nounPhrases;
}

function isQualifierOnly(segments: readonly Segment[]): boolean {
  return segments.every(({ kind, name }) => kind === 'qualifier' || name === 'and' || name === 'with');
}

/**
 * Returns the groups of segments within which a qualifier applies. Qualifiers outside a noun phrase, as in
 * "pesto (no nuts)", apply only if the text holds nothing else: "milk, or dairy-free" still names milk.
 */
function listQualifierScopes(segments: readonly Segment[]): (readonly Segment[])[] {
  const nounPhrases = splitNounPhrases(segments).filter((nounPhrase) => !isQualifierOnly(nounPhrase));
  const firstKind = nounPhrases[0]?.[0]?.kind;
  const isSingleName = nounPhrases.length === 1 && firstKind !== 'connector' && firstKind !== 'unknown';
  return isSingleName ? [segments] : nounPhrases.filter(hasFood);
}

/** Returns the allergens of the usual plant version of `ingredient`: vegan pepperoni is made of soy and wheat. */
function listSubstituteAllergens(ingredient: Ingredient, traitsToClear: readonly Trait[]): Trait[] {
  if (isMeatOrSeafood(ingredient) && traitsToClear.includes('meat')) return ['soy', 'gluten'];
  return isDairy(ingredient) && traitsToClear.includes('milk') ? ['soy', 'tree_nut'] : [];
}

export function qualifyFood(segment: Segment, traitsToClear: readonly Trait[]): QualifiedFood {
  const ingredient = getIngredient(segment.name);
  const isQualifiable = !ingredient.lineage.some((name) => UNQUALIFIABLE_NAMES.has(name));
  const isCleared = (trait: Trait): boolean => isQualifiable && traitsToClear.includes(trait);
  const substituteAllergens = listSubstituteAllergens(ingredient, traitsToClear);
  return {
    ingredient,
    segment,
    traits: [...ingredient.traits, ...substituteAllergens].filter((trait) => !isCleared(trait)),
    clearedTraits: [...ingredient.traits].filter(isCleared),
  };
}

/** Returns the foods among `segments`, in order. */
export function qualifyFoods(segments: readonly Segment[]): QualifiedFood[] {
  return listQualifierScopes(segments).flatMap((scope) => {
    const traitsToClear = [...new Set(scope.flatMap((segment) => segment.clears ?? []))];
    return scope.filter((segment) => segment.kind === 'food').map((segment) => qualifyFood(segment, traitsToClear));
  });
}
