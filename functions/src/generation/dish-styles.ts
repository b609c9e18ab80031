import type { MealType } from '@domain/recipes/recipe';
import type { Flavour } from './get-flavour';

const SWEET_MAIN_STYLES = ['salad', 'grain bowl', 'pancakes', 'tray bake', 'sandwich', 'rice dish', 'bake'];

/** Each list is longer than RECIPE_SET_SIZE, so that a set filtered to one meal type still varies and rotates. */
export const DISH_STYLES: Record<Flavour, Record<MealType, readonly string[]>> = {
  savoury: {
    breakfast: ['omelette', 'hash', 'toast', 'scramble', 'breakfast wrap', 'savoury pancakes', 'breakfast bake'],
    lunch: ['salad', 'soup', 'sandwich', 'grain bowl', 'frittata', 'wrap', 'noodles'],
    dinner: ['stir-fry', 'tray bake', 'pasta', 'curry', 'bake', 'rice dish', 'stew', 'skillet'],
    snack: ['fritters', 'dip', 'roasted bites', 'bruschetta', 'skewers', 'stuffed vegetables', 'quesadilla'],
  },
  sweet: {
    breakfast: ['porridge', 'pancakes', 'smoothie', 'yoghurt bowl', 'sweet toast', 'granola', 'compote'],
    lunch: SWEET_MAIN_STYLES,
    dinner: SWEET_MAIN_STYLES,
    snack: ['fruit salad', 'crumble', 'baked fruit', 'muffins', 'no-bake bites', 'pudding', 'biscuits'],
  },
};
