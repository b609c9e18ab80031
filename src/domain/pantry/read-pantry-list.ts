import { resolveIngredient } from '@domain/ingredients/resolve-ingredient';
import { normalizeText } from '@domain/parsing/normalize-text';
import type { ParsedItem } from '@domain/parsing/parse-ingredient-list';
import type { PantryEntry } from './pantry-draft';
import type { PantryLocation } from './pantry-item';
import { readItemList, type ListError } from './read-item-list';

const LOCATION_WORD = '(fridge|refrigerator|freezer|pantry|cupboard)s?';
/** "Freezer:", "## Freezer" or "in the freezer I have". It applies until the next one. */
const LOCATION_HEADING_PATTERN = new RegExp(
  String.raw`(?:^|[.;,])\W{0,9}(?:in (?:the|my|our) )?${LOCATION_WORD}(?:\W{0,3}(?::|$)| (?:i|we|there)\b)`,
  'gim',
);
/** "chicken in the freezer". It applies to that item only. */
const LOCATION_SUFFIX_PATTERN = new RegExp(
  String.raw`^[^,;.\n]*?\bin (?:the|my|our) ${LOCATION_WORD}\b(?! (?:i|we|there)\b)`,
  'i',
);

/** Ends the scope of a negation. */
const CLAUSE_BOUNDARY_PATTERN = /[,;.\n]|\bbut\b|\b(?:i|we)(?: do| still)?(?:['’]ve| have| got)\b/i;
const NEGATION_PATTERN = /\b(?:out of|need|no more|(?:don['’]?t|do not) have|haven['’]?t)\b|\bno $/i;
/** "No flour" is absent; "no added sugar squash" and "no 5 spaghetti" are products. */
const NEGATED_NAME_PATTERN = /^no (?!added |(?:sugar|salt|fat) \w|\d)/i;

interface PantryList {
  entries: PantryEntry[];
  /** The foods that the text says the user does not have. */
  absentNames: string[];
  error: ListError | null;
}

/** Returns the location that the text around an item states, if any. */
function findStatedLocation(textBefore: string, textAfter: string): PantryLocation | undefined {
  const match = LOCATION_SUFFIX_PATTERN.exec(textAfter) ?? [...textBefore.matchAll(LOCATION_HEADING_PATTERN)].at(-1);
  const word = match?.[1]?.toLowerCase();
  if (word === undefined || word === 'freezer') return word;
  return word === 'fridge' || word === 'refrigerator' ? 'fridge' : 'pantry';
}

function isAbsent(item: ParsedItem, textBefore: string): boolean {
  const clause = textBefore.split(CLAUSE_BOUNDARY_PATTERN).at(-1) ?? '';
  return NEGATION_PATTERN.test(clause) || NEGATED_NAME_PATTERN.test(item.displayName);
}

/** Names "2 cans tomatoes" as the catalog's tinned product, which a salad cannot use in place of fresh ones. */
function nameTinnedProduct(item: ParsedItem): ParsedItem {
  const name = `tinned ${item.name}`;
  const isTinnedProduct = item.unit === 'can' && resolveIngredient(name)?.name === name;
  return isTinnedProduct ? { ...item, name, displayName: `tinned ${item.displayName}` } : item;
}

/** Returns where each item's name starts in `text`. A name that the parser rewrote gets the previous item's end. */
function findStartIndexes(text: string, items: readonly ParsedItem[]): number[] {
  let searchIndex = 0;
  return items.map(({ displayName }) => {
    const startIndex = text.indexOf(displayName, searchIndex);
    if (startIndex === -1) return searchIndex;
    searchIndex = startIndex + displayName.length;
    return startIndex;
  });
}

/** Reads a list of what the user has, with the locations and the negations that its wording states. */
export function readPantryList(input: string): PantryList {
  const { items, error } = readItemList(input);
  const list: PantryList = { entries: [], absentNames: [], error };
  if (error !== null) return list;

  const text = normalizeText(input);
  const startIndexes = findStartIndexes(text, items);
  for (const [index, item] of items.entries()) {
    const textBefore = text.slice(0, startIndexes[index]);
    const textAfter = text.slice(startIndexes[index], startIndexes[index + 1]);
    if (!isAbsent(item, textBefore)) {
      list.entries.push({ ...nameTinnedProduct(item), location: findStatedLocation(textBefore, textAfter) });
    } else {
      list.absentNames.push(item.displayName.replace(NEGATED_NAME_PATTERN, ''));
    }
  }
  return list;
}
