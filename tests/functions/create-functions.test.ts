import type { CallableRequest } from 'firebase-functions/v2/https';
import { createTestFunctions } from './support/create-test-functions';

describe.each([
  { name: 'generateRecipes', callsModel: true },
  { name: 'recognizeImages', callsModel: true },
  { name: 'deleteAccount', callsModel: false },
] as const)('$name', ({ name, callsModel }) => {
  const callable = createTestFunctions({ modelSecrets: ['MODEL_API_KEY'] }).functions[name];

  it('rejects a signed-out caller', async () => {
    await expect(callable.run({ data: null } as CallableRequest)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('limits its instance count', () => {
    expect(callable.__endpoint.maxInstances).toBeGreaterThan(0);
  });

  it('is bound to the model secret only if it calls a model', () => {
    expect(JSON.stringify(callable.__endpoint).includes('MODEL_API_KEY')).toBe(callsModel);
  });
});
