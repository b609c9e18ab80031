import { TENDER_VEGETABLES } from '../data/food-groups';
import type { DishTemplate, Slot } from '../dish-template';
import {
  BUTTER_OR_OIL,
  CHEESE,
  CURED_MEAT,
  EGGS,
  ESSENTIAL_ONION,
  GARLIC,
  GREENS,
  GREENS_OR_PEAS,
  OIL,
  ONION,
  SAUCE_TOMATOES,
  SIDE_BREAD,
  SOFT_HERB,
  WARM_SPICES,
} from './common-slots';
import { FRY_FILLING, HEAT_MODERATE_OVEN } from './common-steps';

const EGG_DISH_PATTERN = /frittata|omelette|scrambled|baked egg|egg bites/;
const SPLASH_OF_MILK: Slot = { accepts: ['milk'], portion: [2, 'tbsp'] };

const FILLING_SLOTS = {
  meat: CURED_MEAT,
  vegetables: { accepts: TENDER_VEGETABLES },
  greens: GREENS,
  onion: ONION,
  herb: SOFT_HERB,
  oil: BUTTER_OR_OIL,
};

export const EGG_DISHES: readonly DishTemplate[] = [
  {
    kindPattern: EGG_DISH_PATTERN,
    styles: ['frittata'],
    mealTypes: ['lunch', 'dinner', 'breakfast'],
    minutes: 25,
    title: '{meat,vegetables,greens,cheese,onion:modifier} frittata',
    slots: { eggs: EGGS, milk: SPLASH_OF_MILK, cheese: CHEESE, ...FILLING_SLOTS, greens: GREENS_OR_PEAS },
    steps: [
      'Heat the grill to high. Beat the {eggs,milk}[ with a pinch of {seasonings}].',
      FRY_FILLING,
      'Pour in the {eggs}[ and scatter over the {cheese}]. Cook over a low heat for 5 minutes, until the edges have set.',
      'Grill for 3 minutes, until puffed and set in the middle. [Scatter with the {herb}.] Slice and serve warm or cold.',
    ],
  },
  {
    kindPattern: EGG_DISH_PATTERN,
    styles: ['omelette'],
    mealTypes: ['breakfast', 'lunch'],
    minutes: 15,
    title: '{meat,vegetables,greens,cheese,onion,herb:modifier} omelette',
    slots: { eggs: EGGS, cheese: CHEESE, ...FILLING_SLOTS },
    steps: [
      'Beat the {eggs}[ and the {herb}][ with a pinch of {seasonings}].',
      FRY_FILLING,
      'Pour in the {eggs} and cook for 3 minutes, drawing the edges into the middle, until just set.',
      '[Scatter over the {cheese}.] Fold in half, leave in the pan for 1 minute and serve straight away.',
    ],
  },
  {
    kindPattern: EGG_DISH_PATTERN,
    styles: ['scramble'],
    mealTypes: ['breakfast', 'lunch'],
    minutes: 10,
    title: 'Scrambled {eggs}[ with {fish,meat,vegetables,greens,cheese,herb}]',
    slots: {
      eggs: EGGS,
      milk: SPLASH_OF_MILK,
      fish: { accepts: ['smoked salmon'] },
      cheese: CHEESE,
      bread: SIDE_BREAD,
      ...FILLING_SLOTS,
      onion: { accepts: ['spring onion'] },
    },
    steps: [
      'Beat the {eggs,milk}[ with a pinch of {seasonings}].',
      FRY_FILLING,
      'Turn the heat to low, pour in the {eggs} and stir slowly for 2 minutes, until softly set.',
      'Take off the heat[ and fold in the {fish,cheese,herb}]. Serve at once[ with the {bread}].',
    ],
  },
  {
    kindPattern: EGG_DISH_PATTERN,
    styles: ['scramble', 'omelette'],
    mealTypes: ['breakfast', 'lunch'],
    minutes: 15,
    title: 'Scrambled {tofu}[ with {vegetables,greens,herb}]',
    slots: {
      tofu: { accepts: ['tofu'], fallbacks: [], preparation: 'Pat the {} dry and break it up with a fork.' },
      spices: { accepts: ['turmeric', 'cumin', 'paprika'], maxCount: 2 },
      bread: SIDE_BREAD,
      ...FILLING_SLOTS,
      meat: { accepts: [] },
    },
    steps: [
      FRY_FILLING,
      'Add the {tofu,spices} and fry for 5 minutes, until hot and golden in places.',
      'Season well[, stir in the {herb}] and serve[ with the {bread}].',
    ],
  },
  {
    kindPattern: /shakshuka/,
    styles: ['skillet'],
    mealTypes: ['dinner', 'lunch', 'breakfast'],
    minutes: 30,
    title: '{vegetables,greens,cheese:modifier} shakshuka',
    slots: {
      eggs: EGGS,
      tomatoes: SAUCE_TOMATOES,
      vegetables: { accepts: ['bell pepper', 'courgette', 'aubergine'] },
      greens: GREENS,
      cheese: { accepts: ['feta', "goat's cheese"] },
      onion: ESSENTIAL_ONION,
      garlic: GARLIC,
      spices: { ...WARM_SPICES, fallbacks: ['cumin', 'paprika'] },
      herb: { accepts: ['coriander', 'parsley'] },
      bread: SIDE_BREAD,
      oil: OIL,
    },
    steps: [
      'Heat the {oil} in a frying pan and soften the {onion,vegetables} for {onion,vegetables:minutes} minutes. Stir in the {garlic,spices}.',
      'Add the {tomatoes}, season and simmer for 10 minutes, until thick. [Stir in the {greens} to wilt.]',
      'Make hollows with a spoon and crack in the {eggs}. Cover and cook gently for 6 minutes, until just set.',
      '[Scatter over the {cheese,herb}.] Serve from the pan[ with the {bread}].',
    ],
  },
  {
    kindPattern: EGG_DISH_PATTERN,
    styles: ['breakfast bake'],
    mealTypes: ['breakfast', 'lunch', 'dinner'],
    minutes: 25,
    title: 'Baked {eggs}[ with {meat,vegetables,greens,cheese}]',
    slots: {
      eggs: EGGS,
      cheese: CHEESE,
      cream: { accepts: ['cream', 'crème fraîche'] },
      bread: SIDE_BREAD,
      ...FILLING_SLOTS,
    },
    steps: [
      HEAT_MODERATE_OVEN,
      FRY_FILLING,
      'Tip into a small baking dish, crack in the {eggs} and season. [Top with the {cream,cheese}.]',
      'Bake for 12 minutes, until just set. [Scatter with the {herb}.] Serve hot[ with the {bread}].',
    ],
  },
  {
    kindPattern: EGG_DISH_PATTERN,
    styles: [],
    mealTypes: ['snack', 'breakfast'],
    minutes: 30,
    title: '{meat,vegetables,greens,cheese:modifier} {eggs:modifier} bites',
    slots: { eggs: { ...EGGS, portion: [3] }, cheese: { ...CHEESE, scale: 0.5 }, ...FILLING_SLOTS },
    steps: [
      `${HEAT_MODERATE_OVEN} Grease a non-stick tin with individual holes, or a few ramekins.`,
      FRY_FILLING,
      'Beat the {eggs}[ with the {cheese,herb}], season and stir in everything from the pan.',
      'Divide between the holes and bake for 15 minutes, until risen and set. Cool a little before turning out.',
    ],
  },
];
