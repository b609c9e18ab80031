import type { CatalogFamily } from '../ingredient';

export const FISH: CatalogFamily = {
  category: 'fish',
  emoji: '🐟',
  location: 'fridge',
  entries: [
    { name: 'fish', allergens: ['fish'] },
    { name: 'mackerel', parent: 'fish' },
    { name: 'salmon', parent: 'fish' },
    { name: 'sardine', parent: 'fish' },
    { name: 'trout', parent: 'fish' },
    { name: 'tuna', synonyms: ['tuna fish'], parent: 'fish' },
    { name: 'white fish', parent: 'fish' },
    { name: 'cod', parent: 'white fish' },
    { name: 'haddock', parent: 'white fish' },
    { name: 'preserved fish', contains: ['fish'] },
    { name: 'anchovy', parent: 'preserved fish', location: 'pantry' },
    { name: 'smoked salmon', parent: 'preserved fish', contains: ['salmon'] },
    { name: 'tinned tuna', synonyms: ['canned tuna'], parent: 'preserved fish', contains: ['tuna'], provides: ['tuna'], location: 'pantry' },
  ],
};
