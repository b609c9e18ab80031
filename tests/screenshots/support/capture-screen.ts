import { expect, test as baseTest, type Page } from '@playwright/test';

/** The insets of a phone with a notch, and of a small phone with only a status bar. */
const REGULAR_INSETS = { top: 47, bottom: 34 };
const SMALL_INSETS = { top: 20, bottom: 0 };
/** Deferred content renders, lists measure their rows and images decode after the first frame. */
const SETTLE_TIME_MS = 200;
const KEYBOARD_TO_SCREEN_HEIGHT_RATIO = 0.42;

export function stubCallable(page: Page, name: string, json: object, status = 200) {
  return page.route(`**/${name}`, (route) => route.fulfill({ status, json }));
}

export function failCallable(page: Page, name: string, details: object) {
  return stubCallable(page, name, { error: { status: 'UNAVAILABLE', message: 'Stubbed failure', details } }, 503);
}

export function stallCallable(page: Page, name: string) {
  return page.route(`**/${name}`, () => undefined);
}

export const test = baseTest.extend({
  page: async ({ page, viewport }, runTest) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport!.height > 600 ? REGULAR_INSETS : SMALL_INSETS,
    });
    await stubCallable(page, 'getDevStatus', { result: { usesFakeModels: false } });
    await runTest(page);
  },
});

/** Approximates the system font scale, which a browser lacks. Runs in the page. */
function scaleText(fontScale: number) {
  const maxFontSize = 44;
  const elements = [...document.querySelectorAll<HTMLElement>('[style*=Figtree]:not([data-scaled])')];
  for (const element of elements.filter((candidate) => !candidate.closest('[role=tab]'))) {
    const fontSize = parseFloat(element.style.fontSize);
    const scale = Math.min(fontScale, maxFontSize / fontSize);
    element.style.fontSize = `${fontSize * scale}px`;
    element.style.lineHeight = `${parseFloat(element.style.lineHeight) * scale}px`;
    element.dataset.scaled = 'true';
  }
}

export async function captureScreen(page: Page, name: string) {
  const { project } = test.info();
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.evaluate(scaleText, project.metadata.fontScale);
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
}

/** Captures the area that a phone's keyboard leaves, and checks that the focused field is inside it. */
export async function captureAboveKeyboard(page: Page, name: string) {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width, height: Math.round(height * (1 - KEYBOARD_TO_SCREEN_HEIGHT_RATIO)) });
  await captureScreen(page, `${name}-keyboard`);
  await expect(page.locator(':focus')).toBeInViewport({ ratio: 0.9 });
  await page.setViewportSize({ width, height });
}
