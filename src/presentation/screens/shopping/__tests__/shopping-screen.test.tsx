import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '@tests/support/app/render-app';
import { doubleTapButton, openTab, pressButton, submitText, toggleCheckbox } from '@tests/support/app/screen-actions';
import { createProfileRecord, createRecipe, createShoppingItem } from '@tests/support/create-records';

async function renderShopping(items = [], records = {}) {
  const dependencies = await renderApp({ shopping: items.map(createShoppingItem), ...records });
  await openTab('Shopping');
  return dependencies;
}

it('displays "Nothing to buy" when the list is empty', async () => {
  await renderShopping();

  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
});

it('displays 1 onion and 2 onions as one line of 3 that names both recipes', async () => {
  const recipes = [createRecipe({ title: 'Lunch' }), createRecipe({ title: 'Supper' })];

  await renderShopping(
    [
      { name: 'onion', qty: 1, recipeId: recipes[0].id },
      { name: 'onions', qty: 2, recipeId: recipes[1].id },
    ],
    { recipes },
  );

  expect(screen.getByRole('checkbox', { name: 'Onions, 3, Lunch, Supper' })).toBeOnTheScreen();
});

it('counts the unchecked lines on the tab', async () => {
  await renderShopping([{ name: 'onion' }, { name: 'onions' }, { name: 'milk' }, { name: 'feta', checked: true }]);

  expect(screen.getByLabelText('Shopping, 2 to buy')).toBeOnTheScreen();
});

it('flags an item that conflicts with an allergy', async () => {
  await renderShopping([{ name: 'pesto' }], { profile: [createProfileRecord('allergy', 'tree_nut')] });

  expect(screen.getByText('Conflicts with your allergies')).toBeOnTheScreen();
});

it('accepts a non-food', async () => {
  await renderShopping();

  await submitText('Add an item', 'toilet roll');

  expect(screen.getByRole('heading', { name: 'Household' })).toBeOnTheScreen();
});

it('leaves only the invalid part of the input in the field, with its reason', async () => {
  await renderShopping();

  await submitText('Add an item', 'milk, 0 eggs');

  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('0 eggs');
  expect(screen.getByText('The amount must be more than 0.')).toBeOnTheScreen();
});

it('restores the typed text when storage fails', async () => {
  const { storage } = await renderShopping();
  storage.setWritesFailing(true);

  await submitText('Add an item', 'milk');

  expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('milk');
});

it('saves an item while requests to the server hang', async () => {
  const dependencies = await renderShopping();
  dependencies.remoteRecordStore.setMode('hanging');

  await submitText('Add an item', 'milk');
  await restartApp(dependencies);

  expect(await screen.findByLabelText('Shopping, 1 to buy')).toBeOnTheScreen();
});

it('moves a checked item to the pantry once on a double tap', async () => {
  await renderShopping([{ name: 'eggs', qty: 6 }]);
  await toggleCheckbox('Eggs, 6');

  await doubleTapButton('Move to pantry: Eggs');
  await openTab('Pantry');

  expect(screen.getByRole('button', { name: 'Eggs, 6' })).toBeOnTheScreen();
});

it('moves all checked items to the pantry', async () => {
  await renderShopping([{ name: 'eggs', checked: true }, { name: 'feta', checked: true }, { name: 'milk' }]);

  await pressButton('Move all to pantry');
  await openTab('Pantry');

  expect(screen.getByText('2 items')).toBeOnTheScreen();
});

it('restores cleared items on Undo', async () => {
  await renderShopping([{ name: 'feta', checked: true }]);
  await pressButton('Clear checked');
  await screen.findByText('Nothing to buy');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Feta' })).toBeChecked();
});

it('sends only the unchecked items to WhatsApp', async () => {
  const { shareGateway } = await renderShopping([{ name: 'feta', checked: true }, { name: 'milk' }]);

  await pressButton('Send list via WhatsApp');

  expect(decodeURIComponent(shareGateway.openUrl.mock.lastCall[0])).toBe('whatsapp://send?text=Could you get:\n• milk');
});
