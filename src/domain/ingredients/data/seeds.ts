import type { CatalogFamily } from '../ingredient';

export const SEEDS: CatalogFamily = {
  category: 'seed',
  emoji: '🌱',
  location: 'pantry',
  entries: [
    { name: 'seed' },
    { name: 'chia seed', synonyms: ['chia'], parent: 'seed' },
    { name: 'linseed', synonyms: ['flaxseed', 'flax seed', 'flax'], parent: 'seed' },
    { name: 'pumpkin seed', synonyms: ['pepita'], parent: 'seed' },
    { name: 'sesame seed', synonyms: ['sesame'], parent: 'seed', allergens: ['sesame'] },
    { name: 'sunflower seed', synonyms: ['sunflower'], parent: 'seed', emoji: '🌻' },
  ],
};
