import { LEAFY_GREENS, ROOT_VEGETABLES } from '../data/food-groups';
import type { DishTemplate } from '../dish-template';
import { ESSENTIAL_ONION, GARLIC, OIL, SAUCE_TOMATOES, SIDE_BREAD, SOFT_HERB, STOCK, STOCK_CUBE } from './common-slots';

const BASE_SLOTS = { onion: ESSENTIAL_ONION, garlic: GARLIC, cube: STOCK_CUBE, stock: STOCK, oil: OIL };
const SOFTEN_ONION = 'Heat the {oil} in a saucepan and soften the {onion,garlic} over a medium heat for 5 minutes.';

export const SOUPS: readonly DishTemplate[] = [
  {
    kindPattern: /soup/,
    styles: ['soup'],
    mealTypes: ['lunch', 'dinner'],
    minutes: 35,
    title: '{vegetables,spice:modifier} soup',
    slots: {
      vegetables: {
        accepts: [...ROOT_VEGETABLES, 'cauliflower', 'beetroot'],
        fallbacks: [],
        maxCount: 2,
        portion: [400, 'g'],
      },
      spice: { accepts: ['ginger', 'cumin', 'harissa', 'thyme', 'sage'] },
      cream: { accepts: ['cream', 'crème fraîche', 'coconut milk', 'yoghurt', 'soured cream'], scale: 0.6 },
      bread: SIDE_BREAD,
      ...BASE_SLOTS,
    },
    steps: [
      SOFTEN_ONION,
      'Stir in the {vegetables,spice}, then add the {stock,cube}. Cover and simmer for 20 minutes, until very tender.',
      'Blend until smooth and season to taste. [Swirl in the {cream}.] Serve hot[ with the {bread}].',
    ],
  },
  {
    kindPattern: /soup/,
    styles: ['soup'],
    mealTypes: ['lunch', 'dinner'],
    minutes: 30,
    title: '{vegetables,potato:modifier} soup[ with {cheese}]',
    slots: {
      vegetables: {
        accepts: [
          'broccoli',
          'courgette',
          'pea',
          'leek',
          'asparagus',
          'mushroom',
          'celery',
          'sweetcorn',
          'watercress',
          ...LEAFY_GREENS,
        ],
        fallbacks: ['leek'],
        scale: 1.5,
      },
      potato: { accepts: ['potato'], fallbacks: ['potato', 'cauliflower'], scale: 0.6 },
      cheese: { accepts: ['blue cheese', 'cheese', 'feta', 'parmesan'], scale: 0.6 },
      cream: { accepts: ['cream', 'crème fraîche'] },
      herb: SOFT_HERB,
      ...BASE_SLOTS,
    },
    steps: [
      SOFTEN_ONION,
      'Add the {potato,stock,cube}. Cover and simmer for 12 minutes, until tender.',
      'Add the {vegetables} and simmer for {vegetables:minutes} minutes more.',
      'Blend[ with the {cream}] until smooth and season to taste. [Top with the {cheese,herb}.]',
    ],
  },
  {
    kindPattern: /soup/,
    styles: ['soup'],
    mealTypes: ['lunch', 'dinner'],
    minutes: 30,
    title: '{tomatoes,vegetables,herb:modifier} soup',
    slots: {
      tomatoes: { ...SAUCE_TOMATOES, fallbacks: [] },
      vegetables: { accepts: ['bell pepper', 'carrot', 'fennel'] },
      puree: { accepts: ['tomato purée'] },
      herb: { accepts: ['basil', 'thyme', 'oregano'] },
      cream: { accepts: ['cream', 'crème fraîche', 'mascarpone'] },
      bread: SIDE_BREAD,
      ...BASE_SLOTS,
      stock: { ...STOCK, scale: 0.6 },
    },
    steps: [
      SOFTEN_ONION,
      'Add the {tomatoes,vegetables,puree,stock,cube}. Cover and simmer for 18 minutes.',
      'Blend[ with the {herb,cream}] until smooth, season to taste and serve[ with the {bread}].',
    ],
  },
];
