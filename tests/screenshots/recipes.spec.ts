import { expect } from '@playwright/test';
import { getRecipeCards, openTab, pressButton, waitForText } from '../support/browser/page-actions';
import { openSeededAccount } from '../support/browser/seed-account';
import { createShoppingItem } from '../support/create-records';
import { captureScreen, failCallable, stallCallable, test } from './support/capture-screen';
import { createSampleAccount, LONGEST_NAME } from './support/sample-account';

test('empty tabs', async ({ page }) => {
  await openSeededAccount(page);
  for (const tab of ['Pantry', 'Recipes', 'Today', 'Shopping']) {
    await openTab(page, tab);
    await captureScreen(page, `${tab.toLowerCase()}-empty`);
  }
});

test('loading tabs', async ({ page }) => {
  await stallCallable(page, 'generateRecipes');
  await openSeededAccount(page, createSampleAccount());
  await openTab(page, 'Recipes');
  await waitForText(page, 'No recipes yet');
  await captureScreen(page, 'recipes-first-visit');
  await pressButton(page, 'Find recipes');
  await captureScreen(page, 'recipes-loading');
  await openTab(page, 'Today');
  await captureScreen(page, 'today-loading');
});

test('recipes', async ({ page, context }) => {
  await openSeededAccount(page, createSampleAccount());
  await pressButton(page, 'Find recipes');
  await expect(getRecipeCards(page)).toHaveCount(6);
  await captureScreen(page, 'recipes');
  await failCallable(page, 'generateRecipes', { code: 'model_unavailable' });
  await pressButton(page, 'Find new recipes');
  await waitForText(page, "isn't responding");
  await captureScreen(page, 'recipes-error');
  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await captureScreen(page, 'recipes-offline');
  await pressButton(page, /^Maximum time/);
  await captureScreen(page, 'recipes-filter');
  await page.getByRole('radio', { name: '15 min' }).click();
  await pressButton(page, /^Meal type/);
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await page.getByRole('checkbox', { name: 'No missing items' }).click();
  await captureScreen(page, 'recipes-no-matches');
});

test('failed first generation', async ({ page }) => {
  await failCallable(page, 'generateRecipes', { code: 'model_unavailable' });
  await openSeededAccount(page, createSampleAccount());
  await pressButton(page, 'Find recipes');
  await waitForText(page, "isn't responding");
  await captureScreen(page, 'recipes-first-error');
});

test('no valid recipes for the filters', async ({ page }) => {
  await failCallable(page, 'generateRecipes', { code: 'no_valid_recipes' });
  await openSeededAccount(page, createSampleAccount());
  await openTab(page, 'Recipes');
  await page.getByRole('checkbox', { name: 'No missing items' }).click();
  await pressButton(page, 'Find new recipes');
  await waitForText(page, 'Clear filters');
  await captureScreen(page, 'recipes-filter-error');
});

test('today after cooking the pick', async ({ page }) => {
  await openSeededAccount(page, createSampleAccount());
  await openTab(page, 'Today');
  await pressButton(page, 'See recipe');
  await pressButton(page, 'I cooked this');
  await pressButton(page, 'Update pantry');
  await pressButton(page, 'Back');
  await page.getByText('You cooked this today.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-cooked');
});

test('today', async ({ page, context }) => {
  await openSeededAccount(page, createSampleAccount());
  await waitForText(page, 'Courgettes');
  await context.setOffline(true);
  await openTab(page, 'Today');
  await waitForText(page, 'needs a connection');
  await captureScreen(page, 'today-offline');
  await failCallable(page, 'generateRecipes', {
    code: 'generation_quota_exceeded',
    resetsAt: new Date().setUTCHours(24, 0, 0, 0),
  });
  await context.setOffline(false);
  await waitForText(page, 'The limit resets');
  await captureScreen(page, 'today-quota');
  await page.unroute('**/generateRecipes');
  await pressButton(page, 'Try again');
  await waitForText(page, 'See recipe');
  await captureScreen(page, 'today');
  for (const remainingCount of [3, 2, 1]) await pressButton(page, `Another idea · ${remainingCount} left`);
  await page.getByText('New ideas arrive at midnight').scrollIntoViewIfNeeded();
  await captureScreen(page, 'today-no-rerolls');
});

test('recipe detail and cook mode', async ({ page }) => {
  await openSeededAccount(page, createSampleAccount());
  await openTab(page, 'Profile');
  await pressButton(page, /^Favourites/);
  await getRecipeCards(page).click();
  await captureScreen(page, 'detail');
  await page.getByText('Cook poultry').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-steps');
  await pressButton(page, 'Start cooking');
  await pressButton(page, /^Start timer/);
  await pressButton(page, 'Next step');
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await captureScreen(page, 'cook-mode');
  await pressButton(page, 'Leave cook mode');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'cook-mode-resume');
  await pressButton(page, /^Resume cooking/);
  await pressButton(page, 'Next step');
  await captureScreen(page, 'cook-mode-last-step');
  await pressButton(page, 'I cooked this');
  await captureScreen(page, 'cooked');
});

test('shopping', async ({ page }) => {
  await openSeededAccount(page, createSampleAccount());
  await openTab(page, 'Shopping');
  await waitForText(page, 'Bananas');
  await captureScreen(page, 'shopping');
});

test('shopping with the longest names and an input error', async ({ page }) => {
  const shopping = [
    createShoppingItem({ name: LONGEST_NAME, qty: 200, unit: 'g' }),
    createShoppingItem({ name: LONGEST_NAME, qty: 1, unit: 'cup' }),
    createShoppingItem({ name: LONGEST_NAME, qty: 2, unit: 'jar', checked: true }),
    createShoppingItem({ name: 'milk', checked: true }),
    createShoppingItem({ name: 'satay sauce' }),
  ];
  await openSeededAccount(page, { ...createSampleAccount(), shopping });
  await openTab(page, 'Shopping');
  await page.getByLabel('Add an item').fill('0 eggs');
  await pressButton(page, 'Add');
  await captureScreen(page, 'shopping-error');
});
