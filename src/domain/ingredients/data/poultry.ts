import type { CatalogFamily } from '../ingredient';

export const POULTRY: CatalogFamily = {
  category: 'poultry',
  emoji: '🍗',
  location: 'fridge',
  entries: [
    { name: 'cooked chicken', synonyms: ['roast chicken', 'roasted chicken', 'leftover chicken'], contains: ['chicken'] },
    { name: 'cooked duck', synonyms: ['roast duck', 'roasted duck', 'leftover duck'], contains: ['duck'] },
    { name: 'cooked turkey', synonyms: ['roast turkey', 'roasted turkey', 'leftover turkey'], contains: ['turkey'] },
    { name: 'minced chicken', synonyms: ['chicken mince', 'ground chicken'], parent: 'minced meat', contains: ['chicken'], emoji: '🍗' },
    { name: 'minced turkey', synonyms: ['turkey mince', 'ground turkey'], parent: 'minced meat', contains: ['turkey'], emoji: '🍗' },
    { name: 'poultry', parent: 'meat', emoji: '🍗' },
    { name: 'chicken', parent: 'poultry' },
    { name: 'chicken breast', parent: 'chicken' },
    { name: 'chicken thigh', parent: 'chicken' },
    { name: 'duck', parent: 'poultry' },
    { name: 'turkey', parent: 'poultry' },
  ],
};
