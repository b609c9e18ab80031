import { isAllergen, type Allergen, type Diet, type Restrictions } from '@domain/profile/profile';

// The examples are the indirect sources that a model tends to overlook and findRecipeConflicts rejects.
const ALLERGEN_DESCRIPTIONS: Record<Allergen, string> = {
  gluten: 'gluten (wheat, barley, rye, oats, flour, bread, pasta, noodles, couscous, soy sauce, beer)',
  crustacean: 'crustaceans (prawn, crab, lobster, shrimp paste, Thai curry paste)',
  egg: 'egg (also mayonnaise, egg noodles, fresh pasta, meringue)',
  fish: 'fish (also anchovy, fish sauce, Worcestershire sauce, Caesar dressing)',
  peanut: 'peanut (also groundnut oil, peanut butter, satay sauce)',
  soy: 'soy (also soy sauce, tofu, tempeh, miso, edamame)',
  milk: 'milk (also butter, ghee, cream, yoghurt, cheese, pesto, milk chocolate)',
  tree_nut: 'tree nuts (almond, cashew, hazelnut, pecan, pistachio, walnut, pine nut, pesto, marzipan)',
  celery: 'celery (also celeriac, stock, stock cubes)',
  mustard: 'mustard (also mayonnaise, ready-made dressings, curry powder)',
  sesame: 'sesame (also sesame oil, tahini, hummus)',
  sulphite: 'sulphites (wine, wine vinegar, balsamic vinegar, dried fruit)',
  lupin: 'lupin (also lupin flour)',
  mollusc: 'molluscs (mussel, clam, oyster, scallop, squid, octopus, oyster sauce)',
};

const DIET_DESCRIPTIONS: Record<Diet, string | null> = {
  none: null,
  vegetarian:
    'Vegetarian: no meat, poultry, fish or shellfish, nor their stock, gelatine, lard, fish sauce, Worcestershire sauce or cheese made with animal rennet, such as parmesan',
  vegan: 'Vegan: no meat, poultry, fish, shellfish, egg, dairy, honey, gelatine or anything made with them',
  pescatarian: 'Pescatarian: no meat or poultry, nor their stock, gelatine or lard',
  gluten_free: `Gluten-free: no ${ALLERGEN_DESCRIPTIONS.gluten}`,
  dairy_free: `Dairy-free: no ${ALLERGEN_DESCRIPTIONS.milk}`,
  keto: 'Keto: no grains, flour, bread, pasta, rice, sugar, honey, syrup, pulses, potato or other starchy or sugary produce',
  halal: 'Halal: no pork, bacon, ham, lard, blood, gelatine or alcohol, including wine and mirin in cooking',
  kosher:
    'Kosher: no pork, rabbit, blood, shellfish or fish without scales, and never meat or poultry in the same recipe as dairy',
};

interface ExclusionDescriptions {
  diet: string | null;
  allergies: string[];
  dislikes: string[];
}

function describeTerm(term: string): string {
  return isAllergen(term) ? ALLERGEN_DESCRIPTIONS[term] : term;
}

/** Replaces diet and allergen ids with the foods that they exclude. Terms that the user typed are unchanged. */
export function describeExclusions({ diet, allergies, dislikes }: Restrictions): ExclusionDescriptions {
  return {
    diet: DIET_DESCRIPTIONS[diet],
    allergies: allergies.map(describeTerm),
    dislikes: dislikes.map(describeTerm),
  };
}
