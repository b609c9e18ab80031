import type { CatalogFamily } from '../ingredient';

export const GRAINS: CatalogFamily = {
  category: 'grain',
  emoji: '🌾',
  location: 'pantry',
  entries: [
    { name: 'cooked rice', synonyms: ['leftover rice', 'steamed rice', 'boiled rice'], contains: ['rice'], emoji: '🍚', location: 'fridge' },
    { name: 'cornflour', synonyms: ['cornstarch', 'corn starch'], contains: ['sweetcorn'], emoji: '🌽' },
    { name: 'flour', synonyms: ['wheat flour'], contains: ['wheat'], provides: ['plain flour'] },
    { name: 'plain flour', synonyms: ['all-purpose flour', 'white flour'], parent: 'flour' },
    { name: 'self-raising flour', synonyms: ['self-rising flour'], parent: 'flour' },
    { name: 'grain', flags: ['starch'] },
    { name: 'barley', parent: 'grain', allergens: ['gluten'] },
    { name: 'buckwheat', parent: 'grain' },
    { name: 'bulgur', synonyms: ['bulgur wheat'], parent: 'grain', contains: ['wheat'] },
    { name: 'couscous', parent: 'grain', contains: ['wheat'] },
    { name: 'oat', synonyms: ['porridge oat', 'rolled oat', 'oatmeal'], parent: 'grain', allergens: ['gluten'] },
    { name: 'polenta', synonyms: ['cornmeal'], parent: 'grain', contains: ['sweetcorn'], emoji: '🌽' },
    { name: 'quinoa', parent: 'grain' },
    { name: 'rice', parent: 'grain', provides: ['cooked rice'], emoji: '🍚' },
    { name: 'basmati rice', synonyms: ['basmati'], parent: 'rice' },
    { name: 'brown rice', parent: 'rice' },
    { name: 'risotto rice', synonyms: ['arborio rice'], parent: 'rice' },
    { name: 'rye', parent: 'grain', allergens: ['gluten'] },
    { name: 'wheat', parent: 'grain', allergens: ['gluten'] },
  ],
};
