import {
  CONNECTORS,
  DESCRIPTOR_SYNONYMS,
  IGNORED_DESCRIPTORS,
  PRODUCT_DESCRIPTORS,
  VARIETY_DESCRIPTORS,
} from './data/descriptor-words';
import { CATALOG_FAMILIES } from './data/families';
import { QUALIFIERS } from './data/qualifiers';
import type { Trait } from './ingredient';
import { memoizeValue } from './memoize';
import { normalizePhrase, type WordToken } from './tokenize-words';

/** The meaning of a phrase. data/descriptor-words.ts defines the kinds of descriptor. */
export interface Term {
  kind: 'food' | 'qualifier' | 'connector' | 'ignored' | 'variety' | 'product' | 'unknown';
  /** The canonical spelling. For a food, the name of its catalog entry. */
  name: string;
  /** The traits that a qualifier clears. */
  clears?: readonly Trait[];
}

/** Maps each normalised phrase to its term. A key that only begins longer phrases maps to null. */
type PhraseIndex = Map<string, Term | null>;

function addPhrase(index: PhraseIndex, phrase: string, term: Term): void {
  const key = normalizePhrase(phrase);
  index.set(key, term);
  for (let spaceIndex = key.indexOf(' '); spaceIndex !== -1; spaceIndex = key.indexOf(' ', spaceIndex + 1)) {
    const prefix = key.slice(0, spaceIndex);
    if (!index.has(prefix)) index.set(prefix, null);
  }
}

function addTerm(index: PhraseIndex, term: Term, synonyms: readonly string[] = []): void {
  addPhrase(index, term.name, term);
  for (const synonym of synonyms) addPhrase(index, synonym, term);
}

const getPhraseIndex = memoizeValue(() => {
  const index: PhraseIndex = new Map();
  for (const name of CONNECTORS) addTerm(index, { kind: 'connector', name });
  for (const name of IGNORED_DESCRIPTORS) addTerm(index, { kind: 'ignored', name });
  for (const name of VARIETY_DESCRIPTORS) addTerm(index, { kind: 'variety', name }, DESCRIPTOR_SYNONYMS.get(name));
  for (const name of PRODUCT_DESCRIPTORS) addTerm(index, { kind: 'product', name }, DESCRIPTOR_SYNONYMS.get(name));
  for (const { name, synonyms, clears } of QUALIFIERS) addTerm(index, { kind: 'qualifier', name, clears }, synonyms);
  // Foods are added last, so that a descriptor with the same spelling can never replace one.
  for (const family of CATALOG_FAMILIES) {
    for (const { name, synonyms } of family.entries) addTerm(index, { kind: 'food', name }, synonyms);
  }
  return index;
});

interface PhraseMatch {
  term: Term;
  tokenCount: number;
}

/** Returns the longest indexed phrase that begins at `tokens[firstIndex]`. An exact form precedes a singular form. */
export function findLongestPhrase(tokens: readonly WordToken[], firstIndex: number): PhraseMatch | null {
  const index = getPhraseIndex();
  let longestMatch: PhraseMatch | null = null;
  let clears: readonly Trait[] = [];
  let prefixes = [''];
  for (let tokenCount = 1; prefixes.length > 0; tokenCount += 1) {
    const token = tokens[firstIndex + tokenCount - 1];
    if (!token || (tokenCount > 1 && token.startsClause)) break;
    const keys = prefixes.flatMap((prefix) => token.forms.map((form) => prefix + form)).filter((key) => index.has(key));
    const term = keys.map((key) => index.get(key)).find(Boolean);
    // A phrase keeps the qualifier that it begins with, which then also applies to the patty in "vegan burger patty".
    clears = term?.clears ?? clears;
    if (term) longestMatch = { term: { ...term, clears }, tokenCount };
    prefixes = keys.map((key) => `${key} `);
  }
  return longestMatch;
}
