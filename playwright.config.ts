import { defineConfig, type Project } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8181;
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

function createScreenshotProject(
  colorScheme: 'light' | 'dark',
  viewport: typeof REGULAR_PHONE,
  fontScale = 1,
): Project {
  return {
    name: `${colorScheme}-${viewport.width}x${viewport.height}${fontScale === 1 ? '' : '-large-text'}`,
    testDir: 'tests/screenshots',
    metadata: { fontScale },
    use: { colorScheme, viewport, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  };
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: REGULAR_PHONE,
    locale: 'en-GB',
    permissions: ['camera'],
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium'),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'preview', testDir: 'tests/preview' },
    { name: 'benchmark', testDir: 'benchmarks/screens', workers: 1 },
    createScreenshotProject('light', REGULAR_PHONE),
    createScreenshotProject('dark', REGULAR_PHONE),
    createScreenshotProject('light', SMALL_PHONE),
    createScreenshotProject('dark', SMALL_PHONE),
    createScreenshotProject('light', REGULAR_PHONE, 2),
  ],
  webServer: {
    // The benchmark identifies components by their unminified names.
    command: `npx expo export --platform web --no-minify && npx expo serve --port ${PREVIEW_PORT}`,
    cwd: 'dev',
    env: { EXPO_PUBLIC_EMULATOR_SUITE: 'test' },
    port: PREVIEW_PORT,
    timeout: 600_000,
  },
});
