import type { Trait } from '../ingredient';

interface Qualifier {
  name: string;
  synonyms: readonly string[];
  clears: readonly Trait[];
}

const MEAT_TRAITS: readonly Trait[] = ['meat', 'pork', 'blood', 'unspecified_animal', 'non_kosher_species'];
const NON_VEGETARIAN_TRAITS: readonly Trait[] = [
  ...MEAT_TRAITS,
  'fish',
  'crustacean',
  'mollusc',
  'insect',
  'animal_rennet',
];

function createAbsenceQualifier(
  words: readonly [string, ...string[]],
  clears: readonly Trait[],
  otherSynonyms: readonly string[] = [],
): Qualifier {
  const synonyms = words.flatMap((word) => [`${word} free`, `no ${word}`, `without ${word}`, `free from ${word}`]);
  return { name: `${words[0]}-free`, synonyms: [...synonyms, ...otherSynonyms], clears };
}

const AFFIRMATIVE_QUALIFIERS: readonly Qualifier[] = [
  { name: 'vegan', synonyms: ['plant based'], clears: [...NON_VEGETARIAN_TRAITS, 'milk', 'egg', 'animal_product'] },
  { name: 'vegetarian', synonyms: [], clears: NON_VEGETARIAN_TRAITS },
  { name: 'halal', synonyms: [], clears: ['unspecified_animal'] },
  { name: 'kosher', synonyms: [], clears: ['unspecified_animal'] },
  { name: 'keto', synonyms: ['low carb', 'ketogenic'], clears: ['starch', 'sugar'] },
  createAbsenceQualifier(['gluten'], ['gluten'], ['gf', 'glutenfree']),
  createAbsenceQualifier(['dairy', 'milk'], ['milk', 'animal_rennet'], ['non dairy', 'nondairy', 'dairyfree']),
  createAbsenceQualifier(['gluten and dairy', 'dairy and gluten'], ['gluten', 'milk', 'animal_rennet']),
  createAbsenceQualifier(['egg'], ['egg'], ['eggless']),
  // A "nut-free" label does not always cover peanuts.
  createAbsenceQualifier(['nut', 'tree nut'], ['tree_nut']),
  createAbsenceQualifier(['peanut'], ['peanut']),
  createAbsenceQualifier(['soy', 'soya'], ['soy']),
  createAbsenceQualifier(['sesame'], ['sesame']),
  createAbsenceQualifier(['celery'], ['celery']),
  createAbsenceQualifier(['mustard'], ['mustard']),
  createAbsenceQualifier(['lupin'], ['lupin']),
  createAbsenceQualifier(['fish'], ['fish']),
  createAbsenceQualifier(['shellfish'], ['crustacean', 'mollusc']),
  createAbsenceQualifier(['sulphite', 'sulfite'], ['sulphite'], ['unsulphured', 'unsulfured']),
  createAbsenceQualifier(['meat'], MEAT_TRAITS, ['meatless']),
  createAbsenceQualifier(['pork'], ['pork']),
  createAbsenceQualifier(['alcohol'], ['alcohol'], ['non alcoholic', 'nonalcoholic']),
  createAbsenceQualifier(['sugar'], ['sugar'], ['sugarless', 'zero sugar']),
  // Lactose-free milk still has milk protein, and wheat-free bread can have rye or barley.
  createAbsenceQualifier(['lactose'], []),
  createAbsenceQualifier(['wheat'], []),
  createAbsenceQualifier(['grain'], []),
];

// "Non-vegan cheese" and "preferably gluten-free pasta" clear nothing.
const CANCELLED_QUALIFIERS = ['not', 'non', 'unless', 'optionally', 'preferably', 'ideally'].flatMap((prefix) =>
  AFFIRMATIVE_QUALIFIERS.map(({ name }) => ({ name: `${prefix} ${name}`, synonyms: [], clears: [] })),
);

/** Phrases that remove traits from the food that they qualify. */
export const QUALIFIERS: readonly Qualifier[] = [...AFFIRMATIVE_QUALIFIERS, ...CANCELLED_QUALIFIERS];
