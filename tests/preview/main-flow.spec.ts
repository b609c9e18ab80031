import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import {
  chooseGalleryPhoto,
  getRecipeCards,
  pressButton,
  SAMPLE_PHOTO_PATH,
  typeIngredients,
} from '../support/browser/page-actions';
import { enterCredentials, openSeededAccount } from '../support/browser/seed-account';
import { createPantryItem } from '../support/create-records';

test('a new user adds items by text and by photo, and opens one of six recipes', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Create account');
  await enterCredentials(page, { email: `${randomUUID()}@example.com`, password: randomUUID() });
  await pressButton(page, 'Create account');
  await pressButton(page, 'Skip');

  await typeIngredients(page, '3 eggs, spinach, feta');
  await pressButton(page, 'Review items');
  await pressButton(page, 'Add 3 items');

  await pressButton(page, 'Photo');
  await chooseGalleryPhoto(page, SAMPLE_PHOTO_PATH);
  await pressButton(page, 'Find ingredients');
  await pressButton(page, 'Add 2 items');

  await pressButton(page, 'Find recipes');
  await expect(getRecipeCards(page)).toHaveCount(6);
  await getRecipeCards(page).first().click();

  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  await expect(page.getByLabel(/^(Eggs?|Spinach|Feta|Tomato(es)?|Onions?), .*Have$/).first()).toBeVisible();
});

test('the session and the pantry survive a restart while the server is unreachable', async ({ page, baseURL }) => {
  await openSeededAccount(page, { pantry: [createPantryItem({ name: 'feta' })] });
  await expect(page.getByText('Feta')).toBeVisible();
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );

  await page.reload();

  await expect(page.getByText('Feta')).toBeVisible();
});

test('a swipe to the left deletes only that pantry row', async ({ page }) => {
  await openSeededAccount(page, { pantry: [createPantryItem({ name: 'feta' }), createPantryItem({ name: 'milk' })] });
  await page.getByRole('checkbox', { name: 'Star Feta' }).hover();
  const { y } = (await page.getByText('Feta').boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Feta removed')).toBeVisible();
  await expect(page.getByText('Milk')).toBeInViewport({ ratio: 1 });
});

test('the dev entry displays a notice while the stand-in models are in use', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Development: stand-in models')).toBeInViewport();
});
