import { getIngredient } from '@domain/ingredients/catalog';
import { isCarbohydrateFlag, type Trait } from '@domain/ingredients/ingredient';
import { memoizeByKey } from '@domain/ingredients/memoize';
import type { QualifiedFood } from '@domain/ingredients/qualify-foods';
import { getCanonicalName } from '@domain/ingredients/resolve-ingredient';
import { isStaple } from '@domain/ingredients/staples';
import { tokenizeWords, type WordToken } from '@domain/ingredients/tokenize-words';
import { isAllergen } from '@domain/profile/profile';
import {
  listFoodTerms,
  resolveRestrictionTerm,
  splitRestrictionList,
  type RestrictionKind,
} from './resolve-restriction-term';

interface RestrictionPattern {
  /** Allergen ids and entry names. */
  terms: string[];
  /** The parts of the restriction that the catalog does not resolve. */
  literalPhrases: WordToken[][];
}

function createPattern(restriction: string, kind: RestrictionKind): RestrictionPattern {
  const pattern: RestrictionPattern = { terms: [], literalPhrases: [] };
  for (const item of splitRestrictionList(restriction)) {
    const resolution = resolveRestrictionTerm(item, kind);
    if (resolution.status === 'resolved') {
      pattern.terms.push(...resolution.terms);
    } else {
      pattern.literalPhrases.push(tokenizeWords(item), tokenizeWords(getCanonicalName(item)));
      if (kind === 'allergy') pattern.terms.push(...listFoodTerms(item, kind));
    }
  }
  return pattern;
}

const PATTERN_GETTERS = {
  allergy: memoizeByKey((restriction) => createPattern(restriction, 'allergy')),
  dislike: memoizeByKey((restriction) => createPattern(restriction, 'dislike')),
};

function matchesTerm(
  { ingredient, traits, clearedTraits }: QualifiedFood,
  term: string,
  kind: RestrictionKind,
): boolean {
  if (isAllergen(term)) return traits.includes(term);
  if (ingredient.lineage.includes(term)) return true;
  const restrictedFood = getIngredient(term);
  // "White fish" can be the cod that the user is allergic to.
  if (kind === 'allergy' && restrictedFood.lineage.includes(ingredient.name)) return true;
  // A dislike of olives does not extend to olive oil.
  if (kind === 'dislike' && isStaple(ingredient.name)) return false;
  return ingredient.componentNames.has(term) && !clearedTraits.some((trait) => isSourceOf(term, trait));
}

/** True if removing `trait` from a food removes its sub-ingredient `name`: gluten-free pasta has no wheat. */
function isSourceOf(name: string, trait: Trait): boolean {
  // Sugar-free and low-carbohydrate products can still contain sweet or starchy foods.
  return !isCarbohydrateFlag(trait) && getIngredient(name).traits.has(trait);
}

const getTokens = memoizeByKey(tokenizeWords);

function includesPhrase(tokens: readonly WordToken[], phrase: readonly WordToken[]): boolean {
  return tokens.some((_, firstIndex) =>
    phrase.every(({ forms }, offset) => tokens[firstIndex + offset]?.forms.some((form) => forms.includes(form))),
  );
}

/** The foods that a restriction is checked against, and the texts in which an unresolved one is searched for. */
export interface MatchTarget {
  foods: readonly QualifiedFood[];
  texts: readonly string[];
}

export function matchesRestriction({ foods, texts }: MatchTarget, restriction: string, kind: RestrictionKind): boolean {
  const { terms, literalPhrases } = PATTERN_GETTERS[kind](restriction);
  return (
    terms.some((term) => foods.some((food) => matchesTerm(food, term, kind))) ||
    literalPhrases.some((phrase) => texts.some((text) => includesPhrase(getTokens(text), phrase)))
  );
}
