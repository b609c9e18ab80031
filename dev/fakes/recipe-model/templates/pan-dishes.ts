import {
  CURED_MEATS,
  GRAINS,
  LEAFY_GREENS,
  MEATS,
  MINCES,
  RICES,
  SIDE_VEGETABLES,
  WOK_PROTEINS,
  WOK_VEGETABLES,
} from '../data/food-groups';
import type { DishTemplate } from '../dish-template';
import { AROMATICS, CITRUS, EGGS, GARLIC, GREENS, NEUTRAL_OIL, NUTS, OIL, ONION, SOFT_HERB } from './common-slots';
import { COOK_GRAIN, SEAR_PROTEIN } from './common-steps';

const WOK_SLOTS = {
  protein: { accepts: [...WOK_PROTEINS, ...MINCES] },
  vegetables: { accepts: WOK_VEGETABLES, fallbacks: ['broccoli', 'bell pepper'], maxCount: 2 },
  greens: { accepts: ['spinach', 'kale', 'bean sprout', 'edamame'] },
  onion: { accepts: ['spring onion', 'onion', 'shallot'] },
  aromatics: AROMATICS,
  sauce: {
    accepts: ['soy sauce', 'tamari', 'oyster sauce', 'hoisin sauce', 'teriyaki sauce', 'miso'],
    fallbacks: ['soy sauce', 'tamari', 'lime juice'],
  },
  garnish: { accepts: ['sesame seed', 'sesame oil', 'cashew', 'peanut', 'coriander', 'hot sauce'], maxCount: 2 },
  oil: NEUTRAL_OIL,
} as const;

export const PAN_DISHES: readonly DishTemplate[] = [
  {
    kindPattern: /stir-fry/,
    styles: ['stir-fry'],
    mealTypes: ['dinner', 'lunch'],
    minutes: 20,
    title: '{protein,vegetables,greens:modifier} stir-fry',
    slots: {
      ...WOK_SLOTS,
      protein: { accepts: [...WOK_PROTEINS, ...MINCES], fallbacks: ['tofu', 'chicken breast', 'mushroom'] },
      grain: { accepts: RICES },
    },
    steps: [
      COOK_GRAIN,
      SEAR_PROTEIN,
      'Stir-fry the {onion,vegetables} for {vegetables:minutes} minutes, until just tender. [Add the {aromatics,greens} and toss for 2 minutes.]',
      'Return the {protein} to the pan with the {sauce} and toss until hot. [Finish with the {garnish}.] Season and serve[ over the {grain}].',
    ],
  },
  {
    kindPattern: /noodles/,
    styles: ['noodles'],
    mealTypes: ['lunch', 'dinner'],
    minutes: 15,
    title: '{protein,vegetables,greens:modifier} {noodles}',
    slots: { noodles: { accepts: ['noodle'], fallbacks: ['egg noodle', 'rice noodle'] }, ...WOK_SLOTS },
    steps: [
      'Boil the {noodles} for {noodles:minutes} minutes, then drain and rinse.',
      SEAR_PROTEIN,
      'Stir-fry the {onion,vegetables} for {vegetables:minutes} minutes, until just tender. [Add the {aromatics,greens} and toss for 2 minutes.]',
      'Toss in the {noodles,protein,sauce} until piping hot. [Finish with the {garnish}.] Season to taste and serve.',
    ],
  },
  {
    kindPattern: /fried/,
    styles: ['rice dish'],
    mealTypes: ['dinner', 'lunch'],
    minutes: 25,
    title: '{eggs:modifier}-fried {grain} with {protein,vegetables}',
    slots: {
      grain: { accepts: RICES, fallbacks: ['rice'] },
      eggs: { ...EGGS, portion: [2] },
      ...WOK_SLOTS,
      protein: { accepts: ['chicken', 'pork', 'prawn', 'ham', 'bacon', 'tofu'], scale: 0.7 },
      vegetables: {
        accepts: ['kimchi', 'pea', 'sweetcorn', 'spinach', ...WOK_VEGETABLES],
        fallbacks: ['pea', 'carrot'],
        maxCount: 2,
      },
      greens: { accepts: ['bean sprout', 'edamame'] },
    },
    steps: [
      `${COOK_GRAIN} Spread it on a plate to steam dry.`,
      SEAR_PROTEIN,
      'Stir-fry the {onion,vegetables,greens,aromatics} for {onion,vegetables,greens:minutes} minutes. Push to one side, crack in the {eggs} and stir until set.',
      'Add the {grain,protein,sauce} and toss for 3 minutes, until piping hot. [Finish with the {garnish}.] Season and serve.',
    ],
  },
  {
    kindPattern: /pan-fried/,
    styles: ['skillet'],
    mealTypes: ['dinner', 'lunch'],
    minutes: 20,
    title: 'Pan-fried {protein} with {vegetables}',
    slots: {
      protein: {
        accepts: [...MEATS, 'sausage', 'fish', 'prawn', 'scallop', 'squid', 'poultry', 'halloumi', 'tofu', 'tempeh'],
        fallbacks: ['chicken breast', 'halloumi', 'tofu'],
      },
      vegetables: {
        accepts: [...SIDE_VEGETABLES, ...LEAFY_GREENS, 'pea'],
        fallbacks: ['green bean', 'broccoli'],
        maxCount: 2,
        scale: 1.3,
      },
      garlic: GARLIC,
      butter: { accepts: ['butter'] },
      citrus: CITRUS,
      herb: SOFT_HERB,
      grain: { accepts: GRAINS, scale: 0.8 },
      oil: OIL,
    },
    steps: [
      COOK_GRAIN,
      'Heat the {oil} in a large frying pan over a medium-high heat. Season the {protein}.',
      'Fry for {protein:minutes} minutes, turning halfway, until cooked through. Lift out and keep warm.',
      'Add the {butter,vegetables,garlic} to the pan and cook for {vegetables:minutes} minutes, until tender.',
      'Return the {protein} to the pan[, add a squeeze of {citrus}][, scatter with the {herb}] and serve[ with the {grain}].',
    ],
  },
  {
    kindPattern: /hash/,
    styles: ['hash'],
    mealTypes: ['breakfast', 'lunch', 'dinner'],
    minutes: 30,
    title: '{meat,vegetables,greens,potato:modifier} hash',
    slots: {
      potato: { accepts: ['potato', 'sweet potato'], fallbacks: ['potato'] },
      meat: { accepts: [...CURED_MEATS, 'sausage'] },
      vegetables: { accepts: ['bell pepper', 'mushroom', 'cabbage', 'brussels sprout', 'courgette'] },
      greens: GREENS,
      eggs: { accepts: ['egg'], portion: [2] },
      onion: ONION,
      spices: { accepts: ['paprika'] },
      oil: { ...OIL, scale: 2 },
    },
    steps: [
      'Boil the {potato} for 6 minutes, until almost tender, then drain well.',
      'Heat the {oil} in a large frying pan and fry the {potato,meat,onion,vegetables} for 12 minutes, turning now and then, until crisp and cooked through.',
      '[Stir in the {greens,spices} and cook for 2 minutes.]',
      '[Make hollows, crack in the {eggs}, cover and cook for 4 minutes, until set.] Season and serve from the pan.',
    ],
  },
  {
    kindPattern: /sautéed/,
    styles: [],
    mealTypes: ['snack', 'lunch'],
    minutes: 10,
    title: 'Sautéed {vegetables}[ with {cheese,nuts,garlic,citrus}]',
    slots: {
      vegetables: {
        accepts: [...SIDE_VEGETABLES, ...LEAFY_GREENS, 'okra', 'carrot', 'pea', 'vegetable'],
        fallbacks: [],
        scale: 1.6,
      },
      garlic: GARLIC,
      cheese: { accepts: ['feta', 'parmesan', "goat's cheese"], scale: 0.6 },
      nuts: NUTS,
      citrus: CITRUS,
      oil: OIL,
    },
    steps: [
      'Heat the {oil} in a large frying pan over a medium-high heat.',
      'Add the {vegetables} and cook for {vegetables:minutes} minutes, tossing often, until tender. [Add the {garlic} for the last minute.]',
      'Season to taste[ and add a squeeze of {citrus}].',
      'Tip on to a warm plate[, scatter with the {cheese,nuts}] and serve.',
    ],
  },
];
