import type { CatalogFamily } from '../ingredient';

export const BAKING: CatalogFamily = {
  category: 'baking',
  emoji: '🥣',
  location: 'pantry',
  entries: [
    { name: 'baking powder' },
    { name: 'bicarbonate of soda', synonyms: ['baking soda'] },
    { name: 'cocoa', synonyms: ['cocoa powder', 'cacao'], emoji: '🍫' },
    { name: 'gelatine', synonyms: ['gelatin'], flags: ['meat', 'unspecified_animal'] },
    { name: 'sugar', flags: ['sugar'], emoji: '🍬' },
    { name: 'brown sugar', parent: 'sugar' },
    { name: 'caster sugar', parent: 'sugar' },
    { name: 'vanilla', synonyms: ['vanilla pod', 'vanilla bean'], emoji: '🌼' },
    { name: 'vanilla extract', synonyms: ['vanilla essence'], parent: 'vanilla' },
    { name: 'yeast' },
  ],
};
