import { analyzeName } from '@domain/ingredients/analyze-name';
import type { Ingredient } from '@domain/ingredients/ingredient';
import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { suggestCorrections } from '@domain/ingredients/search-ingredients';
import { normalizeCaseAndSpacing, normalizePhrase } from '@domain/ingredients/tokenize-words';
import { GROUP_WORDS } from './data/group-words';

export type RestrictionKind = 'allergy' | 'dislike';

type TermResolution =
  { status: 'resolved'; terms: string[] } | { status: 'unresolved'; term: string; suggestions: string[] };

const MAX_SUGGESTION_COUNT = 3;
const LIST_SEPARATOR_PATTERN = /[,;/&+\n]|\b(?:and|or)\b/i;
const FILLER_WORD_PATTERN =
  /\b(?:allergic to|allergy|allergies|intolerance|intolerant|all|any|no|products?|foods?)\b|\bfree$/g;

function findGroupTerms(phrase: string): readonly string[] | undefined {
  return [phrase, phrase.replace(/s$/, '')]
    .map((form) => GROUP_WORDS.find((group) => group.phrases.includes(form))?.terms)
    .find(Boolean);
}

/** An allergy to a product that is named after its source ("peanut butter", "egg white") is an allergy to the source. */
function listAllergySourceNames(ingredient: Ingredient): string[] {
  const sourceNames = ingredient.name
    .split(' ')
    .flatMap((word) => resolveIngredient(word)?.name ?? [])
    .filter((name) => ingredient.componentNames.has(name) && !ingredient.lineage.includes(name));
  return sourceNames.length > 0 ? sourceNames : [ingredient.name];
}

/** Returns the allergen ids and entry names of the foods in `text`, ignoring every other word. */
export function listFoodTerms(text: string, kind: RestrictionKind): string[] {
  return analyzeName(text)
    .foods.flatMap(({ ingredient }) => (kind === 'allergy' ? listAllergySourceNames(ingredient) : ingredient.name))
    .flatMap((name) => findGroupTerms(name) ?? name);
}

function resolvePhrase(phrase: string, kind: RestrictionKind): readonly string[] | null {
  const groupTerms = findGroupTerms(phrase);
  if (groupTerms) return groupTerms;
  const { segments, foods, isKnown } = analyzeName(phrase);
  // An allergy to "cooked carrot" covers all carrot. A dislike of it does not, so it is left to literal matching.
  const isWholeFood =
    kind === 'allergy' || segments.every((segment) => segment.kind === 'food' || segment.kind === 'ignored');
  return isKnown && foods.length === 1 && isWholeFood ? listFoodTerms(phrase, kind) : null;
}

function resolveItem(text: string, kind: RestrictionKind): readonly string[] | null {
  const phrase = normalizePhrase(text);
  return resolvePhrase(phrase, kind) ?? resolvePhrase(normalizePhrase(phrase.replace(FILLER_WORD_PATTERN, '')), kind);
}

/** Splits a typed list into its items. A catalog phrase such as "half and half" is one item. */
export function splitRestrictionList(text: string): string[] {
  if (analyzeName(text).segments.length === 1) return [text];
  return text.split(LIST_SEPARATOR_PATTERN).filter((item) => normalizePhrase(item) !== '');
}

function listSuggestions(text: string): string[] {
  const similarNames = suggestCorrections(text, MAX_SUGGESTION_COUNT).map(({ label }) => label);
  const mentionedNames = analyzeName(text).foods.map(({ ingredient }) => ingredient.name);
  return [...new Set([...similarNames, ...mentionedNames])].slice(0, MAX_SUGGESTION_COUNT);
}

/** Converts a typed allergy or dislike, or a list of them, to the allergen ids and entry names that a profile stores. */
export function resolveRestrictionTerm(text: string, kind: RestrictionKind): TermResolution {
  const resolvedItems = splitRestrictionList(text).map((item) => resolveItem(item, kind));
  if (resolvedItems.length > 0 && resolvedItems.every((terms) => terms !== null)) {
    return { status: 'resolved', terms: [...new Set(resolvedItems.flat())] };
  }
  return {
    status: 'unresolved',
    term: normalizeCaseAndSpacing(text),
    suggestions: listSuggestions(text),
  };
}
