interface GroupWord {
  /** Normalised, with the last word in the singular. */
  phrases: readonly string[];
  /** Allergen ids or names of catalog entries. */
  terms: readonly string[];
}

/** Typed restrictions that mean more than the catalog entry of the same spelling, or that have no entry. */
export const GROUP_WORDS: readonly GroupWord[] = [
  { phrases: ['nut', 'mixed nut'], terms: ['tree_nut', 'peanut'] },
  { phrases: ['tree nut', 'treenut'], terms: ['tree_nut'] },
  { phrases: ['shellfish', 'shell fish'], terms: ['crustacean', 'mollusc'] },
  { phrases: ['seafood', 'sea food'], terms: ['fish', 'crustacean', 'mollusc'] },
  { phrases: ['dairy', 'lactose', 'casein', 'whey', 'milk protein', 'cows milk protein'], terms: ['milk'] },
  { phrases: ['gluten', 'coeliac', 'celiac'], terms: ['gluten'] },
  { phrases: ['soy', 'soya bean'], terms: ['soy'] },
  { phrases: ['sesame', 'sesame seed'], terms: ['sesame'] },
  { phrases: ['mustard seed'], terms: ['mustard'] },
  { phrases: ['pepper'], terms: ['bell pepper', 'black pepper'] },
  { phrases: ['peppers'], terms: ['bell pepper'] },
  { phrases: ['legume', 'pulse'], terms: ['pulse', 'pea', 'green bean', 'peanut', 'soy', 'lupin'] },
  { phrases: ['nightshade'], terms: ['tomato', 'potato', 'aubergine', 'bell pepper', 'chilli', 'tomatillo', 'goji berry'] },
  { phrases: ['allium'], terms: ['onion', 'garlic', 'leek', 'shallot', 'chive'] },
  { phrases: ['stone fruit'], terms: ['peach', 'nectarine', 'plum', 'apricot', 'cherry'] },
  { phrases: ['red meat', 'alpha gal'], terms: ['beef', 'pork', 'lamb', 'goat', 'game', 'gelatine'] },
  { phrases: ['spicy', 'hot spice'], terms: ['chilli'] },
];
