import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restartApp } from '@tests/support/app/render-app';
import { launchEmulatorApp, openFixedRecipe, renderNewAccount } from '@tests/support/app/render-emulator-app';
import {
  addTypedItems,
  enterCredentials,
  findRecipes,
  listRecipeCards,
  listRecipeTitles,
  openTab,
  pressButton,
  reviewTypedItems,
  setOnline,
  submitText,
  toggleAllergy,
  toggleCheckbox,
} from '@tests/support/app/screen-actions';
import { createIngredient, createRecipe } from '@tests/support/create-records';

const FIVE_ITEMS = '2 courgettes, 6 eggs, 500 g rice, 3 onions, 200 g feta';

function listLabels(pattern: RegExp) {
  return screen.queryAllByLabelText(pattern).map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

/** Opens every card and returns the labels of all their ingredient rows. */
async function collectIngredientLabels() {
  const labels = [];
  for (const card of listRecipeCards()) {
    await fireEvent.press(card);
    labels.push(...listLabels(/, (Have|Staple|Missing.*)$/));
    await pressButton('Back');
  }
  return labels;
}

async function renderPeanutAllergyAccount() {
  const dependencies = await renderNewAccount(`peanut butter, bread, oats, bananas, ${FIVE_ITEMS}`);
  await toggleCheckbox('Star Peanut butter');
  await toggleAllergy('Peanuts');
  await openTab('Pantry');
  return dependencies;
}

it('acceptance 1: an empty pantry offers Photo, Type and Speak, and disables Find recipes', async () => {
  await renderNewAccount();

  expect(screen.getAllByRole('button', { name: /^(Photo|Type|Speak)$/, disabled: false })).toHaveLength(3);
  expect(screen.getByRole('button', { name: 'Find recipes' })).toBeDisabled();
});

it('acceptance 2: typed input is listed for review, and confirming adds 3 items', async () => {
  await renderNewAccount();

  await reviewTypedItems('3 eggs, spinach, feta');
  expect(listLabels(/^Edit /)).toEqual(['Edit Eggs, 3, Fridge', 'Edit Spinach, Fridge', 'Edit Feta, Fridge']);
  await pressButton('Add 3 items');

  await waitFor(() => expect(listLabels(/^Star /)).toEqual(['Star Eggs', 'Star Feta', 'Star Spinach']));
});

it('acceptance 3: a photo gives tomatoes and onions with a confidence, and a removed row is not added', async () => {
  await renderNewAccount();

  await pressButton('Photo');
  await pressButton('Take photo');
  await pressButton('Find ingredients');
  expect(await screen.findByLabelText(/^Edit Tomatoes, .* confidence$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Edit Onions, .* confidence$/)).toBeOnTheScreen();
  await pressButton('Remove Onions');
  await pressButton('Add 1 item');

  await waitFor(() => expect(listLabels(/^Star /)).toEqual(['Star Tomatoes']));
});

it('acceptance 4: no generated recipe lists peanut when the user has a peanut allergy', async () => {
  await renderPeanutAllergyAccount();

  await findRecipes();

  const ingredientLabels = await collectIngredientLabels();
  expect(ingredientLabels.length).toBeGreaterThan(6);
  expect(ingredientLabels.join()).not.toMatch(/peanut/i);
});

it('acceptance 4: the device drops a recipe with peanut butter that the server returned', async () => {
  const { backendApi } = await renderPeanutAllergyAccount();
  const recipes = [
    createRecipe({ title: 'Quick snack', ingredients: [createIngredient('bread'), createIngredient('peanut butter')] }),
    createRecipe({ title: 'Weeknight supper' }),
  ];
  jest.spyOn(backendApi, 'generateRecipes').mockResolvedValue({ recipes });

  await findRecipes();

  expect(listRecipeTitles()).toEqual(['Weeknight supper']);
});

it('acceptance 5: a generated set uses the starred courgette', async () => {
  await renderNewAccount(FIVE_ITEMS);
  await toggleCheckbox('Star Courgettes');

  await findRecipes();

  expect(await collectIngredientLabels()).toContainEqual(expect.stringMatching(/^Courgettes?, /));
});

it('acceptance 5: a card with the starred courgette ranks above an equally scored card without it', async () => {
  const { backendApi } = await renderNewAccount(FIVE_ITEMS);
  await toggleCheckbox('Star Courgettes');
  // Both score 7: 3 × 3 used − 2 × 1 missing, and 3 × 1 used + 4 × 1 starred.
  const recipes = [
    createRecipe({
      title: 'A supper',
      ingredients: ['egg', 'rice', 'feta', 'cumin'].map((name) => createIngredient(name)),
    }),
    createRecipe({ title: 'Grilled courgette', ingredients: [createIngredient('courgette')] }),
  ];
  jest.spyOn(backendApi, 'generateRecipes').mockResolvedValue({ recipes });

  await findRecipes();

  expect(listRecipeTitles()).toEqual(['Grilled courgette', 'A supper']);
});

it('acceptance 6: Add missing to list puts the 2 missing items in Shopping, linked to the recipe', async () => {
  const dependencies = await renderNewAccount('6 eggs');
  const ingredients = [createIngredient('egg', 2), createIngredient('lemon', 1), createIngredient('feta', 100, 'g')];
  await openFixedRecipe(dependencies, createRecipe({ title: 'Baked eggs', ingredients }));

  await pressButton('Add missing to list');
  await pressButton('Back');
  await openTab('Shopping');

  expect(listLabels(/, Baked eggs$/)).toEqual(['Lemon, 1, Baked eggs', 'Feta, 100 g, Baked eggs']);
});

it('acceptance 7: the share sheet opens with the formatted text when WhatsApp is not installed', async () => {
  const { shareGateway } = await renderNewAccount();
  shareGateway.openUrl.mockRejectedValue(new Error('No activity handles whatsapp://'));
  await openTab('Shopping');
  await submitText('Add an item', '2 lemons, 200 g feta, bread');

  await pressButton('Send list via WhatsApp');

  expect(shareGateway.shareText).toHaveBeenCalledWith('Could you get:\n• lemons 2\n• bread\n• feta 200 g');
});

it('acceptance 8: an item added offline survives a restart and appears on a second device', async () => {
  const firstDevice = await renderNewAccount();
  await setOnline(firstDevice, false);
  await addTypedItems('2 leeks');
  await restartApp(firstDevice);
  await screen.findByText('Leeks');
  const pushRecord = jest.spyOn(firstDevice.remoteRecordStore, 'pushRecord');

  await setOnline(firstDevice, true);
  await waitFor(() => Promise.all(pushRecord.mock.results.map(({ value }) => value)));
  await screen.unmount();
  await launchEmulatorApp();
  await enterCredentials(firstDevice.credentials);
  await pressButton('Sign in');

  expect(await screen.findByLabelText(/^Leeks, 2/)).toBeOnTheScreen();
});

it('acceptance 9: Another idea is disabled after 3 rerolls', async () => {
  const dependencies = await renderNewAccount(FIVE_ITEMS);
  await openTab('Today');
  for (const remainingCount of [3, 2, 1]) await pressButton(`Another idea · ${remainingCount} left`);

  await restartApp(dependencies);
  await openTab('Today');

  expect(await screen.findByRole('button', { name: /^Another idea/ })).toBeDisabled();
});

it('acceptance 10: cooking with 2 of 6 eggs leaves 4, and the history lists the recipe', async () => {
  const dependencies = await renderNewAccount('6 eggs');
  await openFixedRecipe(dependencies, createRecipe({ title: 'Baked eggs', ingredients: [createIngredient('egg', 2)] }));

  await pressButton('I cooked this');
  await pressButton('Update pantry');
  await pressButton('Back');

  await openTab('Pantry');
  expect(screen.getByLabelText('Eggs, 4')).toBeOnTheScreen();
  await openTab('Profile');
  await pressButton(/^Cooked history/);
  expect(screen.getByRole('button', { name: 'Baked eggs' })).toBeOnTheScreen();
});

it('acceptance 11: Speak opens the typing field with an explanation when the microphone is denied', async () => {
  const { speechRecognizer } = await renderNewAccount();
  speechRecognizer.requestAccess.mockResolvedValue('permission_denied');

  await pressButton('Speak');

  expect(await screen.findByLabelText('Ingredients')).toBeOnTheScreen();
  expect(screen.getByText(/isn't allowed to use the microphone/)).toBeOnTheScreen();
});
