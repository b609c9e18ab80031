import { act, screen } from '@testing-library/react-native';
import { AppError } from '@domain/app-error';
import { renderApp } from '@tests/support/app/render-app';
import { openTab, pressButton, setOnline, toggleAllergy } from '@tests/support/app/screen-actions';
import { createIngredient, createPantryItem, createRecipe } from '@tests/support/create-records';

declare function setTimeZone(timeZone: string): void;

const HOUR_MS = 60 * 60 * 1000;

async function renderAccount(pantry = [createPantryItem()], overrides = {}) {
  const dependencies = await renderApp({ pantry }, overrides);
  let recipeCount = 0;
  dependencies.backendApi.generateRecipes.mockImplementation(async () => ({
    recipes: Array.from({ length: 6 }, () => createRecipe({ title: `Supper ${++recipeCount}` })),
  }));
  return dependencies;
}

it('displays the expiring item that the pick uses', async () => {
  await renderAccount([createPantryItem({ name: 'spinach', useByDate: '2027-07-16' })]);

  await openTab('Today');

  expect(await screen.findByText('Uses up your spinach.')).toBeOnTheScreen();
});

it('says when the pick has been cooked', async () => {
  await renderAccount();
  await openTab('Today');

  for (const name of ['See recipe', 'I cooked this', 'Done', 'Back']) await pressButton(name);

  expect(screen.getByText('You cooked this today.')).toBeOnTheScreen();
});

it('displays the empty state when the pantry is empty', async () => {
  await renderAccount([]);

  await openTab('Today');

  expect(screen.getByText('Your pantry is empty')).toBeOnTheScreen();
});

it('adds a food that is in season to the shopping list', async () => {
  await renderAccount([]);
  await openTab('Today');

  await pressButton('Add Courgettes to the shopping list');

  expect(screen.getByLabelText('Shopping, 1 to buy')).toBeOnTheScreen();
});

it('makes the pick when the connection returns', async () => {
  const dependencies = await renderAccount();
  await setOnline(dependencies, false);
  await openTab('Today');
  await screen.findByText("Today's pick needs a connection");

  await setOnline(dependencies, true);

  expect(await screen.findByText('Supper 1')).toBeOnTheScreen();
});

it('does not repeat a failed generation when the tab is opened again', async () => {
  const { backendApi } = await renderAccount();
  backendApi.generateRecipes.mockRejectedValue(new AppError('timeout', 'deadline-exceeded'));
  await openTab('Today');
  await screen.findByText('No pick yet');

  await openTab('Pantry');
  await openTab('Today');

  expect(backendApi.generateRecipes).toHaveBeenCalledTimes(1);
});

it('replaces a pick that a new allergy excludes, without using a reroll', async () => {
  const { backendApi } = await renderAccount();
  const eggFreeRecipe = createRecipe({ title: 'Plain supper', ingredients: [createIngredient('rice')] });
  backendApi.generateRecipes.mockResolvedValue({ recipes: [createRecipe({ title: 'First supper' }), eggFreeRecipe] });
  await openTab('Today');
  await screen.findByText('First supper');

  await toggleAllergy('Eggs');
  await openTab('Today');

  expect(await screen.findByText('Plain supper')).toBeOnTheScreen();
  expect(screen.getByText('Another idea · 3 left')).toBeOnTheScreen();
});

describe('with the app left open', () => {
  it.each([
    ['America/Denver', '2027-07-15T16:00:00-06:00', 8],
    ['Pacific/Auckland', '2027-07-15T09:00:00+12:00', 15],
    // The 23-hour and 25-hour days on which daylight saving starts and ends.
    ['America/Denver', '2027-03-14T00:00:00-07:00', 23],
    ['America/Denver', '2027-11-07T00:00:00-06:00', 25],
  ])('in %s, rerolls spent at %s return at midnight, %d hours later', async (timeZone, startTime, hourCount) => {
    setTimeZone(timeZone);
    jest.setSystemTime(new Date(startTime));
    const midnight = Date.now() + hourCount * HOUR_MS;
    await renderAccount(undefined, { clock: { getTime: () => Date.now() } });
    await openTab('Today');
    for (const remainingCount of [3, 2, 1]) await pressButton(`Another idea · ${remainingCount} left`);

    await act(() => jest.advanceTimersByTimeAsync(midnight - Date.now() - 1));
    expect(screen.getByRole('button', { name: 'Another idea · 0 left' })).toBeDisabled();
    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(await screen.findByRole('button', { name: 'Another idea · 3 left' })).toBeEnabled();
  });
});
