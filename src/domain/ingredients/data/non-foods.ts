import type { CatalogFamily } from '../ingredient';

export const NON_FOODS: CatalogFamily = {
  category: 'non_food',
  emoji: '🚫',
  location: 'pantry',
  entries: [
    { name: 'bleach', emoji: '🧴' },
    { name: 'kitchen supply', emoji: '🧻' },
    { name: 'foil', parent: 'kitchen supply' },
    { name: 'pet food', synonyms: ['dog food', 'cat food'], emoji: '🐾' },
    { name: 'soap', emoji: '🧼' },
  ],
};
