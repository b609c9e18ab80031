import { createIngredient } from '@tests/support/create-records';
import { listStepIngredients } from '../step-ingredients';

const INGREDIENTS = ['basmati rice', 'coconut milk', 'feta', 'chicken thigh', 'chicken stock', 'zorblat'].map((name) =>
  createIngredient(name),
);

it.each([
  ['Add the milk and the rice.', ['coconut milk', 'basmati rice']],
  ['Scatter over the cheese.', ['feta']],
  ['Brown the chicken.', ['chicken thigh']],
  ['Pour in the stock.', ['chicken stock']],
  ['Stir in the Zorblat.', ['zorblat']],
  ['Heat the oven.', []],
])('listStepIngredients returns for "%s" the ingredients %j', (step, expectedNames) => {
  expect(listStepIngredients(step, INGREDIENTS).map(({ name }) => name)).toEqual(expectedNames);
});
