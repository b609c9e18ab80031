import type { CatalogFamily } from '../ingredient';

export const DAIRY: CatalogFamily = {
  category: 'dairy',
  emoji: '🥛',
  location: 'fridge',
  entries: [
    { name: 'butter', contains: ['milk'], emoji: '🧈' },
    { name: 'cream', contains: ['milk'] },
    { name: 'double cream', synonyms: ['heavy cream'], parent: 'cream' },
    { name: 'single cream', synonyms: ['light cream'], parent: 'cream' },
    { name: 'crème fraîche', contains: ['cream'] },
    { name: 'ghee', contains: ['butter'], emoji: '🧈', location: 'pantry' },
    { name: 'milk', synonyms: ['cow milk'], allergens: ['milk'] },
    { name: 'whole milk', parent: 'milk' },
    { name: 'soured cream', synonyms: ['sour cream'], contains: ['cream'] },
    { name: 'yoghurt', synonyms: ['yogurt', 'yogourt'], contains: ['milk'] },
    { name: 'greek yoghurt', synonyms: ['greek yogurt'], parent: 'yoghurt' },
  ],
};
