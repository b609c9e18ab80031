import type { CatalogFamily } from '../ingredient';

export const MUSHROOMS: CatalogFamily = {
  category: 'mushroom',
  emoji: '🍄',
  location: 'fridge',
  entries: [
    { name: 'mushroom' },
  ],
};
