import {
  CURED_MEATS,
  FRESH_TOMATOES,
  LEAFY_GREENS,
  NUTS_AND_SEEDS,
  ONIONS,
  SYRUPS,
  TOPPING_CHEESES,
} from '../data/food-groups';
import type { Slot } from '../dish-template';

export const OIL: Slot = { accepts: [], fallbacks: ['olive oil', 'vegetable oil'] };
export const NEUTRAL_OIL: Slot = { accepts: [], fallbacks: ['vegetable oil', 'olive oil'] };
export const BUTTER_OR_OIL: Slot = { ...OIL, accepts: ['butter'] };
export const WATER: Slot = { accepts: [], fallbacks: ['water'] };
export const STOCK: Slot = { accepts: ['stock'], fallbacks: ['water'] };
export const STOCK_CUBE: Slot = { accepts: ['stock cube'] };
export const EGGS: Slot = { accepts: ['egg'], fallbacks: ['egg'] };
export const MILK: Slot = {
  accepts: ['milk', 'oat milk', 'almond milk', 'soya milk', 'rice milk'],
  fallbacks: ['milk', 'oat milk', 'almond milk', 'rice milk'],
};
export const BUTTER: Slot = { accepts: ['butter', 'margarine', 'coconut oil'], fallbacks: ['butter', 'coconut oil'] };
export const FLOUR: Slot = { accepts: ['flour'], fallbacks: ['plain flour', 'gluten-free flour'] };
export const BREAD: Slot = { accepts: ['bread'], fallbacks: ['bread', 'gluten-free bread'] };
export const TORTILLAS: Slot = { accepts: ['tortilla'], fallbacks: ['tortilla', 'corn tortilla'] };
export const ESSENTIAL_ONION: Slot = { accepts: ['onion', 'shallot', 'leek'], fallbacks: ['onion', 'celery'] };
export const SAUCE_TOMATOES: Slot = {
  accepts: ['tinned tomato', 'passata', ...FRESH_TOMATOES],
  fallbacks: ['tinned tomato'],
  portion: [400, 'g'],
};
export const DRESSING_ACID: Slot = {
  accepts: ['lemon', 'lime', 'vinegar'],
  fallbacks: ['lemon', 'vinegar'],
  isOmissible: true,
};

export const ONION: Slot = { accepts: ONIONS };
export const GARLIC: Slot = { accepts: ['garlic'] };
export const AROMATICS: Slot = { accepts: ['garlic', 'ginger', 'chilli'], maxCount: 3 };
export const GREENS: Slot = { accepts: LEAFY_GREENS };
export const GREENS_OR_PEAS: Slot = { accepts: [...LEAFY_GREENS, 'pea'] };
export const CURED_MEAT: Slot = { accepts: CURED_MEATS };
export const CHEESE: Slot = { accepts: TOPPING_CHEESES };
export const CITRUS: Slot = { accepts: ['lemon', 'lime'] };
export const SOFT_HERB: Slot = { accepts: ['parsley', 'basil', 'chive', 'dill'] };
export const WOODY_HERB: Slot = { accepts: ['thyme', 'rosemary', 'oregano', 'sage', 'dried herb'] };
export const WARM_SPICES: Slot = { accepts: ['cumin', 'paprika', 'chilli flake', 'harissa'], maxCount: 2 };
export const SIDE_BREAD: Slot = { accepts: ['bread', 'pitta'], scale: 0.5 };
export const NUTS: Slot = { accepts: NUTS_AND_SEEDS };
export const SYRUP: Slot = { accepts: SYRUPS };
export const SWEET_SPICE: Slot = { accepts: ['cinnamon', 'vanilla'] };
