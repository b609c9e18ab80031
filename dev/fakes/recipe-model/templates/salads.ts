import {
  BAKING_FRUITS,
  BERRIES,
  CANNED_PULSES,
  FRESH_TOMATOES,
  GRAINS,
  LEAFY_GREENS,
  SALAD_CHEESES,
  SALAD_LEAVES,
  SALAD_VEGETABLES,
  TENDER_VEGETABLES,
  WOK_PROTEINS,
} from '../data/food-groups';
import type { DishTemplate } from '../dish-template';
import { CITRUS, DRESSING_ACID, NUTS, OIL, SOFT_HERB, WARM_SPICES } from './common-slots';
import { COOK_GRAIN } from './common-steps';

const MAKE_DRESSING =
  'In a large bowl, whisk the {oil,mustard}[ with a good dash of {acid}]. [Season with {seasonings}.]';
const DRESSING_SLOTS = { acid: DRESSING_ACID, mustard: { accepts: ['mustard'] }, oil: { ...OIL, scale: 2 } } as const;

export const SALADS: readonly DishTemplate[] = [
  {
    kindPattern: /salad/,
    styles: ['salad'],
    mealTypes: ['lunch', 'snack'],
    minutes: 10,
    suitsAccompaniments: true,
    title: '{protein,vegetables,cheese,onion,herb:modifier} salad',
    slots: {
      protein: { accepts: [...CANNED_PULSES, 'cooked chicken', 'tuna', 'tinned tuna', 'sardine', 'smoked salmon'] },
      vegetables: {
        accepts: [...SALAD_VEGETABLES, ...SALAD_LEAVES],
        fallbacks: ['tomato', 'cucumber'],
        maxCount: 3,
        scale: 1.3,
      },
      cheese: { accepts: SALAD_CHEESES },
      onion: { accepts: ['spring onion', 'onion', 'shallot'], portion: [0.5], preparation: 'Thinly slice the {}.' },
      pickles: { accepts: ['olive', 'caper', 'sun-dried tomato'] },
      herb: { accepts: ['parsley', 'basil', 'mint', 'dill'] },
      ...DRESSING_SLOTS,
    },
    steps: [
      MAKE_DRESSING,
      'Add the {protein,vegetables,onion,pickles} and toss gently.',
      'Leave for 2 minutes to take up the flavours, then [scatter over the {cheese,herb} and ]serve.',
    ],
  },
  {
    kindPattern: /salad/,
    styles: ['salad'],
    mealTypes: ['lunch', 'dinner'],
    minutes: 15,
    title: 'Warm {protein,vegetables:modifier} salad',
    slots: {
      protein: { accepts: [...WOK_PROTEINS, 'halloumi', 'bacon', 'chorizo', 'fish'], fallbacks: [] },
      leaves: { accepts: SALAD_LEAVES, fallbacks: ['lettuce', 'rocket'] },
      vegetables: { accepts: SALAD_VEGETABLES, maxCount: 2 },
      nuts: NUTS,
      ...DRESSING_SLOTS,
    },
    steps: [
      'Fry the {protein} in a little of the {oil} over a medium-high heat for {protein:minutes} minutes, until golden and cooked through.',
      MAKE_DRESSING,
      'Toss in the {leaves,vegetables}, top with the warm {protein}[ and the {nuts}] and serve.',
    ],
  },
  {
    kindPattern: /salad/,
    styles: ['salad'],
    mealTypes: ['lunch'],
    minutes: 15,
    title: '{vegetables,cheese:modifier} salad with soft-boiled {eggs}',
    slots: {
      eggs: { accepts: ['egg'], fallbacks: [], portion: [3] },
      vegetables: {
        accepts: [...SALAD_LEAVES, 'avocado', 'radish', ...FRESH_TOMATOES],
        fallbacks: ['watercress'],
        maxCount: 2,
        scale: 1.3,
      },
      cheese: { accepts: ['feta', 'parmesan', 'blue cheese'] },
      pickles: { accepts: ['olive', 'caper', 'anchovy'] },
      herb: SOFT_HERB,
      ...DRESSING_SLOTS,
    },
    steps: [
      'Lower the {eggs} into a pan at a rolling boil and cook for 7 minutes.',
      'Cool under the cold tap, then peel and halve.',
      MAKE_DRESSING,
      'Toss in the {vegetables,pickles}, then top with the {eggs,cheese,herb}.',
    ],
  },
  {
    kindPattern: /salad/,
    styles: ['salad'],
    mealTypes: ['lunch', 'dinner'],
    minutes: 10,
    title: '{fruit,cheese,nuts:modifier} salad',
    slots: {
      fruit: { accepts: [...BAKING_FRUITS, ...BERRIES, 'orange', 'grape', 'mango', 'pomegranate'], fallbacks: [] },
      leaves: { accepts: SALAD_LEAVES, fallbacks: ['rocket', 'lettuce'] },
      cheese: { accepts: [...SALAD_CHEESES, 'brie'] },
      nuts: { ...NUTS, fallbacks: ['walnut', 'pumpkin seed'] },
      ...DRESSING_SLOTS,
    },
    steps: [
      'Shake the {nuts} in a dry pan over a medium heat for 3 minutes, until fragrant.',
      MAKE_DRESSING,
      'Toss in the {leaves,fruit}, then scatter over the {cheese,nuts}.',
    ],
  },
  {
    kindPattern: /bowl/,
    styles: ['grain bowl'],
    mealTypes: ['lunch', 'dinner'],
    minutes: 25,
    suitsAccompaniments: true,
    title: '{protein,vegetables,cheese:modifier} {grain:modifier} bowl',
    slots: {
      grain: { accepts: GRAINS, fallbacks: ['couscous', 'quinoa'] },
      protein: { accepts: ['chicken', 'fish', 'tofu', 'halloumi', ...CANNED_PULSES] },
      vegetables: {
        accepts: [...TENDER_VEGETABLES, ...LEAFY_GREENS, 'aubergine', 'sweetcorn', 'edamame'],
        fallbacks: ['courgette', 'bell pepper'],
        maxCount: 2,
      },
      topping: { accepts: ['avocado', 'cucumber', 'radish', 'pomegranate'] },
      cheese: { accepts: ['feta', "goat's cheese"], scale: 0.75 },
      sauce: { accepts: ['hummus', 'tahini', 'yoghurt'] },
      spices: WARM_SPICES,
      citrus: CITRUS,
      oil: OIL,
    },
    steps: [
      COOK_GRAIN,
      'Meanwhile, heat the {oil} in a frying pan. [Fry the {protein} for {protein:minutes} minutes, until cooked through, then set aside.]',
      'Fry the {vegetables}[ with the {spices}] for {vegetables:minutes} minutes, until tender, and season.',
      'Spoon the {grain} into bowls and top with the {protein,vegetables,topping,cheese}. [Add a spoonful of the {sauce}.] [Finish with a squeeze of {citrus}.]',
    ],
  },
];
