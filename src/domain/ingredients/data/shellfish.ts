import type { CatalogFamily } from '../ingredient';

export const SHELLFISH: CatalogFamily = {
  category: 'shellfish',
  emoji: '🦐',
  location: 'fridge',
  entries: [
    { name: 'crustacean', allergens: ['crustacean'] },
    { name: 'crab', parent: 'crustacean', emoji: '🦀' },
    { name: 'prawn', synonyms: ['shrimp'], parent: 'crustacean' },
    { name: 'mollusc', synonyms: ['mollusk'], allergens: ['mollusc'], emoji: '🦪' },
    { name: 'mussel', parent: 'mollusc' },
    { name: 'oyster', parent: 'mollusc' },
    { name: 'squid', parent: 'mollusc', emoji: '🦑' },
  ],
};
