import { CANNED_PULSES, FRESH_TOMATOES, MEATS, ROOT_VEGETABLES } from '../data/food-groups';
import type { DishTemplate } from '../dish-template';
import { CITRUS, EGGS, FLOUR, GARLIC, OIL } from './common-slots';
import { HEAT_OVEN } from './common-steps';

export const SAVOURY_SNACKS: readonly DishTemplate[] = [
  {
    kindPattern: /fritters/,
    styles: ['fritters', 'savoury pancakes'],
    mealTypes: ['snack', 'lunch', 'breakfast'],
    minutes: 20,
    title: '{vegetables,cheese,herb:modifier} fritters',
    slots: {
      vegetables: {
        accepts: ['courgette', 'sweetcorn', 'carrot', 'pea', 'spinach', 'cabbage'],
        fallbacks: ['sweetcorn', 'courgette'],
        portion: [180, 'g'],
        preparation: 'Finely chop the {} and squeeze dry.',
      },
      cheese: { accepts: ['feta', 'cheese', 'parmesan'], scale: 0.75 },
      eggs: { ...EGGS, portion: [2] },
      leavening: { accepts: ['baking powder', 'bicarbonate of soda'] },
      flour: { ...FLOUR, scale: 0.5 },
      onion: { accepts: ['spring onion'] },
      herb: { accepts: ['mint', 'dill', 'parsley', 'chive', 'coriander'] },
      dip: { accepts: ['yoghurt', 'soured cream', 'hot sauce'] },
      oil: OIL,
    },
    steps: [
      'Beat the {eggs} with the {flour,leavening} until smooth. Stir in the {vegetables,cheese,onion,herb}, then season.',
      'Heat the {oil} in a frying pan over a medium heat. Drop in heaped spoonfuls and flatten them.',
      'Fry for 4 minutes on each side, until golden and cooked through. Serve hot[ with the {dip}].',
    ],
  },
  {
    kindPattern: /dip/,
    styles: ['dip'],
    mealTypes: ['snack'],
    minutes: 10,
    title: '{base,herb,citrus:modifier} dip with {dippers}',
    slots: {
      base: {
        accepts: [...CANNED_PULSES, 'avocado', 'feta', 'cream cheese', 'ricotta', 'cottage cheese', 'yoghurt'],
        fallbacks: ['chickpea', 'avocado'],
      },
      dippers: {
        accepts: ['carrot', 'cucumber', 'bell pepper', 'celery', 'radish', 'pitta'],
        fallbacks: ['carrot', 'cucumber'],
        maxCount: 2,
        preparation: 'Cut the {} into strips.',
      },
      citrus: { ...CITRUS, fallbacks: ['lemon', 'lime'] },
      garlic: { ...GARLIC, scale: 0.5 },
      tahini: { accepts: ['tahini'] },
      herb: { accepts: ['coriander', 'parsley', 'mint', 'dill', 'chive'] },
      spices: { accepts: ['cumin', 'paprika'], scale: 0.5 },
      oil: OIL,
    },
    steps: [
      'Blend or mash the {base,garlic,tahini} with a good squeeze of {citrus} for 1 minute, loosening with a splash of water if needed.',
      'Season to taste, spoon into a bowl and top with the {oil,herb,spices}.',
      'Serve with the {dippers} for scooping.',
    ],
  },
  {
    kindPattern: /roasted/,
    styles: ['roasted bites'],
    mealTypes: ['snack'],
    minutes: 35,
    title: 'Roasted {base}[ with {spices,cheese,dip}]',
    slots: {
      base: {
        accepts: [
          'chickpea',
          'cauliflower',
          'broccoli',
          'brussels sprout',
          'potato',
          'beetroot',
          'aubergine',
          'courgette',
          'vegetable',
          ...ROOT_VEGETABLES,
        ],
        fallbacks: [],
      },
      spices: { accepts: ['paprika', 'cumin', 'rosemary', 'thyme', 'harissa'] },
      cheese: { accepts: ['parmesan'] },
      dip: { accepts: ['yoghurt', 'soured cream', 'mayonnaise', 'tahini'] },
      oil: OIL,
    },
    steps: [
      `${HEAT_OVEN} Pat the {base} dry, toss with the {oil,spices} and season.`,
      'Spread out on a tray and roast for 25 minutes, shaking halfway, until well browned at the edges.',
      '[Toss with the {cheese}.] Serve hot[ with the {dip}].',
    ],
  },
  {
    kindPattern: /skewers/,
    styles: ['skewers'],
    mealTypes: ['snack', 'dinner', 'lunch'],
    minutes: 25,
    title: '{protein,vegetables:modifier} skewers',
    slots: {
      protein: { accepts: [...MEATS, 'halloumi', 'paneer', 'tofu'], fallbacks: ['halloumi', 'tofu'], scale: 0.8 },
      vegetables: {
        accepts: ['courgette', 'bell pepper', 'mushroom', ...FRESH_TOMATOES, 'onion'],
        fallbacks: ['bell pepper', 'courgette'],
        maxCount: 2,
        preparation: 'Cut the {} into bite-sized pieces.',
      },
      spices: { accepts: ['paprika', 'cumin', 'oregano', 'harissa'] },
      citrus: CITRUS,
      dip: { accepts: ['yoghurt', 'hummus'] },
      oil: OIL,
    },
    steps: [
      'Heat the grill to high. Toss the {protein,vegetables} with the {oil,spices}, season and thread on to skewers.',
      'Grill for 12 minutes, turning often, until charred at the edges and cooked through.',
      '[Add a squeeze of {citrus}.] Serve hot[ with the {dip}].',
    ],
  },
];
