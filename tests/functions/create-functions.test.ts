import type { CallableRequest } from 'firebase-functions/v2/https';
import { createTestFunctions } from './support/create-test-functions';

describe.each([
  { name: 'generateRecipes', expectedSecrets: [{ key: 'MODEL_API_KEY' }] },
  { name: 'recognizeImages', expectedSecrets: [{ key: 'MODEL_API_KEY' }] },
  { name: 'deleteAccount', expectedSecrets: [] },
] as const)('$name', ({ name, expectedSecrets }) => {
  const callable = createTestFunctions({ modelSecrets: ['MODEL_API_KEY'] }).functions[name];

  it('rejects a signed-out caller', async () => {
    await expect(callable.run({ data: null } as CallableRequest)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('limits its instance count', () => {
    expect(callable.__endpoint.maxInstances).toBeGreaterThan(0);
  });

  it('is bound to the model secret only if it calls a model', () => {
    expect(callable.__endpoint.secretEnvironmentVariables ?? []).toEqual(expectedSecrets);
  });
});
