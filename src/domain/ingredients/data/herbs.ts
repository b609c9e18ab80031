import type { CatalogFamily } from '../ingredient';

export const HERBS: CatalogFamily = {
  category: 'herb',
  emoji: '🌿',
  location: 'fridge',
  entries: [
    { name: 'herb' },
    { name: 'basil', parent: 'herb' },
    { name: 'bay leaf', synonyms: ['bay'], parent: 'herb', location: 'pantry' },
    { name: 'chive', parent: 'herb' },
    { name: 'coriander', synonyms: ['cilantro'], parent: 'herb' },
    { name: 'dill', parent: 'herb' },
    { name: 'mint', parent: 'herb' },
    { name: 'oregano', parent: 'herb' },
    { name: 'parsley', parent: 'herb' },
    { name: 'rosemary', parent: 'herb' },
    { name: 'sage', parent: 'herb' },
    { name: 'thyme', parent: 'herb' },
  ],
};
