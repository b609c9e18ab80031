import type { IngredientCategory } from '@domain/ingredients/ingredient';
import type { Portion } from './foods';

/** How to serve a required food that no slot of the dish accepts. */
export interface Accompaniment {
  /** Applies when the food has no row in FOODS. */
  portion: Portion;
  /** A sentence in which {} stands for the food. */
  instruction: string;
}

const SERVE = 'Serve the {} on the side.';
const SCATTER = 'Scatter the {} over the top.';
const COOK = 'Cook the {} separately, as the packet directs, and serve alongside.';

export const DEFAULT_ACCOMPANIMENT: Accompaniment = { portion: [120, 'g'], instruction: 'Serve the {} alongside, cooked first unless sold ready to eat.' };

export const ACCOMPANIMENTS: Partial<Record<IngredientCategory, Accompaniment>> = {
  herb: { portion: [1, 'tsp'], instruction: 'Add the {} to taste.' },
  spice: { portion: [1, 'pinch'], instruction: 'Season to taste with the {}.' },
  oil: { portion: [2, 'tsp'], instruction: 'Finish with a little of the {}.' },
  condiment: { portion: [2, 'tbsp'], instruction: 'Add the {} to taste.' },
  baking: { portion: [1, 'tsp'], instruction: 'Add the {} as the packet directs.' },
  nut: { portion: [30, 'g'], instruction: SCATTER },
  seed: { portion: [1, 'tbsp'], instruction: SCATTER },
  cheese: { portion: [60, 'g'], instruction: SERVE },
  dairy: { portion: [60, 'g'], instruction: SERVE },
  sweet: { portion: [50, 'g'], instruction: SERVE },
  drink: { portion: [200, 'ml'], instruction: 'Serve the {} alongside, to drink.' },
  grain: { portion: [100, 'g'], instruction: COOK },
  pasta: { portion: [120, 'g'], instruction: COOK },
  pulse: { portion: [120, 'g'], instruction: COOK },
};
