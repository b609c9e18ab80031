import type { CatalogFamily } from '../ingredient';

export const NUTS: CatalogFamily = {
  category: 'nut',
  emoji: '🌰',
  location: 'pantry',
  entries: [
    { name: 'nut', synonyms: ['mixed nut'], contains: ['almond', 'walnut', 'cashew', 'hazelnut', 'pecan', 'pistachio', 'peanut'], emoji: '🥜' },
    { name: 'peanut', synonyms: ['groundnut', 'monkey nut'], allergens: ['peanut'], provides: ['nut'], emoji: '🥜' },
    { name: 'peanut butter', contains: ['peanut'], emoji: '🥜' },
    { name: 'tree nut', allergens: ['tree_nut'], provides: ['nut'] },
    { name: 'almond', synonyms: ['almond nut'], parent: 'tree nut' },
    { name: 'cashew', synonyms: ['cashew nut'], parent: 'tree nut' },
    { name: 'hazelnut', synonyms: ['hazelnut nut'], parent: 'tree nut' },
    { name: 'pecan', synonyms: ['pecan nut'], parent: 'tree nut' },
    { name: 'pine nut', parent: 'tree nut' },
    { name: 'pistachio', synonyms: ['pistachio nut'], parent: 'tree nut' },
    { name: 'walnut', synonyms: ['walnut nut'], parent: 'tree nut' },
  ],
};
