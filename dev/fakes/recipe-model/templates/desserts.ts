import {
  BAKING_FRUITS,
  BERRIES,
  DESSERT_FRUITS,
  DRIED_FRUITS,
  NUTS_AND_SEEDS,
  NUT_BUTTERS,
  YOGHURTS,
} from '../data/food-groups';
import type { DishTemplate, Slot } from '../dish-template';
import { BUTTER, CITRUS, FLOUR, NUTS, SWEET_SPICE, SYRUP } from './common-slots';
import { HEAT_MODERATE_OVEN } from './common-steps';

const SUGAR: Slot = { accepts: ['sugar'], fallbacks: ['sugar'], portion: [30, 'g'] };
const CREAM: Slot = { accepts: [...YOGHURTS, 'cream', 'crème fraîche', 'mascarpone'] };

export const DESSERTS: readonly DishTemplate[] = [
  {
    kindPattern: /fruit salad/,
    styles: ['fruit salad'],
    mealTypes: ['snack', 'breakfast'],
    isSweet: true,
    minutes: 10,
    title: '{fruit,softFruit:modifier} fruit salad',
    slots: {
      softFruit: { accepts: [...BERRIES, 'orange', 'grape', 'mango', 'banana'], fallbacks: ['orange', 'strawberry'] },
      fruit: { accepts: DESSERT_FRUITS, fallbacks: ['apple', 'raspberry'], maxCount: 2 },
      citrus: CITRUS,
      syrup: SYRUP,
      herb: { accepts: ['mint'] },
    },
    steps: [
      'Put the {fruit,softFruit} in a bowl.',
      '[Add a squeeze of {citrus}.] [Drizzle with the {syrup}.] Toss gently.',
      'Leave for 5 minutes, so that the flavours mingle.',
      '[Scatter with the {herb}.] Serve in small bowls.',
    ],
  },
  {
    kindPattern: /crumble/,
    styles: ['crumble', 'muffins'],
    mealTypes: ['snack'],
    isSweet: true,
    minutes: 40,
    title: '{fruit,nuts:modifier} crumble',
    slots: {
      fruit: { accepts: [...BAKING_FRUITS, ...BERRIES, 'rhubarb'], fallbacks: ['apple'], maxCount: 2, scale: 2 },
      flour: { ...FLOUR, accepts: ['flour', 'oat'], maxCount: 2, portion: [60, 'g'] },
      butter: { ...BUTTER, scale: 2 },
      sugar: SUGAR,
      nuts: NUTS,
      spice: SWEET_SPICE,
      cream: CREAM,
    },
    steps: [
      HEAT_MODERATE_OVEN,
      'Toss the {fruit,spice} with a spoonful of the {sugar} in a small baking dish.',
      'Rub the {butter} into the {flour} until clumpy, then mix in the rest of the {sugar}[ and the {nuts}].',
      'Scatter over the top and bake for 30 minutes, until golden and bubbling. [Serve with the {cream}.]',
    ],
  },
  {
    kindPattern: /baked/,
    styles: ['baked fruit'],
    mealTypes: ['snack', 'breakfast'],
    isSweet: true,
    minutes: 30,
    title: 'Baked {fruit} with {syrup,nuts,spice}',
    slots: {
      fruit: { accepts: [...BAKING_FRUITS, 'banana', 'rhubarb'], fallbacks: ['pear'], scale: 2 },
      syrup: { ...SYRUP, fallbacks: ['honey', 'maple syrup'], scale: 2 },
      nuts: NUTS,
      spice: SWEET_SPICE,
      butter: { accepts: ['butter'], scale: 0.5 },
      cream: CREAM,
    },
    steps: [
      `${HEAT_MODERATE_OVEN} Arrange the {fruit} in a small baking dish.`,
      'Top with the {syrup,butter,spice,nuts}.',
      'Bake for 20 minutes, basting once, until soft and sticky. Serve warm[ with the {cream}].',
    ],
  },
  {
    kindPattern: /squares/,
    styles: ['biscuits', 'no-bake bites'],
    mealTypes: ['snack', 'breakfast'],
    isSweet: true,
    minutes: 40,
    title: 'Chewy {oats:modifier} squares[ with {additions}]',
    slots: {
      oats: { accepts: ['oat'], fallbacks: ['oat'] },
      butter: { ...BUTTER, scale: 2 },
      syrup: { ...SYRUP, fallbacks: ['honey', 'maple syrup'], scale: 2 },
      additions: {
        accepts: [...DRIED_FRUITS, ...NUTS_AND_SEEDS, ...NUT_BUTTERS, 'chocolate', 'banana'],
        maxCount: 2,
        scale: 0.7,
      },
      spice: SWEET_SPICE,
    },
    steps: [
      `${HEAT_MODERATE_OVEN} Line a small tin with baking paper.`,
      'Melt the {butter} with the {syrup}, then take off the heat and stir in the {oats,additions,spice}.',
      'Press firmly into the tin and bake for 18 minutes, until golden at the edges.',
      'Cool in the tin for 15 minutes, then cut into squares.',
    ],
  },
];
