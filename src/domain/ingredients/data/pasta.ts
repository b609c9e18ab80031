import type { CatalogFamily } from '../ingredient';

export const PASTA: CatalogFamily = {
  category: 'pasta',
  emoji: '🍝',
  location: 'pantry',
  entries: [
    { name: 'gnocchi', contains: ['potato', 'wheat', 'egg'] },
    { name: 'noodle', contains: ['wheat'], emoji: '🍜' },
    { name: 'egg noodle', parent: 'noodle', contains: ['egg'] },
    { name: 'pasta', contains: ['wheat'] },
    { name: 'fusilli', synonyms: ['fusilli pasta', 'fusilli noodle'], parent: 'pasta' },
    { name: 'macaroni', synonyms: ['macaroni pasta', 'macaroni noodle'], parent: 'pasta' },
    { name: 'penne', synonyms: ['penne pasta', 'penne noodle'], parent: 'pasta' },
    { name: 'spaghetti', synonyms: ['spaghetti pasta', 'spaghetti noodle'], parent: 'pasta' },
    { name: 'tagliatelle', synonyms: ['tagliatelle pasta', 'tagliatelle noodle'], parent: 'pasta', contains: ['egg'] },
    { name: 'rice noodle', contains: ['rice'], emoji: '🍜' },
  ],
};
