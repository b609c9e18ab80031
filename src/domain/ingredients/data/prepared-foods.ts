import type { CatalogFamily } from '../ingredient';

export const PREPARED_FOODS: CatalogFamily = {
  category: 'prepared',
  emoji: '🍲',
  location: 'fridge',
  entries: [
    { name: 'pizza', contains: ['flour', 'tomato', 'mozzarella', 'yeast'], emoji: '🍕' },
    { name: 'soup', contains: ['stock', 'flour', 'milk'] },
  ],
};
