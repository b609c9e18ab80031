import type { CatalogFamily } from '../ingredient';

export const CHEESES: CatalogFamily = {
  category: 'cheese',
  emoji: '🧀',
  location: 'fridge',
  entries: [
    { name: 'cheese', contains: ['milk'] },
    { name: 'blue cheese', parent: 'cheese' },
    { name: 'brie', synonyms: ['brie cheese'], parent: 'cheese' },
    { name: 'cheddar', synonyms: ['cheddar cheese'], parent: 'cheese' },
    { name: 'cottage cheese', parent: 'cheese' },
    { name: 'cream cheese', parent: 'cheese' },
    { name: 'feta', synonyms: ['feta cheese'], parent: 'cheese' },
    { name: "goat's cheese", synonyms: ['goat cheese'], parent: 'cheese' },
    { name: 'gouda', synonyms: ['gouda cheese'], parent: 'cheese' },
    { name: 'halloumi', synonyms: ['halloumi cheese'], parent: 'cheese' },
    { name: 'mascarpone', synonyms: ['mascarpone cheese'], parent: 'cheese' },
    { name: 'mozzarella', synonyms: ['mozzarella cheese'], parent: 'cheese' },
    { name: 'paneer', synonyms: ['paneer cheese'], parent: 'cheese' },
    { name: 'parmesan', synonyms: ['parmesan cheese'], parent: 'cheese', flags: ['animal_rennet'] },
    { name: 'ricotta', synonyms: ['ricotta cheese'], parent: 'cheese' },
  ],
};
