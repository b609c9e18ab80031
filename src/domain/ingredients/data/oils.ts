import type { CatalogFamily } from '../ingredient';

export const OILS: CatalogFamily = {
  category: 'oil',
  emoji: '🫒',
  location: 'pantry',
  entries: [
    { name: 'coconut oil', contains: ['coconut'], emoji: '🥥' },
    { name: 'margarine', contains: ['milk', 'soya bean'], emoji: '🧈', location: 'fridge' },
    { name: 'oil', synonyms: ['cooking oil'] },
    { name: 'olive oil', parent: 'oil', contains: ['olive'] },
    { name: 'rapeseed oil', synonyms: ['canola oil'], parent: 'oil' },
    { name: 'sunflower oil', parent: 'oil', contains: ['sunflower seed'], emoji: '🌻' },
    { name: 'vegetable oil', parent: 'oil' },
    { name: 'sesame oil', contains: ['sesame seed'] },
  ],
};
