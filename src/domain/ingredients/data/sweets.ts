import type { CatalogFamily } from '../ingredient';

export const SWEETS: CatalogFamily = {
  category: 'sweet',
  emoji: '🍬',
  location: 'pantry',
  entries: [
    { name: 'chocolate', contains: ['cocoa', 'sugar', 'milk', 'soya bean'], emoji: '🍫' },
    { name: 'dark chocolate', contains: ['cocoa', 'sugar', 'soya bean'], provides: ['chocolate'], emoji: '🍫' },
    { name: 'honey', flags: ['sugar', 'animal_product'], emoji: '🍯' },
    { name: 'ice cream', contains: ['cream', 'sugar', 'egg'], emoji: '🍨', location: 'freezer' },
    { name: 'jam', contains: ['sugar'], emoji: '🍓' },
    { name: 'maple syrup', synonyms: ['maple'], flags: ['sugar'], emoji: '🍁' },
    { name: 'marzipan', contains: ['almond', 'sugar'] },
  ],
};
