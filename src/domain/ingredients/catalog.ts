import { CATALOG_FAMILIES } from './data/families';
import { isCarbohydrateFlag, type CatalogEntry, type CatalogFamily, type Ingredient } from './ingredient';
import { memoizeValue } from './memoize';

interface CatalogRecord {
  entry: CatalogEntry;
  family: CatalogFamily;
  /** Built on first use, so that start-up does not resolve the inheritance of every entry. */
  ingredient?: Ingredient;
}

const getRecordsByName = memoizeValue(() => {
  const recordsByName = new Map<string, CatalogRecord>();
  for (const family of CATALOG_FAMILIES) {
    for (const entry of family.entries) recordsByName.set(entry.name, { entry, family });
  }
  return recordsByName;
});

function buildIngredient({ entry, family }: CatalogRecord): Ingredient {
  const parent = entry.parent === undefined ? null : getIngredient(entry.parent);
  const sources = [...(parent ? [parent] : []), ...(entry.contains ?? []).map(getIngredient)];
  const traceSources = (entry.containsTraces ?? []).map(getIngredient);
  return {
    name: entry.name,
    category: family.category,
    emoji: entry.emoji ?? parent?.emoji ?? family.emoji,
    defaultLocation: entry.location ?? parent?.defaultLocation ?? family.location,
    isCountable: entry.isCountable ?? parent?.isCountable ?? family.isCountable,
    lineage: [entry.name, ...(parent?.lineage ?? [])],
    componentNames: new Set([
      entry.name,
      ...[...sources, ...traceSources].flatMap((source) => [...source.componentNames]),
    ]),
    providedNames: [...(entry.provides ?? []), ...(parent?.providedNames ?? [])],
    traits: new Set([
      ...(entry.allergens ?? []),
      ...(entry.flags ?? []),
      ...sources.flatMap((source) => [...source.traits]),
      ...traceSources.flatMap((source) => [...source.traits].filter((trait) => !isCarbohydrateFlag(trait))),
    ]),
  };
}

/** Returns the entry whose canonical name is exactly `name`. For text from a user or a model, use resolveIngredient. */
export function getIngredient(name: string): Ingredient {
  const record = getRecordsByName().get(name);
  if (!record) throw new RangeError(`name must be the name of a catalog entry, received "${name}"`);
  record.ingredient ??= buildIngredient(record);
  return record.ingredient;
}
