/** Needs the slots oil, meat, onion, vegetables and greens. */
export const FRY_FILLING =
  'Heat the {oil} in a frying pan over a medium heat. [Fry the {meat,onion,vegetables} for {meat,onion,vegetables:minutes} minutes, stirring now and then.] [Add the {greens} and cook for {greens:minutes} minutes.]';

/** Needs the slots oil and protein. */
export const SEAR_PROTEIN =
  'Heat the {oil} in a wok or large frying pan over a high heat. [Fry the {protein} for {protein:minutes} minutes, until cooked through, then lift out on to a plate.]';

/** Needs the slot grain. */
export const COOK_GRAIN = '[Cook the {grain} as the packet directs, for about {grain:minutes} minutes.]';

export const HEAT_OVEN = 'Heat the oven to 200°C (400°F).';
export const HEAT_MODERATE_OVEN = 'Heat the oven to 180°C (350°F).';

/** Needs the slot grain. */
export const COOK_GRAIN_MEANWHILE =
  '[Meanwhile, cook the {grain} as the packet directs, for about {grain:minutes} minutes.]';
