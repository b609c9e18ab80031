import type { CatalogFamily } from '../ingredient';

export const EGGS: CatalogFamily = {
  category: 'egg',
  emoji: '🥚',
  location: 'fridge',
  entries: [
    { name: 'egg', synonyms: ['egg free range', 'hen egg', 'chicken egg'], allergens: ['egg'], provides: ['egg yolk', 'egg white'] },
    { name: 'egg white', synonyms: ['whites'], contains: ['egg'] },
    { name: 'egg yolk', synonyms: ['yolk'], contains: ['egg'] },
  ],
};
