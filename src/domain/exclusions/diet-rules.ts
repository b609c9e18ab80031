import type { Trait } from '@domain/ingredients/ingredient';
import type { Diet } from '@domain/profile/profile';

const NON_VEGETARIAN_TRAITS: readonly Trait[] = ['meat', 'insect', 'fish', 'crustacean', 'mollusc', 'animal_rennet'];

const EXCLUDED_TRAITS: Record<Diet, readonly Trait[]> = {
  none: [],
  vegetarian: NON_VEGETARIAN_TRAITS,
  vegan: [...NON_VEGETARIAN_TRAITS, 'milk', 'egg', 'animal_product'],
  pescatarian: ['meat', 'insect'],
  gluten_free: ['gluten'],
  dairy_free: ['milk'],
  keto: ['starch', 'sugar'],
  halal: ['pork', 'blood', 'alcohol', 'unspecified_animal'],
  kosher: ['pork', 'blood', 'crustacean', 'mollusc', 'insect', 'non_kosher_species', 'unspecified_animal'],
};

/** `traits` are those of foods that are eaten together: one ingredient, or a whole recipe. */
export function violatesDiet(traits: readonly Trait[], diet: Diet): boolean {
  const hasMeatWithDairy = traits.includes('meat') && traits.includes('milk');
  return EXCLUDED_TRAITS[diet].some((trait) => traits.includes(trait)) || (diet === 'kosher' && hasMeatWithDairy);
}
