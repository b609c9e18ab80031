import { readFileSync } from 'node:fs';
import { createCredentials, createEmulatorBackend } from '@tests/support/backend/emulator-backend';
import { createGenerationRequest, createRequestItems } from './support/create-model-data';

const backend = createEmulatorBackend();

afterAll(backend.dispose);

describe('the dev entry point in the Functions emulator', () => {
  beforeAll(() => backend.auth.createAccount(createCredentials()));

  it('generates six recipes', async () => {
    const request = createGenerationRequest({ pantry: createRequestItems(['egg', 'spinach', 'feta']) });

    expect((await backend.backendApi.generateRecipes(request)).recipes).toHaveLength(6);
  });

  it('recognises the sample photo', async () => {
    const images = [readFileSync('dev/sample-photos/tomatoes-and-onion.jpg', 'base64')];

    expect(await backend.backendApi.recognizeImages({ images })).toMatchObject([{ name: 'tomato' }, { name: 'onion' }]);
  });

  it('delivers the code of an expected failure to the app', async () => {
    const request = createGenerationRequest({ pantry: createRequestItems(['salt']) });

    await expect(backend.backendApi.generateRecipes(request)).rejects.toMatchObject({ code: 'no_usable_items' });
  });
});
