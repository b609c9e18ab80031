import type { CatalogFamily } from '../ingredient';

export const DRINKS: CatalogFamily = {
  category: 'drink',
  emoji: '🥤',
  location: 'pantry',
  entries: [
    { name: 'alcohol', flags: ['alcohol'], emoji: '🥃' },
    { name: 'beer', contains: ['alcohol', 'barley'], emoji: '🍺' },
    { name: 'coconut water', contains: ['coconut'], emoji: '🥥' },
    { name: 'coffee', emoji: '☕' },
    { name: 'orange juice', contains: ['orange'], emoji: '🧃', location: 'fridge' },
    { name: 'tea', emoji: '🍵' },
    { name: 'water', emoji: '💧' },
    { name: 'wine', contains: ['alcohol'], allergens: ['sulphite'], emoji: '🍷' },
    { name: 'red wine', parent: 'wine' },
    { name: 'white wine', parent: 'wine', emoji: '🥂' },
  ],
};
