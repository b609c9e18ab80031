import { distance } from 'fastest-levenshtein';
import { MAX_NAME_LENGTH } from '@domain/limits';
import { getIngredient } from './catalog';
import { EVERYDAY_FOOD_NAMES } from './data/everyday-foods';
import { CATALOG_FAMILIES } from './data/families';
import type { Ingredient } from './ingredient';
import { memoizeValue } from './memoize';
import { normalizePhrase, tokenizeWords } from './tokenize-words';

interface SearchResult {
  /** The name or synonym that matched. */
  label: string;
  ingredient: Ingredient;
}

interface SearchRow {
  key: string;
  label: string;
  entryName: string;
}

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;

const getSearchRows = memoizeValue((): SearchRow[] =>
  CATALOG_FAMILIES.filter((family) => family.category !== 'non_food')
    .flatMap((family) => family.entries)
    .flatMap(({ name, synonyms = [] }) =>
      [name, ...synonyms].map((label) => ({ key: normalizePhrase(label), label, entryName: name })),
    ),
);

/** Orders everyday foods first, then canonical names before synonyms, then shorter labels. */
function compareRows(first: SearchRow, second: SearchRow): number {
  return (
    Number(EVERYDAY_FOOD_NAMES.has(second.label)) - Number(EVERYDAY_FOOD_NAMES.has(first.label)) ||
    Number(second.label === second.entryName) - Number(first.label === first.entryName) ||
    first.key.length - second.key.length
  );
}

/** Returns the rows equal to `queryKey` or its singular, then those that it begins, then those with a word that it begins. */
function findPrefixRows(queryKey: string): SearchRow[] {
  const lastToken = tokenizeWords(queryKey).at(-1);
  const exactKeys = lastToken?.forms.map((form) => queryKey.slice(0, lastToken.startIndex) + form) ?? [];
  const rows = getSearchRows().filter(({ key }) => key.includes(queryKey) || exactKeys.includes(key));
  return [
    ...exactKeys.flatMap((exactKey) => rows.filter(({ key }) => key === exactKey)),
    ...rows.filter(({ key }) => key.startsWith(queryKey)).sort(compareRows),
    ...rows.filter(({ key }) => key.includes(` ${queryKey}`)).sort(compareRows),
  ];
}

function findMisspelledRows(queryKey: string): SearchRow[] {
  if (queryKey.length < MIN_LENGTH_FOR_ONE_EDIT) return [];
  const maxEditCount = queryKey.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  return getSearchRows()
    .filter(({ key }) => Math.abs(key.length - queryKey.length) <= maxEditCount)
    .map((row) => ({ row, editCount: distance(row.key, queryKey) }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .sort((first, second) => first.editCount - second.editCount || compareRows(first.row, second.row))
    .map(({ row }) => row);
}

function collectResults(
  query: string,
  maxCount: number,
  rowFinders: ((queryKey: string) => SearchRow[])[],
): SearchResult[] {
  const queryKey = normalizePhrase(query);
  if (queryKey === '' || queryKey.length > MAX_NAME_LENGTH) return [];
  const labelsByName = new Map<string, string>();
  for (const findRows of rowFinders) {
    if (labelsByName.size >= maxCount) break;
    for (const { entryName, label } of findRows(queryKey)) {
      if (!labelsByName.has(entryName)) labelsByName.set(entryName, label);
    }
  }
  return [...labelsByName].slice(0, maxCount).map(([name, label]) => ({ label, ingredient: getIngredient(name) }));
}

/** Returns at most `maxCount` distinct foods for a name that is being typed: prefix matches, then near misspellings. */
export function searchIngredients(query: string, maxCount: number): SearchResult[] {
  return collectResults(query, maxCount, [findPrefixRows, findMisspelledRows]);
}

/** Returns at most `maxCount` distinct foods for a complete name that is unknown: near misspellings first. */
export function suggestCorrections(name: string, maxCount: number): SearchResult[] {
  return collectResults(name, maxCount, [findMisspelledRows, findPrefixRows]);
}
