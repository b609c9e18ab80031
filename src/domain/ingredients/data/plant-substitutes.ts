import type { CatalogFamily } from '../ingredient';

export const PLANT_SUBSTITUTES: CatalogFamily = {
  category: 'plant_substitute',
  emoji: '🌱',
  location: 'fridge',
  entries: [
    { name: 'almond milk', contains: ['almond'], emoji: '🥛' },
    { name: 'coconut milk', contains: ['coconut'], emoji: '🥥', location: 'pantry' },
    { name: 'oat milk', contains: ['oat'], emoji: '🥛' },
    { name: 'soya milk', synonyms: ['soy milk'], contains: ['soya bean'], emoji: '🥛' },
    { name: 'tempeh', contains: ['soya bean'] },
    { name: 'tofu', synonyms: ['bean curd'], contains: ['soya bean'] },
  ],
};
