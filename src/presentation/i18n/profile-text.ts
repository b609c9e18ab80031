import { MAX_PROFILE_TERM_COUNT } from '@domain/limits';
import { isAllergen, type Allergen, type Diet, type Hemisphere, type UnitSystem } from '@domain/profile/profile';
import type { TermKind } from '@domain/profile/profile-record';

const ALLERGEN_NAMES: Record<Allergen, string> = {
  gluten: 'gluten',
  crustacean: 'crustaceans',
  egg: 'eggs',
  fish: 'fish',
  peanut: 'peanuts',
  soy: 'soya',
  milk: 'milk',
  tree_nut: 'tree nuts',
  celery: 'celery',
  mustard: 'mustard',
  sesame: 'sesame',
  sulphite: 'sulphites',
  lupin: 'lupin',
  mollusc: 'molluscs',
};

/** Returns the lower-case display name of an allergen id; any other term unchanged. */
export function formatTerm(term: string): string {
  return isAllergen(term) ? ALLERGEN_NAMES[term] : term;
}

export const profileText = {
  title: 'Profile',
  foodSection: 'What you eat',
  recipesSection: 'Your recipes',
  regionSection: 'Where you cook',
  none: 'None',
  diet: 'Diet',
  dietQuestion: 'How do you eat?',
  dietHint: 'Every recipe will follow the diet that you choose.',
  diets: {
    none: 'No special diet',
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    pescatarian: 'Pescatarian',
    gluten_free: 'Gluten-free',
    dairy_free: 'Dairy-free',
    keto: 'Keto',
    halal: 'Halal',
    kosher: 'Kosher',
  } satisfies Record<Diet, string>,
  dietDescriptions: {
    none: 'Anything goes, apart from your allergies and dislikes.',
    vegetarian: 'No meat, fish or shellfish, or anything made from them, such as gelatine.',
    vegan: 'Nothing from animals, including dairy, eggs and honey.',
    pescatarian: 'Fish and shellfish, but no meat.',
    gluten_free: 'No wheat, barley, rye or oats, unless marked gluten-free.',
    dairy_free: 'No milk, cheese, butter, cream or yoghurt.',
    keto: 'No grains, sugars, pulses or starchy fruit and vegetables.',
    halal: "No pork, blood, alcohol or unspecified gelatine. We go by ingredient and don't check certification.",
    kosher:
      "No pork, blood, shellfish, other non-kosher species, or meat with dairy. We go by ingredient and don't check certification.",
  } satisfies Record<Diet, string>,
  terms: {
    allergy: {
      title: 'Allergies',
      hint: 'Recipes with these are hidden, including where they are part of a sauce or a paste.',
      field: 'Add another allergy',
    },
    dislike: {
      title: 'Dislikes',
      hint: 'Recipes with these, or with anything made from them, are hidden.',
      field: 'Add a food you dislike',
    },
    preferred: {
      title: 'Preferred ingredients',
      hint: 'Recipes with these come first.',
      field: 'Add a food you love',
    },
  } satisfies Record<TermKind, { title: string; hint: string; field: string }>,
  formatRemoveTerm: (term: string) => `Remove ${term}`,
  formatUnknownTerm: (term: string) => `We don't know "${term}". If you keep it, only those exact words are matched.`,
  formatKeepTerm: (term: string) => `Keep "${term}"`,
  tooManyTerms: `This list holds up to ${MAX_PROFILE_TERM_COUNT} foods. Remove one first.`,
  units: 'Units',
  unitSystems: { metric: 'Metric (g, ml)', imperial: 'Imperial (oz, cups)' } satisfies Record<UnitSystem, string>,
  hemisphere: 'Hemisphere, for seasons',
  hemispheres: { north: 'Northern', south: 'Southern' } satisfies Record<Hemisphere, string>,
  onboarding: {
    allergiesQuestion: 'Any allergies?',
    tastesQuestion: 'Your tastes',
    tastesHint: 'We hide recipes with what you dislike, and put those with what you love first.',
    skip: 'Skip',
    next: 'Next',
    finish: 'Open my pantry',
    footnote: 'You can change this at any time in Profile.',
  },
};
