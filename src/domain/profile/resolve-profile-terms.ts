import { resolveRestrictionTerm, splitRestrictionList } from '@domain/exclusions/resolve-restriction-term';
import { getCanonicalName, isKnownIngredient } from '@domain/ingredients/resolve-ingredient';
import type { TermKind } from './profile-record';

export interface UnresolvedTerm {
  term: string;
  suggestions: string[];
}

/** Resolves each item of a typed list, so that one unknown item does not affect the others. */
export function resolveProfileTerms(
  text: string,
  kind: TermKind,
): { terms: string[]; unresolvedTerms: UnresolvedTerm[] } {
  const terms: string[] = [];
  const unresolvedTerms: UnresolvedTerm[] = [];

  for (const item of splitRestrictionList(text)) {
    // A preferred item is a food, never an allergen id.
    if (kind === 'preferred' && isKnownIngredient(item)) {
      terms.push(getCanonicalName(item));
      continue;
    }
    const resolution = resolveRestrictionTerm(item, kind === 'allergy' ? 'allergy' : 'dislike');
    if (resolution.status === 'resolved') terms.push(...resolution.terms);
    else unresolvedTerms.push(resolution);
  }
  return { terms: [...new Set(terms)], unresolvedTerms };
}
