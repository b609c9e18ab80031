import type { CatalogFamily } from '../ingredient';

export const PULSES: CatalogFamily = {
  category: 'pulse',
  emoji: '🍲',
  location: 'pantry',
  entries: [
    { name: 'baked bean', contains: ['white bean', 'tomato', 'sugar'], emoji: '🥫' },
    { name: 'pulse', synonyms: ['legume'], flags: ['starch'] },
    { name: 'bean', parent: 'pulse' },
    { name: 'black bean', parent: 'bean' },
    { name: 'broad bean', synonyms: ['fava bean'], parent: 'bean', emoji: '🌱', location: 'fridge' },
    { name: 'kidney bean', synonyms: ['red kidney bean'], parent: 'bean' },
    { name: 'white bean', parent: 'bean' },
    { name: 'butter bean', synonyms: ['lima bean'], parent: 'white bean' },
    { name: 'cannellini bean', synonyms: ['cannellini'], parent: 'white bean' },
    { name: 'chickpea', synonyms: ['garbanzo', 'garbanzo bean', 'chick pea'], parent: 'pulse' },
    { name: 'lentil', parent: 'pulse' },
    { name: 'red lentil', parent: 'lentil' },
    { name: 'lupin', parent: 'pulse', allergens: ['lupin'] },
    { name: 'soya bean', synonyms: ['soy', 'soya', 'soybean', 'soy bean'], allergens: ['soy'] },
  ],
};
