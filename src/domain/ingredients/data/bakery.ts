import type { CatalogFamily } from '../ingredient';

export const BAKERY: CatalogFamily = {
  category: 'bakery',
  emoji: '🍞',
  location: 'pantry',
  entries: [
    { name: 'biscuit', synonyms: ['cookie'], contains: ['flour', 'butter', 'sugar', 'egg'], emoji: '🍪' },
    { name: 'bread', synonyms: ['loaf', 'loaf of bread', 'bread loaf', 'loaf bread'], contains: ['flour', 'yeast'], provides: ['toast'] },
    { name: 'pitta', synonyms: ['pita', 'pitta bread', 'pita bread'], parent: 'bread', emoji: '🫓' },
    { name: 'breadcrumb', synonyms: ['bread crumb', 'crumb'], contains: ['bread'] },
    { name: 'panko', synonyms: ['panko breadcrumb', 'panko bread crumb'], parent: 'breadcrumb' },
    { name: 'cake', contains: ['flour', 'egg', 'butter', 'sugar'], emoji: '🍰' },
    { name: 'corn tortilla', contains: ['sweetcorn'], emoji: '🫓' },
    { name: 'croissant', contains: ['flour', 'butter', 'egg', 'yeast'], emoji: '🥐' },
    { name: 'pancake', synonyms: ['hotcake'], contains: ['flour', 'egg', 'milk'], emoji: '🥞' },
    { name: 'pastry', contains: ['flour', 'butter'], emoji: '🥧', location: 'fridge' },
    { name: 'puff pastry', parent: 'pastry' },
    { name: 'toast', contains: ['bread'] },
    { name: 'tortilla', synonyms: ['wrap', 'flour tortilla', 'tortilla wrap'], contains: ['flour'], emoji: '🫓' },
  ],
};
