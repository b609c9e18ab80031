import { timeoutManager } from '@tanstack/react-query';
import { configure, screen } from '@testing-library/react-native';
import { createCredentials, createEmulatorBackend } from '../backend/emulator-backend';
import { createTestDependencies } from '../create-test-dependencies';
import { launchApp } from './render-app';
import { addTypedItems, enterCredentials, findRecipes, pressButton } from './screen-actions';

declare const nodeFetchApi: object;

const backends: ReturnType<typeof createEmulatorBackend>[] = [];

// The first call of a function in the emulator takes several seconds.
configure({ asyncUtilTimeout: 30_000 });

// React Query's five-minute garbage collection timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeEach(() => {
  jest.useRealTimers();
  // Importing expo replaces fetch with a native module's, which cannot reach the emulators.
  Object.assign(globalThis, nodeFetchApi);
  // Network events arrive at any time, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(() => Promise.all(backends.map((backend) => backend.dispose())));

/** Opens the app on a new device, signed out, with the real Firebase adapters connected to the emulators. */
export async function launchEmulatorApp(requestGoogleIdToken?: () => Promise<string | null>) {
  const backend = createEmulatorBackend(requestGoogleIdToken);
  backends.push(backend);
  const dependencies = { ...createTestDependencies(), ...backend };
  await launchApp(dependencies);
  return dependencies;
}

/** Creates an account through the screens, skips onboarding, and types `pantryText` into the pantry. */
export async function renderNewAccount(pantryText = '') {
  const credentials = createCredentials();
  const dependencies = await launchEmulatorApp();
  await pressButton('Create account');
  await enterCredentials(credentials);
  await pressButton('Create account');
  await pressButton('Skip');
  await screen.findByText('Add what you have');
  if (pantryText !== '') await addTypedItems(pantryText);
  return { ...dependencies, credentials };
}

/** Makes the next generation return exactly `recipe`, and opens it. */
export async function openFixedRecipe({ backendApi }, recipe) {
  jest.spyOn(backendApi, 'generateRecipes').mockResolvedValueOnce({ recipes: [recipe] });
  await findRecipes();
  await pressButton(new RegExp(recipe.title));
}
