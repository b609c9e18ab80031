import { act, screen } from '@testing-library/react-native';
import { renderApp, renderRecipeDetail, renderRecipeSet, restartApp } from '@tests/support/app/render-app';
import { openTab, pressButton, setOnline, toggleAllergy } from '@tests/support/app/screen-actions';
import { TEST_USER } from '@tests/support/backend/fake-auth-gateway';
import {
  createCookedEntry,
  createProfileRecord,
  createRecipe,
  createShoppingItem,
  createDailyPick,
} from '@tests/support/create-records';

const RECIPE = createRecipe({ favourite: true });
const RECORDS = {
  recipes: [RECIPE],
  cooked: [createCookedEntry({ recipeId: RECIPE.id })],
  shopping: [createShoppingItem({ recipeId: RECIPE.id })],
  dailyPicks: [createDailyPick('2027-07-15', RECIPE)],
};

async function openProfileRow(name: RegExp) {
  await openTab('Profile');
  await pressButton(name);
}

const SCREENS = [
  ['Recipes', () => openTab('Recipes')],
  ['Today', () => openTab('Today')],
  ['Shopping', () => openTab('Shopping')],
  ['Favourites', () => openProfileRow(/^Favourites/)],
  ['Cooked history', () => openProfileRow(/^Cooked history/)],
];

describe.each(SCREENS)('%s', (_name, openScreen) => {
  it('displays an allowed recipe offline', async () => {
    await setOnline(await renderRecipeSet([RECIPE], RECORDS), false);

    await openScreen();

    expect(screen.getByText(RECIPE.title)).toBeOnTheScreen();
  });

  it('hides the recipe after an allergy is added offline', async () => {
    await setOnline(await renderRecipeSet([RECIPE], RECORDS), false);

    await toggleAllergy('Eggs');
    await openScreen();

    expect(screen.queryByText(RECIPE.title)).toBeNull();
  });
});

it.each([/^Favourites/, /^Cooked history/])('%s displays the number of hidden recipes', async (rowName) => {
  await renderApp({ ...RECORDS, profile: [createProfileRecord('diet', 'vegan')] });

  await openProfileRow(rowName);

  expect(screen.getByText('1 hidden because of your current profile.')).toBeOnTheScreen();
});

it('does not offer to resume cooking a recipe that a new allergy excludes', async () => {
  await renderRecipeDetail(RECIPE);
  for (const name of ['Start cooking', 'Leave cook mode', 'Back']) await pressButton(name);
  await screen.findByLabelText(/^Resume cooking/);

  await toggleAllergy('Eggs');

  expect(screen.queryByLabelText(/^Resume cooking/)).toBeNull();
});

it.each([
  ['Recipe detail', []],
  ['Cook mode', ['Start cooking']],
])('%s hides the open recipe when an allergy arrives from another device', async (_name, buttonNames) => {
  const { remoteRecordStore } = await renderRecipeDetail(RECIPE);
  for (const name of buttonNames) await pressButton(name);

  await act(() =>
    remoteRecordStore.pushRecord(
      { userId: TEST_USER.id, collection: 'profile' },
      createProfileRecord('allergy', 'egg'),
    ),
  );

  expect(await screen.findByText("This recipe isn't available")).toBeOnTheScreen();
});

describe('with an unreadable profile record', () => {
  async function restartWithCorruptAllergy() {
    const allergy = createProfileRecord('allergy', 'peanut');
    const dependencies = await renderRecipeSet([RECIPE], { profile: [allergy] });
    await setOnline(dependencies, false);
    const allergyKey = [...dependencies.storage.values.keys()].find((key) => key.endsWith(allergy.id));
    dependencies.storage.values.set(allergyKey, '{');
    await restartApp(dependencies);
    return dependencies;
  }

  it('still displays the pantry', async () => {
    await restartWithCorruptAllergy();

    expect(await screen.findByText('Egg')).toBeOnTheScreen();
  });

  it('displays recipes only after the profile is fetched again', async () => {
    const dependencies = await restartWithCorruptAllergy();
    await openTab('Recipes');
    expect(screen.queryByText(RECIPE.title)).toBeNull();

    await setOnline(dependencies, true);

    expect(await screen.findByText(RECIPE.title)).toBeOnTheScreen();
  });
});
