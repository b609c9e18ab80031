import type { CatalogFamily } from '../ingredient';

export const CONDIMENTS: CatalogFamily = {
  category: 'condiment',
  emoji: '🥫',
  location: 'pantry',
  entries: [
    { name: 'curry paste', contains: ['chilli', 'garlic', 'ginger', 'cumin', 'mustard seed', 'onion'] },
    { name: 'fish sauce', contains: ['anchovy'], emoji: '🍶' },
    { name: 'hummus', synonyms: ['houmous'], contains: ['chickpea', 'tahini', 'garlic', 'lemon'], emoji: '🥣', location: 'fridge' },
    { name: 'ketchup', synonyms: ['tomato ketchup'], contains: ['tomato', 'sugar', 'vinegar', 'onion'], emoji: '🍅' },
    { name: 'mayonnaise', synonyms: ['mayo'], contains: ['egg', 'mustard'], location: 'fridge' },
    { name: 'mustard', contains: ['mustard seed'] },
    { name: 'oyster sauce', contains: ['oyster', 'soy sauce', 'sugar'] },
    { name: 'passata', contains: ['tomato'], emoji: '🍅' },
    { name: 'pesto', contains: ['basil', 'pine nut', 'cashew', 'parmesan', 'garlic'], emoji: '🌿', location: 'fridge' },
    { name: 'soy sauce', synonyms: ['soya sauce'], contains: ['soya bean'], allergens: ['gluten'], emoji: '🍶' },
    { name: 'stock', synonyms: ['broth', 'bouillon'], contains: ['celery', 'onion'], emoji: '🍲' },
    { name: 'beef stock', synonyms: ['beef broth', 'beef bouillon'], parent: 'stock', contains: ['beef'] },
    { name: 'chicken stock', synonyms: ['chicken broth', 'chicken bouillon'], parent: 'stock', contains: ['chicken'] },
    { name: 'fish stock', synonyms: ['fish broth', 'fish bouillon'], parent: 'stock', contains: ['fish'] },
    { name: 'vegetable stock', synonyms: ['vegetable broth', 'vegetable bouillon'], parent: 'stock', contains: ['vegetable'] },
    { name: 'tahini', contains: ['sesame seed'] },
    { name: 'tomato purée', synonyms: ['tomato paste'], contains: ['tomato'], emoji: '🍅' },
    { name: 'vinegar', emoji: '🍶' },
    { name: 'balsamic vinegar', synonyms: ['balsamic'], parent: 'vinegar', allergens: ['sulphite'] },
    { name: 'worcestershire sauce', synonyms: ['worcestershire'], contains: ['anchovy', 'onion', 'garlic'], allergens: ['gluten'] },
  ],
};
