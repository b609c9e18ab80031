import { MAX_NAME_LENGTH } from '@domain/limits';
import { getIngredient } from '../catalog';
import {
  CONNECTORS,
  DESCRIPTOR_SYNONYMS,
  IGNORED_DESCRIPTORS,
  PRODUCT_DESCRIPTORS,
  VARIETY_DESCRIPTORS,
} from '../data/descriptor-words';
import { EVERYDAY_FOOD_NAMES } from '../data/everyday-foods';
import { CATALOG_FAMILIES } from '../data/families';
import { COMMON_PRODUCE_SEASONS, OTHER_PRODUCE_SEASONS } from '../data/season-months';
import type { CatalogEntry } from '../ingredient';
import { getCanonicalName, resolveIngredient } from '../resolve-ingredient';
import { normalizePhrase } from '../tokenize-words';

const entries = CATALOG_FAMILIES.flatMap((family) => family.entries);
const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
const descriptors = [
  ...CONNECTORS,
  ...IGNORED_DESCRIPTORS,
  ...VARIETY_DESCRIPTORS,
  ...PRODUCT_DESCRIPTORS,
  ...[...DESCRIPTOR_SYNONYMS.values()].flat(),
];

const listPhrases = (entry: CatalogEntry) => [entry.name, ...(entry.synonyms ?? [])];
const listSourceNames = (entry?: CatalogEntry) =>
  [entry?.parent ?? [], entry?.contains ?? [], entry?.containsTraces ?? []].flat();

function hasCycle(name: string, path: string[] = []): boolean {
  return (
    path.includes(name) ||
    listSourceNames(entriesByName.get(name)).some((sourceName) => hasCycle(sourceName, [...path, name]))
  );
}

describe('catalog data', () => {
  it('has at least 3,000 entries', () => {
    expect(entries.length).toBeGreaterThanOrEqual(3000);
  });

  it('defines each name, synonym and descriptor once', () => {
    const keys = [...entries.flatMap(listPhrases), ...descriptors].map(normalizePhrase).sort();

    expect(keys.filter((key, index) => key === keys[index - 1])).toEqual([]);
  });

  it('has only lower-case names and synonyms', () => {
    expect(entries.flatMap(listPhrases).filter((phrase) => phrase !== phrase.toLowerCase())).toEqual([]);
  });

  it('has no name or synonym longer than MAX_NAME_LENGTH', () => {
    expect(entries.flatMap(listPhrases).filter((phrase) => phrase.length > MAX_NAME_LENGTH)).toEqual([]);
  });

  it('references only names of entries', () => {
    const references = [
      ...entries.flatMap((entry) => [...listSourceNames(entry), ...(entry.provides ?? [])]),
      ...[...COMMON_PRODUCE_SEASONS, ...OTHER_PRODUCE_SEASONS].map(([name]) => name),
      ...EVERYDAY_FOOD_NAMES,
    ];

    expect(references.filter((name) => !entriesByName.has(name))).toEqual([]);
  });

  it('has no cycle of parents and sub-ingredients', () => {
    expect(entries.filter((entry) => hasCycle(entry.name))).toEqual([]);
  });

  it('converts every name and synonym to the name of its entry', () => {
    expect(
      entries.flatMap((entry) => listPhrases(entry).filter((phrase) => getCanonicalName(phrase) !== entry.name)),
    ).toEqual([]);
  });

  it('has no descriptor that resolves to a food', () => {
    expect(descriptors.filter((descriptor) => resolveIngredient(descriptor) !== null)).toEqual([]);
  });

  it('gives every entry one emoji of Unicode 14 or older', () => {
    const newerEmojiPattern =
      /[\u{1FA75}-\u{1FA77}\u{1FA7B}-\u{1FA7F}\u{1FA87}-\u{1FA8F}\u{1FAA9}-\u{1FAAF}\u{1FAB7}-\u{1FABF}\u{1FAC3}-\u{1FACF}\u{1FADA}-\u{1FAFF}]/u;
    const emojis = [...new Set(entries.map((entry) => getIngredient(entry.name).emoji))];

    expect(
      emojis.filter((emoji) => !/^\p{Extended_Pictographic}\uFE0F?$/u.test(emoji) || newerEmojiPattern.test(emoji)),
    ).toEqual([]);
  });

  it.each([
    ['dairy', 'milk'],
    ['cheese', 'milk'],
    ['egg', 'egg'],
    ['fish', 'fish'],
    ['poultry', 'meat'],
  ] as const)('gives every entry of category %s the trait %s', (category, trait) => {
    const ingredients = entries.map((entry) => getIngredient(entry.name));

    expect(
      ingredients.filter((ingredient) => ingredient.category === category && !ingredient.traits.has(trait)),
    ).toEqual([]);
  });
});

describe('getIngredient', () => {
  it('inherits the emoji, location and lineage of the parent', () => {
    expect(getIngredient('red onion')).toMatchObject({
      emoji: '🧅',
      defaultLocation: 'pantry',
      lineage: ['red onion', 'onion', 'vegetable'],
    });
  });

  it('inherits the traits of indirect sub-ingredients', () => {
    expect(getIngredient('pesto').traits).toEqual(new Set(['tree_nut', 'milk', 'animal_rennet']));
  });

  it('inherits the allergens but not the starch of a trace', () => {
    expect(getIngredient('malt vinegar').traits).toEqual(new Set(['gluten']));
  });

  it('throws for a name that has no entry', () => {
    expect(() => getIngredient('constructor')).toThrow(RangeError);
  });
});
