import { screen } from '@testing-library/react-native';
import { renderRecipeDetail, restartApp } from '@tests/support/app/render-app';
import {
  doubleTapButton,
  listRecipeTitles,
  openTab,
  pressButton,
  setOnline,
  toggleCheckbox,
} from '@tests/support/app/screen-actions';
import { createIngredient, createPantryItem, createProfileRecord, createRecipe } from '@tests/support/create-records';

const EGG_RECIPE = createRecipe({ ingredients: [createIngredient('egg', 4)], steps: ['Boil the eggs.', 'Serve.'] });
const MODEL_ESTIMATE = { kcal: 777, protein_g: 1, carbs_g: 2, fat_g: 3 };

function renderWithEggs(quantity: number) {
  return renderRecipeDetail(EGG_RECIPE, { pantry: [createPantryItem({ displayName: 'eggs', quantity })] });
}

async function goBackAndOpenTab(tabName: string) {
  await pressButton('Back');
  await openTab(tabName);
}

describe('servings', () => {
  it('returns exactly 1 tsp for 3 after going down to 1 serving and back', async () => {
    await renderRecipeDetail(createRecipe({ servings: 3, ingredients: [createIngredient('cumin', 1, 'tsp')] }));

    for (const name of ['Fewer servings', 'Fewer servings']) await pressButton(name);
    expect(screen.getByText('⅓ tsp')).toBeOnTheScreen();
    for (const name of ['More servings', 'More servings']) await pressButton(name);

    expect(screen.getByText('1 tsp')).toBeOnTheScreen();
  });

  it.each([
    [1, 'Fewer servings'],
    [12, 'More servings'],
  ])('at %d, disables "%s"', async (servings, name) => {
    await renderRecipeDetail(createRecipe({ servings }));

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('keeps the chosen number when the recipe is opened again', async () => {
    await renderWithEggs(4);

    for (const name of ['More servings', 'Back', /Weeknight supper/]) await pressButton(name);

    expect(screen.getByText('3 servings')).toBeOnTheScreen();
  });

  it('marks the shortfall of the chosen servings', async () => {
    await renderWithEggs(4);

    await pressButton('More servings');

    expect(screen.getByLabelText('Eggs, 6, Missing 2')).toBeOnTheScreen();
  });
});

describe('missing items', () => {
  it('adds 3 eggs to the list when the pantry has 1 of 4, also on a double tap', async () => {
    await renderWithEggs(1);

    await doubleTapButton('Add missing to list');
    await goBackAndOpenTab('Shopping');

    expect(screen.getByLabelText('Eggs, 3, Weeknight supper')).toBeOnTheScreen();
  });

  it('sends them to WhatsApp', async () => {
    const { shareGateway } = await renderWithEggs(1);

    await pressButton('Send missing via WhatsApp');

    expect(shareGateway.openUrl).toHaveBeenCalledWith(
      `whatsapp://send?text=${encodeURIComponent('Could you get:\n• eggs 3')}`,
    );
  });
});

describe('I cooked this', () => {
  it('previews the reduction', async () => {
    await renderWithEggs(6);

    await pressButton('I cooked this');

    expect(screen.getByText('6 → 2')).toBeOnTheScreen();
  });

  it('keeps one history entry after a double tap and a declined reduction', async () => {
    await renderWithEggs(6);

    await doubleTapButton('I cooked this');
    await pressButton('Leave pantry as it is');
    await goBackAndOpenTab('Profile');

    expect(screen.getByLabelText('Cooked history, 1 meal')).toBeOnTheScreen();
  });

  it('reduces the stock once on a double tap', async () => {
    await renderWithEggs(12);
    await pressButton('I cooked this');

    await doubleTapButton('Update pantry');
    await goBackAndOpenTab('Pantry');

    expect(screen.getByLabelText('Eggs, 8')).toBeOnTheScreen();
  });

  it.each([6, 4])('restores %d eggs on Undo', async (quantity) => {
    await renderWithEggs(quantity);
    await pressButton('I cooked this');
    await pressButton('Update pantry');

    await pressButton('Undo');
    await goBackAndOpenTab('Pantry');

    expect(screen.getByLabelText(`Eggs, ${quantity}`)).toBeOnTheScreen();
  });
});

it.each([
  ['egg', 'Per serving, calculated from USDA figures'],
  ['zorblat', 'Per serving, a rough estimate by AI'],
])('labels the nutrition of a recipe of %s "%s"', async (name, expectedLabel) => {
  await renderRecipeDetail(createRecipe({ ingredients: [createIngredient(name, 2)], nutrition: MODEL_ESTIMATE }));

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ['chicken thigh', /poultry to 74 °C/],
  ['minced beef', /minced meat to 71 °C/],
  ['pork chop', /pork to 63 °C, then rest it for 3 minutes/],
  ['cod', /fish to 63 °C/],
])('adds a doneness note for %s', async (name, expectedNote) => {
  await renderRecipeDetail(createRecipe({ ingredients: [createIngredient(name, 200, 'g')] }));

  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

it('names what was checked, and says to read labels', async () => {
  await renderRecipeDetail(EGG_RECIPE, {
    profile: [createProfileRecord('allergy', 'peanut'), createProfileRecord('diet', 'vegetarian')],
  });

  expect(
    screen.getByText('Checked for peanuts and a vegetarian diet. Read the labels on packaged food.'),
  ).toBeOnTheScreen();
});

it('shares the recipe as plain text, for the chosen servings', async () => {
  const { shareGateway } = await renderWithEggs(6);
  await pressButton('Fewer servings');

  await pressButton('Share recipe');

  expect(shareGateway.shareText).toHaveBeenCalledWith(
    'Weeknight supper\n1 serving · 20 min\n\nIngredients\n• 2 eggs\n\nSteps\n1. Boil the eggs.\n2. Serve.',
  );
});

it('lists a favourite in Profile after a restart offline', async () => {
  const dependencies = await renderWithEggs(6);
  await setOnline(dependencies, false);

  await toggleCheckbox('Save to favourites');
  await restartApp(dependencies);
  await openTab('Profile');
  await pressButton(/^Favourites/);

  expect(listRecipeTitles()).toEqual(['Weeknight supper']);
});
