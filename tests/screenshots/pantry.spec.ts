import {
  chooseGalleryPhoto,
  pressButton,
  SAMPLE_PHOTO_PATH,
  typeIngredients,
  waitForText,
} from '../support/browser/page-actions';
import { openSeededAccount } from '../support/browser/seed-account';
import {
  captureAboveKeyboard,
  captureScreen,
  failCallable,
  stallCallable,
  stubCallable,
  test,
} from './support/capture-screen';
import { createFlaggedPantry, createSampleAccount, LONGEST_NAME } from './support/sample-account';

test('pantry', async ({ page, context }) => {
  await openSeededAccount(page, createSampleAccount());
  await waitForText(page, 'Courgettes');
  await captureScreen(page, 'pantry');
  await pressButton(page, /^Courgettes/);
  await captureScreen(page, 'pantry-edit');
  await context.setOffline(true);
  await pressButton(page, 'Delete');
  await captureScreen(page, 'pantry-offline-undo');
  await pressButton(page, 'Search your pantry');
  await page.getByRole('textbox').fill('saffron');
  await waitForText(page, 'No matches');
  await pressButton(page, 'Undo');
  await captureScreen(page, 'pantry-search-empty');
});

test('pantry warnings', async ({ page }) => {
  await openSeededAccount(page, { ...createSampleAccount(), pantry: createFlaggedPantry() });
  await waitForText(page, LONGEST_NAME);
  await captureScreen(page, 'pantry-warnings');
  await pressButton(page, /^Grandma/);
  await page.getByRole('textbox', { name: 'What is it?' }).fill('chut');
  await captureScreen(page, 'pantry-edit-unknown');
  await captureAboveKeyboard(page, 'pantry-edit');
});

test('typing', async ({ page }) => {
  await openSeededAccount(page, createSampleAccount());
  await typeIngredients(page, `4 eggs, 1 bag spinach, brocoli, no milk, 0 lemons, ${LONGEST_NAME}`);
  await captureScreen(page, 'typing');
  await captureAboveKeyboard(page, 'typing');
  await pressButton(page, 'Review items');
  await captureScreen(page, 'review-typed');
  await pressButton(page, /^Edit Lemons/);
  await captureScreen(page, 'review-edit');
  await page.getByLabel('Add something we missed').fill('milk');
  await captureAboveKeyboard(page, 'review');
  await page.keyboard.press('Escape');
  await captureScreen(page, 'review-discard');
});

/** Replaces the browser's recogniser, which needs a hosted service. Runs in the page. */
function installFakeRecognizer() {
  class FakeRecognizer extends EventTarget {
    start() {
      const result = Object.assign([{ transcript: 'I have two eggs spinach and half an onion', confidence: 1 }], {
        isFinal: false,
      });
      setTimeout(() => this.dispatchEvent(Object.assign(new Event('result'), { resultIndex: 0, results: [result] })));
    }
    abort() {}
  }
  Object.assign(window, { SpeechRecognition: FakeRecognizer, webkitSpeechRecognition: FakeRecognizer });
}

test('voice', async ({ page }) => {
  await page.addInitScript(installFakeRecognizer);
  await openSeededAccount(page);
  await pressButton(page, 'Speak');
  await captureScreen(page, 'voice');
  await page.getByRole('button', { name: 'Hold to talk' }).hover();
  await page.mouse.down();
  await waitForText(page, 'Listening…');
  await captureScreen(page, 'voice-listening');
});

test('voice without a recogniser', async ({ page }) => {
  await page.addInitScript('delete window.SpeechRecognition; delete window.webkitSpeechRecognition');
  await openSeededAccount(page);
  await pressButton(page, 'Speak');
  await captureScreen(page, 'voice-unavailable');
});

test('photo', async ({ page, context }) => {
  await openSeededAccount(page);
  await pressButton(page, 'Photo');
  await chooseGalleryPhoto(page, SAMPLE_PHOTO_PATH);
  await captureScreen(page, 'photo');
  await stallCallable(page, 'recognizeImages');
  await pressButton(page, 'Find ingredients');
  await captureScreen(page, 'photo-loading');
  await pressButton(page, 'Cancel');
  await stubCallable(page, 'recognizeImages', { result: [] });
  await pressButton(page, 'Find ingredients');
  await waitForText(page, 'No food found');
  await captureScreen(page, 'photo-no-food');
  await failCallable(page, 'recognizeImages', { code: 'model_unavailable' });
  await pressButton(page, 'Find ingredients');
  await waitForText(page, "isn't responding");
  await captureScreen(page, 'photo-error');
  await context.setOffline(true);
  await waitForText(page, "You're offline");
  await captureScreen(page, 'photo-offline');
  await context.setOffline(false);
  await page.unroute('**/recognizeImages');
  await pressButton(page, 'Try again');
  await waitForText(page, 'We found');
  await captureScreen(page, 'review-photo');
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('photo', async ({ page }) => {
    await openSeededAccount(page);
    await pressButton(page, 'Photo');
    await waitForText(page, 'The camera is off');
    await captureScreen(page, 'photo-denied');
  });
});
