import { FLUSH_TIMEOUT_MS } from '@application/sync/sync-engine';
import { AppError } from '@domain/app-error';
import { FORMAT_VERSION } from '@domain/records/collections';
import { TEST_USER } from '@tests/support/backend/fake-auth-gateway';
import { flushPromises, launchMemoryDevice, type MemoryDevice } from '@tests/support/backend/memory-device';
import { createMemoryServer, type MemoryServer } from '@tests/support/backend/memory-server';
import { createPantryItem, createRecipe } from '@tests/support/create-records';

const OTHER_USER = { id: 'user-10', email: 'other@example.com' };
const item = createPantryItem({ id: 'egg' });
const ITEM_KEY = 'sprigpot/users/user-1/records/pantry/egg';

let server: MemoryServer;
let device: MemoryDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  device = await launchMemoryDevice(server);
});

async function savePendingItem(mode: 'hanging' | 'failing') {
  device.backend.remoteRecordStore.setMode(mode);
  await device.recordStore.saveRecords('pantry', [item]);
  await flushPromises();
}

describe('start', () => {
  it("opens the last user's session while Auth has not reported a user", async () => {
    await savePendingItem('hanging');
    jest.spyOn(device.backend.auth, 'observeUser').mockReturnValue(() => undefined);

    await device.launch();

    expect(device.getSession().user).toEqual(TEST_USER);
    expect(device.getState().records.pantry).toEqual([item]);
  });

  it('keeps the session when Auth reports the same user again', async () => {
    const session = device.getSession();

    device.backend.auth.setUser({ ...TEST_USER });
    await flushPromises();

    expect(device.getSession()).toBe(session);
  });

  it('opens the session when storage is full', async () => {
    device.storage.setWritesFailing(true);

    await device.launch();

    expect(device.sessionStore.getState().status).toBe('signedIn');
  });

  it('fails when storage cannot be read, and opens the session on retry', async () => {
    const getAllKeys = jest.spyOn(device.storage, 'getAllKeys').mockRejectedValue(new Error('database is locked'));
    await device.launch();
    await flushPromises();
    expect(device.sessionStore.getState()).toMatchObject({ status: 'failed', error: { code: 'storage_unreadable' } });

    getAllKeys.mockRestore();
    device.sessionStore.retry();
    await flushPromises();

    expect(device.sessionStore.getState().status).toBe('signedIn');
  });

  it('fails and changes nothing when a value has a newer format version', async () => {
    device.storage.values.set(ITEM_KEY, JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }));
    const expectedValues = new Map(device.storage.values);

    await device.launch();
    server.putRecords('pantry', [item]);
    await flushPromises();

    expect(device.sessionStore.getState()).toMatchObject({ error: { code: 'storage_format_unsupported' } });
    expect(device.storage.values).toEqual(expectedValues);
  });
});

describe('stop', () => {
  it.each(['hanging', 'failing'] as const)('clears every timer while requests are %s', async (mode) => {
    await savePendingItem(mode);
    void device.sessionStore.flushPendingWrites();

    device.stop();
    await flushPromises();

    expect(jest.getTimerCount()).toBe(0);
  });

  it('starts no listener when called while the session is opening', async () => {
    device.stop();
    const observeChanges = jest.spyOn(device.backend.remoteRecordStore, 'observeChanges');

    const stop = device.sessionStore.start();
    stop();
    await flushPromises();

    expect(observeChanges).not.toHaveBeenCalled();
  });

  it('completes a save that began before it', async () => {
    device.networkMonitor.setOnline(false);

    void device.recordStore.saveRecords('pantry', [item]);
    await device.launch();

    expect(device.getState().records.pantry).toEqual([item]);
  });
});

describe('flushPendingWrites', () => {
  it('pushes without waiting for the backoff', async () => {
    await savePendingItem('failing');
    device.backend.remoteRecordStore.setMode('available');

    await expect(device.sessionStore.flushPendingWrites()).resolves.toBe(0);

    expect(server.listRecords(TEST_USER.id, 'pantry')).toEqual([item]);
  });

  it('resolves with the pending count after FLUSH_TIMEOUT_MS when requests hang', async () => {
    await savePendingItem('hanging');

    const pendingCount = device.sessionStore.flushPendingWrites();
    await jest.advanceTimersByTimeAsync(FLUSH_TIMEOUT_MS);

    await expect(pendingCount).resolves.toBe(1);
  });

  it('resolves with the pending count at once while offline', async () => {
    await savePendingItem('failing');
    device.networkMonitor.setOnline(false);

    await expect(device.sessionStore.flushPendingWrites()).resolves.toBe(1);
  });
});

describe('signOut', () => {
  it("removes all of the user's values and no others", async () => {
    await savePendingItem('hanging');
    await device.getSession().recipeSetStore.saveValue({ recipes: [createRecipe()] });
    const otherUserKey = `sprigpot/users/${OTHER_USER.id}/cursors/pantry`;
    device.storage.values.set(otherUserKey, '');

    await device.sessionStore.signOut();

    expect(device.sessionStore.getState()).toEqual({ status: 'signedOut' });
    expect([...device.storage.values.keys()]).toEqual([otherUserKey]);
  });

  it('discards responses and saves that arrive afterwards', async () => {
    const session = device.getSession();
    await savePendingItem('hanging');
    server.putRecords('pantry', [createPantryItem()]);
    await device.sessionStore.signOut();

    device.backend.remoteRecordStore.setMode('available');
    await session.recipeSetStore.saveValue({ recipes: [createRecipe()] });
    await session.recordStore.saveRecords('recipes', [createRecipe()]);
    await flushPromises();

    expect(device.storage.values.size).toBe(0);
  });

  it('keeps the session and its data when Auth rejects', async () => {
    await savePendingItem('hanging');
    jest.spyOn(device.backend.auth, 'signOut').mockRejectedValue(new AppError('unknown', 'Persistence failed'));

    await expect(device.sessionStore.signOut()).rejects.toMatchObject({ code: 'unknown' });

    expect(device.getState().records.pantry).toEqual([item]);
  });

  it('signs out and rejects when the data cannot be removed', async () => {
    device.storage.setWritesFailing(true);

    await expect(device.sessionStore.signOut()).rejects.toMatchObject({ code: 'storage_failed' });

    expect(device.sessionStore.getState().status).toBe('signedOut');
  });
});

describe('a session that Auth ends', () => {
  beforeEach(async () => {
    await device.recordStore.saveRecords('pantry', [createPantryItem({ id: 'synced' })]);
    await flushPromises();
    await savePendingItem('failing');
    device.backend.auth.setUser(null);
    await flushPromises();
    device.backend.remoteRecordStore.setMode('available');
  });

  it('leaves only the pending writes on the device', () => {
    expect(device.sessionStore.getState().status).toBe('signedOut');
    expect([...device.storage.values.keys()]).toEqual([ITEM_KEY]);
  });

  it("pushes the pending writes and fetches the rest at that user's next sign-in", async () => {
    device.backend.auth.setUser(TEST_USER);
    await flushPromises();

    expect(server.listRecords(TEST_USER.id, 'pantry')).toContainEqual(item);
    expect(device.getState().records.pantry).toMatchObject([{ id: 'egg' }, { id: 'synced' }]);
  });

  it('shows and pushes nothing of it under the next account', async () => {
    const pushRecord = jest.spyOn(device.backend.remoteRecordStore, 'pushRecord');

    device.backend.auth.setUser(OTHER_USER);
    await flushPromises();

    expect(device.getState()).toMatchObject({ records: { pantry: [] }, pendingWriteCount: 0 });
    expect(pushRecord).not.toHaveBeenCalled();
  });
});

describe('deleteAccount', () => {
  beforeEach(() => savePendingItem('hanging'));

  it('keeps the data after a failure, and clears the device when repeated', async () => {
    device.backend.backendApi.deleteAccount.mockRejectedValueOnce(new AppError('timeout', 'No response'));
    await expect(device.sessionStore.deleteAccount()).rejects.toMatchObject({ code: 'timeout' });
    expect(device.getState().records.pantry).toEqual([item]);

    await device.sessionStore.deleteAccount();

    expect(device.sessionStore.getState().status).toBe('signedOut');
    expect(device.storage.values.size).toBe(0);
  });

  it('clears the device when Auth ends the session before the response arrives', async () => {
    device.backend.backendApi.deleteAccount.mockImplementation(async () => {
      device.backend.auth.setUser(null);
      await flushPromises();
    });

    await device.sessionStore.deleteAccount();

    expect(device.storage.values.size).toBe(0);
  });

  it('rejects without a request while offline', async () => {
    device.networkMonitor.setOnline(false);

    await expect(device.sessionStore.deleteAccount()).rejects.toMatchObject({ code: 'offline' });

    expect(device.backend.backendApi.deleteAccount).not.toHaveBeenCalled();
  });
});
