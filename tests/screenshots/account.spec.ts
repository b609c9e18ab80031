import { randomUUID } from 'node:crypto';
import { openTab, pressButton, waitForText } from '../support/browser/page-actions';
import { enterCredentials, openSeededAccount } from '../support/browser/seed-account';
import { captureAboveKeyboard, captureScreen, test } from './support/capture-screen';
import { createSampleAccount } from './support/sample-account';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await waitForText(page, 'Forgot password?');
  await captureScreen(page, 'sign-in');
  await enterCredentials(page, { email: 'nobody@example.com', password: 'incorrect' });
  await captureAboveKeyboard(page, 'sign-in');
  await pressButton(page, 'Sign in');
  await waitForText(page, "don't match");
  await captureScreen(page, 'sign-in-error');
  await page.route('**/accounts:signInWithPassword*', () => undefined);
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-loading');
});

test('onboarding', async ({ page }) => {
  await page.route('**/google.firestore.v1.Firestore/**', (route) => route.abort());
  await page.goto('/');
  await pressButton(page, 'Create account');
  await enterCredentials(page, { email: `${randomUUID()}@example.com`, password: randomUUID() });
  await pressButton(page, 'Create account');
  await waitForText(page, 'Fetching your profile');
  await captureScreen(page, 'profile-loading');
  await page.unroute('**/google.firestore.v1.Firestore/**');

  await page.getByRole('radio', { name: 'Vegetarian' }).click();
  await captureScreen(page, 'onboarding-diet');
  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'Tree nuts' }).click();
  await captureScreen(page, 'onboarding-allergies');
  await pressButton(page, 'Next');
  await page.getByLabel('Add a food you dislike').fill('olives, coriander');
  await pressButton(page, 'Add');
  await page.getByLabel('Add a food you love').fill('lem');
  await captureScreen(page, 'onboarding-tastes');
  await captureAboveKeyboard(page, 'onboarding-tastes');
});

test('profile', async ({ page, context }) => {
  await openSeededAccount(page, createSampleAccount());
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await pressButton(page, /^Diet/);
  await page.getByRole('radio', { name: 'Halal' }).click();
  await captureScreen(page, 'profile-diet');
  await pressButton(page, 'Done');
  await pressButton(page, /^Allergies/);
  await page.getByLabel('Add another allergy').fill('gingerr');
  await captureAboveKeyboard(page, 'profile-allergies');
  await pressButton(page, 'Add');
  await page.getByText('Keep "gingerr"').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-allergies');
  await pressButton(page, 'Did you mean ginger?');
  await pressButton(page, 'Done');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'profile-delete-account');
  await pressButton(page, 'Keep my account');
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Southern' }).click();
  await captureScreen(page, 'profile-offline');
  await pressButton(page, 'Sign out');
  await waitForText(page, 'not synced yet');
  await captureScreen(page, 'profile-sign-out');
});

for (const [suffix, records] of [
  ['', createSampleAccount()],
  ['-empty', {}],
] as const) {
  test(`favourites and history${suffix}`, async ({ page }) => {
    await openSeededAccount(page, records);
    await openTab(page, 'Profile');
    await pressButton(page, /^Favourites/);
    await captureScreen(page, `favourites${suffix}`);
    await pressButton(page, 'Back');
    await pressButton(page, /^Cooked history/);
    await captureScreen(page, `history${suffix}`);
  });
}
