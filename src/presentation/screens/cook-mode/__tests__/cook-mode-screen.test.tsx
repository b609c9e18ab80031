import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { renderRecipeDetail, restartApp } from '@tests/support/app/render-app';
import { pressButton } from '@tests/support/app/screen-actions';
import { createIngredient, createRecipe, TEST_TIME } from '@tests/support/create-records';

const MINUTE_MS = 60_000;
const RECIPE = createRecipe({
  ingredients: [createIngredient('basmati rice', 150, 'g'), createIngredient('egg', 2)],
  steps: ['Simmer the rice for 10-12 minutes.', 'Fry the eggs for 3 minutes.', 'Serve.'],
});

async function renderCookMode() {
  const dependencies = await renderRecipeDetail(RECIPE);
  await pressButton('Start cooking');
  return dependencies;
}

it("displays only the step's ingredients, for the chosen servings", async () => {
  await renderRecipeDetail(RECIPE);
  await pressButton('Fewer servings');

  await pressButton('Start cooking');

  expect(screen.getByText(/75 g basmati rice/)).toBeOnTheScreen();
  expect(screen.queryByText(/1 egg/)).toBeNull();
});

it('keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();

  await renderCookMode();

  expect(useKeepAwake).toHaveBeenCalled();
});

it('schedules a notification for the end of a timer', async () => {
  const { notificationScheduler } = await renderCookMode();

  await pressButton('Start timer, 10:00');

  expect(notificationScheduler.schedule).toHaveBeenCalledWith(
    expect.objectContaining({ deliverAt: TEST_TIME + 10 * MINUTE_MS }),
  );
});

it('runs the timers of two steps at once', async () => {
  const { clock } = await renderCookMode();
  await pressButton(/^Start timer/);
  await pressButton('Next step');
  await pressButton(/^Start timer/);

  clock.getTime.mockReturnValue(TEST_TIME + MINUTE_MS);

  expect(await screen.findByText('Step 1 · 9:00')).toBeOnTheScreen();
  expect(await screen.findByText('2:00')).toBeOnTheScreen();
});

it('resumes the step and its timer after the app was closed', async () => {
  const dependencies = await renderCookMode();
  await pressButton('Next step');
  await pressButton(/^Start timer/);
  dependencies.clock.getTime.mockReturnValue(TEST_TIME + 2 * MINUTE_MS);

  await restartApp(dependencies);
  await pressButton('Resume cooking Weeknight supper');

  expect(screen.getByRole('button', { name: 'Pause, 1:00' })).toBeOnTheScreen();
});

it('resumes a recipe that a new set has replaced', async () => {
  const { backendApi } = await renderCookMode();
  backendApi.generateRecipes.mockResolvedValue({ recipes: [createRecipe({ title: 'Another supper' })] });
  for (const name of ['Leave cook mode', 'Back', 'Find new recipes']) await pressButton(name);
  await screen.findByText('Another supper');

  await pressButton('Resume cooking Weeknight supper');

  expect(screen.getByText('Simmer the rice for 10-12 minutes.')).toBeOnTheScreen();
});

it('alerts on another screen when notifications are denied', async () => {
  const { clock, notificationScheduler } = await renderCookMode();
  notificationScheduler.requestPermission.mockResolvedValue('denied');
  await pressButton(/^Start timer/);
  await pressButton('Leave cook mode');

  clock.getTime.mockReturnValue(TEST_TIME + 10 * MINUTE_MS);

  expect(await screen.findByText('The timer for step 1 has finished.')).toBeOnTheScreen();
});

it('schedules the notification again after exact alarms are allowed', async () => {
  const { notificationScheduler } = await renderCookMode();
  notificationScheduler.requestPermission.mockResolvedValueOnce('inexact');
  await pressButton(/^Start timer/);

  await pressButton('Allow');

  expect(notificationScheduler.schedule).toHaveBeenCalledTimes(2);
});

it('keeps a running timer after "I cooked this"', async () => {
  const { clock } = await renderCookMode();
  for (const name of [/^Start timer/, 'Next step', 'Next step', 'I cooked this', 'Done']) await pressButton(name);

  clock.getTime.mockReturnValue(TEST_TIME + 10 * MINUTE_MS);

  expect(await screen.findByText('The timer for step 1 has finished.')).toBeOnTheScreen();
});

it('ends with "I cooked this", after which there is nothing to resume', async () => {
  await renderCookMode();

  for (const name of ['Next step', 'Next step', 'I cooked this', 'Done']) await pressButton(name);

  expect(screen.getByRole('button', { name: 'Start cooking' })).toBeOnTheScreen();
});
