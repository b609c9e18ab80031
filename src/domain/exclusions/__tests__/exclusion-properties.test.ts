import * as fc from 'fast-check';
import { analyzeName } from '@domain/ingredients/analyze-name';
import { getIngredient } from '@domain/ingredients/catalog';
import {
  ANIMAL_CUT_WORDS,
  CONNECTORS,
  IGNORED_DESCRIPTORS,
  PRODUCT_DESCRIPTORS,
  VARIETY_DESCRIPTORS,
} from '@domain/ingredients/data/descriptor-words';
import { EVERYDAY_FOOD_NAMES } from '@domain/ingredients/data/everyday-foods';
import { CATALOG_FAMILIES } from '@domain/ingredients/data/families';
import { QUALIFIERS } from '@domain/ingredients/data/qualifiers';
import { getCanonicalName } from '@domain/ingredients/resolve-ingredient';
import { satisfiesIngredient } from '@domain/ingredients/satisfies-ingredient';
import { ALLERGENS, DIETS, type Restrictions } from '@domain/profile/profile';
import { findIngredientConflicts } from '../find-ingredient-conflicts';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const entries = CATALOG_FAMILIES.flatMap((family) => family.entries);
const everydayFoodArbitrary = fc.constantFrom(...EVERYDAY_FOOD_NAMES);
const phraseArbitrary = fc.oneof(
  everydayFoodArbitrary,
  fc.constantFrom(...entries.flatMap((entry) => [entry.name, ...(entry.synonyms ?? [])])),
  fc.constantFrom(...IGNORED_DESCRIPTORS, ...VARIETY_DESCRIPTORS, ...PRODUCT_DESCRIPTORS),
  fc.constantFrom(...QUALIFIERS.flatMap((qualifier) => [qualifier.name, ...qualifier.synonyms])),
  fc.constantFrom(...CONNECTORS, ...ANIMAL_CUT_WORDS, 'of', 'dried', 'canned', 'ground', '2', 'Zorblax', '豆腐'),
);
const nameArbitrary = fc
  .array(fc.tuple(phraseArbitrary, fc.constantFrom(' ', ' ', 's ', ', ', '-', ' (')), { minLength: 1, maxLength: 4 })
  .map((parts) => parts.flat().join(''));

function listConflictReasons(name: string, restrictions: Restrictions) {
  return findIngredientConflicts(name, restrictions).map(({ kind, restriction }) => ({ kind, restriction }));
}

describe('a canonical name', () => {
  it('has the conflicts of the original name', () => {
    fc.assert(
      fc.property(nameArbitrary, fc.constantFrom(...DIETS), fc.array(everydayFoodArbitrary), (name, diet, terms) => {
        const restrictions = { diet, allergies: [...ALLERGENS, ...terms], dislikes: terms };

        expect(listConflictReasons(getCanonicalName(name), restrictions)).toEqual(
          listConflictReasons(name, restrictions),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is its own canonical name', () => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        expect(getCanonicalName(getCanonicalName(name))).toBe(getCanonicalName(name));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('satisfies the original name', () => {
    fc.assert(
      fc.property(nameArbitrary, (name) => {
        expect(satisfiesIngredient(getCanonicalName(name), name)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('every catalog entry', () => {
  it.each(['allergies', 'dislikes'])('is excluded when %s contains its name', (field) => {
    const isExcluded = (name: string) =>
      findIngredientConflicts(name, { diet: 'none', allergies: [], dislikes: [], [field]: [name] }).some(
        (conflict) => conflict.restriction === name,
      );

    expect(entries.map((entry) => entry.name).filter((name) => !isExcluded(name))).toEqual([]);
  });

  it('keeps its traits as an alternative to any other name', () => {
    fc.assert(
      fc.property(nameArbitrary, fc.constantFrom(...entries), (otherName, { name }) => {
        const traits = analyzeName(`${otherName} or ${name}`).foods.flatMap((food) => food.traits);

        expect(traits).toEqual(expect.arrayContaining([...getIngredient(name).traits]));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
