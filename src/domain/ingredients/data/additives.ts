import type { CatalogFamily } from '../ingredient';

export const ADDITIVES: CatalogFamily = {
  category: 'baking',
  emoji: '🧪',
  location: 'pantry',
  entries: [
    { name: 'sulphite', synonyms: ['sulfite'], allergens: ['sulphite'] },
  ],
};
