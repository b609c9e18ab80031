import { getIngredient } from './catalog';
import { isMeatOrSeafood, type Ingredient, type Trait } from './ingredient';
import type { Segment } from './segment-text';

/** A food in a text, with the effect of its qualifiers. */
export interface QualifiedFood {
  ingredient: Ingredient;
  segment: Segment;
  traits: readonly Trait[];
  clearedTraits: readonly Trait[];
}

const MEAT_SUBSTITUTE_ALLERGENS: readonly Trait[] = ['soy', 'gluten'];

function hasFood(segments: readonly Segment[]): boolean {
  return segments.some((segment) => segment.kind === 'food');
}

/** Splits `segments` at punctuation and connectors, and where a run of adjacent foods ends. */
function splitNounPhrases(segments: readonly Segment[]): Segment[][] {
  const nounPhrases: Segment[][] = [];
  segments.forEach((segment, index) => {
    const endsFoodRun = segments[index - 1]?.kind === 'food' && segment.kind !== 'food' && segment.kind !== 'product';
    if (segment.startsClause || segment.kind === 'connector' || endsFoodRun) nounPhrases.push([]);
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
  return nounPhrases.length === 1 ? [segments] : nounPhrases.filter(hasFood);
}

export function qualifyFood(segment: Segment, clearedTraits: readonly Trait[]): QualifiedFood {
  const ingredient = getIngredient(segment.name);
  const isMeatSubstitute = clearedTraits.includes('meat') && isMeatOrSeafood(ingredient);
  const traits = [...ingredient.traits, ...(isMeatSubstitute ? MEAT_SUBSTITUTE_ALLERGENS : [])];
  return { ingredient, segment, clearedTraits, traits: traits.filter((trait) => !clearedTraits.includes(trait)) };
}

/** Returns the foods among `segments`, in order. */
export function qualifyFoods(segments: readonly Segment[]): QualifiedFood[] {
  return listQualifierScopes(segments).flatMap((scope) => {
    const clearedTraits = [...new Set(scope.flatMap((segment) => segment.clears ?? []))];
    return scope.filter((segment) => segment.kind === 'food').map((segment) => qualifyFood(segment, clearedTraits));
  });
}
