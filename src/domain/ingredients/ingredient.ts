import type { Allergen } from '@domain/profile/profile';

// prettier-ignore
export type IngredientCategory =
  | 'vegetable' | 'fruit' | 'mushroom' | 'herb' | 'spice' | 'dairy' | 'cheese' | 'egg' | 'meat' | 'poultry' | 'fish'
  | 'shellfish' | 'grain' | 'pasta' | 'bakery' | 'pulse' | 'nut' | 'seed' | 'oil' | 'condiment' | 'baking' | 'sweet'
  | 'drink' | 'plant_substitute' | 'prepared' | 'non_food';

type StorageLocation = 'fridge' | 'pantry' | 'freezer';

type DietFlag =
  /** The flesh of a land animal or bird, or a product of its slaughter. */
  | 'meat'
  | 'pork'
  | 'blood'
  | 'insect'
  | 'animal_rennet'
  /** From an animal, and covered by no other flag or allergen: honey, shellac. */
  | 'animal_product'
  /** From an unnamed species that can be a pig: gelatine, sausage casing. */
  | 'unspecified_animal'
  | 'non_kosher_species'
  | 'alcohol'
  | 'starch'
  | 'sugar';

/** A property that an allergy or a diet can exclude. */
export type Trait = Allergen | DietFlag;

/** One line of a data file. Other entries are referenced by `name`. */
export interface CatalogEntry {
  /** Lower case, singular, British. */
  name: string;
  synonyms?: readonly string[];
  /** The food that this is a variety of. This entry satisfies its parent and inherits its properties. */
  parent?: string;
  /** The sub-ingredients of the usual recipe. Only their allergens and flags are inherited. */
  contains?: readonly string[];
  /** Sub-ingredients in amounts too small to pass on `starch` or `sugar`: the wheat in soy sauce. */
  containsTraces?: readonly string[];
  allergens?: readonly Allergen[];
  flags?: readonly DietFlag[];
  /** Entries other than its ancestors that this food satisfies: a lemon provides lemon juice. */
  provides?: readonly string[];
  emoji?: string;
  location?: StorageLocation;
  /** True if a list names the food in the plural: peas, but spinach. */
  isCountable?: boolean;
}

/** One data file. `emoji`, `location` and `isCountable` apply to entries that neither state nor inherit their own. */
export interface CatalogFamily {
  category: IngredientCategory;
  emoji: string;
  location: StorageLocation;
  isCountable: boolean;
  entries: readonly CatalogEntry[];
}

/** A catalog entry with its inherited properties. */
export interface Ingredient {
  name: string;
  category: IngredientCategory;
  emoji: string;
  defaultLocation: StorageLocation;
  isCountable: boolean;
  /** Its own name, then its parent's, its grandparent's and so on. */
  lineage: readonly string[];
  /** `lineage`, and the lineage of every direct or indirect sub-ingredient. */
  componentNames: ReadonlySet<string>;
  providedNames: readonly string[];
  traits: ReadonlySet<Trait>;
}

export function isMeatOrSeafood({ category }: Ingredient): boolean {
  return category === 'meat' || category === 'poultry' || category === 'fish' || category === 'shellfish';
}

export function isDairy({ category }: Ingredient): boolean {
  return category === 'dairy' || category === 'cheese';
}

export function isCarbohydrateFlag(trait: Trait): boolean {
  return trait === 'starch' || trait === 'sugar';
}
