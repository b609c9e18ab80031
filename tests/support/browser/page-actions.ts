import { expect, type Page } from '@playwright/test';

export const SAMPLE_PHOTO_PATH = 'dev/sample-photos/tomatoes-and-onion.jpg';

/** Uses the last match: an open sheet follows the screen in the document. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

export async function typeIngredients(page: Page, text: string) {
  await pressButton(page, 'Type');
  await page.getByRole('textbox', { name: 'Ingredients' }).fill(text);
}

export async function chooseGalleryPhoto(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await fileChooser).setFiles(path);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
}

export function getRecipeCards(page: Page) {
  return page.getByRole('button', { name: /Uses \d+ of your items/ });
}
