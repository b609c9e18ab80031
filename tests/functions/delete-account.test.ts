import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { COLLECTION_NAMES } from '@domain/records/collections';
import type { FunctionsOptions } from '@functions/create-functions';
import { createReply } from './support/create-model-data';
import {
  auth,
  createTestFunctions,
  firestore,
  rejectWithEndpointError,
  SERVER_TIME,
} from './support/create-test-functions';

const USER_COLLECTION_NAMES = [...COLLECTION_NAMES, 'recognitionJobs', 'usage'];

async function createPopulatedAccount(overrides: Partial<FunctionsOptions> = {}) {
  const backend = createTestFunctions(overrides);
  await auth.createUser({ uid: backend.userId });
  await Promise.all(USER_COLLECTION_NAMES.map((name) => backend.userReference.collection(name).add({})));
  return backend;
}

async function hasAuthUser(uid: string) {
  return (await auth.getUsers([{ uid }])).users.length > 0;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('deleteAccount', () => {
  it('deletes every document and the Auth user', async () => {
    const backend = await createPopulatedAccount();

    await backend.deleteAccount();

    expect(await backend.userReference.listCollections()).toEqual([]);
    expect(await hasAuthUser(backend.userId)).toBe(false);
  });

  it('does not modify another account', async () => {
    const [backend, otherBackend] = await Promise.all([createPopulatedAccount(), createPopulatedAccount()]);

    await backend.deleteAccount();

    expect(await otherBackend.userReference.listCollections()).toHaveLength(USER_COLLECTION_NAMES.length);
    expect(await hasAuthUser(otherBackend.userId)).toBe(true);
  });

  it('writes a marker with only an expiry time before it deletes anything', async () => {
    const backend = await createPopulatedAccount();
    jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('unavailable'));

    await expect(backend.deleteAccount()).rejects.toThrow('unavailable');

    const marker = await firestore.doc(`deletedAccounts/${backend.userId}`).get();
    expect(marker.data()).toEqual({ expiresAt: Timestamp.fromMillis(SERVER_TIME + millisecondsInDay) });
    expect(await hasAuthUser(backend.userId)).toBe(true);
  });

  it.each([
    ['document deletion', () => jest.spyOn(firestore, 'recursiveDelete')],
    ['Auth user deletion', () => jest.spyOn(auth, 'deleteUser')],
  ])('completes when repeated after a failed %s', async (_, createSpy) => {
    const backend = await createPopulatedAccount();
    createSpy().mockRejectedValueOnce(new Error('unavailable'));
    await expect(backend.deleteAccount()).rejects.toThrow('unavailable');

    await backend.deleteAccount();

    expect(await backend.userReference.listCollections()).toEqual([]);
    expect(await hasAuthUser(backend.userId)).toBe(false);
  });

  it('succeeds when repeated after a completed deletion', async () => {
    const backend = await createPopulatedAccount();
    await backend.deleteAccount();

    await expect(backend.deleteAccount()).resolves.toBeUndefined();
  });

  it.each(['generateRecipes', 'recognizeImages'] as const)(
    'makes a later %s call fail without a write',
    async (name) => {
      const backend = await createPopulatedAccount();
      await backend.deleteAccount();

      await expect(backend[name]()).rejects.toMatchObject({ details: { code: 'session_expired' } });
      expect(await backend.userReference.listCollections()).toEqual([]);
    },
  );

  it('is not undone by a recognition that finishes after it', async () => {
    async function recognizeImage() {
      await backend.deleteAccount();
      return createReply({ detections: [] });
    }
    const backend = await createPopulatedAccount({ visionModel: { recognizeImage } });

    await backend.recognizeImages();

    expect(await backend.userReference.listCollections()).toEqual([]);
  });

  it('is not undone by a refund after it', async () => {
    async function recognizeImage() {
      await backend.deleteAccount();
      return rejectWithEndpointError();
    }
    const backend = await createPopulatedAccount({ visionModel: { recognizeImage } });

    await expect(backend.recognizeImages()).rejects.toMatchObject({ details: { code: 'model_unavailable' } });

    expect(await backend.userReference.listCollections()).toEqual([]);
  });
});
