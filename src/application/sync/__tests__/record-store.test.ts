import { flushPromises, launchMemoryDevice, type MemoryDevice } from '@tests/support/backend/memory-device';
import { createMemoryServer, type MemoryServer } from '@tests/support/backend/memory-server';
import { createPantryItem, createShoppingItem, TEST_TIME } from '@tests/support/create-records';

const KEY_PREFIX = 'sprigpot/users/user-1/records';

let server: MemoryServer;
let device: MemoryDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  device = await launchMemoryDevice(server);
});

describe('saving', () => {
  beforeEach(() => device.networkMonitor.setOnline(false));

  it('updates the state before storage has answered', () => {
    const item = createPantryItem();

    void device.recordStore.saveRecords('pantry', [item]);

    expect(device.getState()).toMatchObject({ records: { pantry: [item] }, pendingWriteCount: 1 });
  });

  it('stores a record and its pending flag under one key', async () => {
    const item = createPantryItem();

    await device.recordStore.saveRecords('pantry', [item]);

    expect(JSON.parse(device.storage.values.get(`${KEY_PREFIX}/pantry/${item.id}`) ?? '')).toEqual({
      formatVersion: 1,
      value: { record: item, isPending: true },
    });
  });

  it('applies 200 drafts and a deletion in one multiSet and one state update', async () => {
    await device.recordStore.saveRecords('pantry', [createPantryItem({ id: 'merged' })]);
    const items = Array.from({ length: 200 }, () => createPantryItem());
    const multiSet = jest.spyOn(device.storage, 'multiSet');
    const listener = jest.fn();
    device.recordStore.subscribe(listener);

    await device.recordStore.saveRecords('pantry', items, ['merged']);

    expect(device.getState().records.pantry).toEqual(items);
    expect(multiSet).toHaveBeenCalledTimes(1);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('saves no draft when one of them is invalid', async () => {
    const drafts = [createPantryItem(), createPantryItem({ quantity: 0 })];

    await expect(device.recordStore.saveRecords('pantry', drafts)).rejects.toMatchObject({ code: 'invalid_record' });

    expect(device.getState().records.pantry).toEqual([]);
  });

  it('increases updatedAt when the clock has moved backwards', async () => {
    const item = createPantryItem();
    await device.recordStore.saveRecords('pantry', [item]);
    device.clock.time -= 60_000;

    await device.recordStore.saveRecords('pantry', [item]);

    expect(device.getState().records.pantry).toMatchObject([{ updatedAt: TEST_TIME + 1 }]);
  });

  it('ignores the deletion of an unknown id', async () => {
    await device.recordStore.deleteRecords('pantry', ['constructor']);

    expect(device.getState().pendingWriteCount).toBe(0);
  });

  it('keeps the identity of unchanged records and collections', async () => {
    await device.recordStore.saveRecords('shopping', [createShoppingItem()]);
    await device.recordStore.saveRecords('pantry', [createPantryItem()]);
    const { pantry, shopping } = device.getState().records;

    await device.recordStore.saveRecords('pantry', [createPantryItem()]);

    expect(device.getState().records.pantry[0]).toBe(pantry[0]);
    expect(device.getState().records.shopping).toBe(shopping);
  });

  it('keeps the identity of the records when the server acknowledges them', async () => {
    await device.recordStore.saveRecords('pantry', [createPantryItem()]);
    const { records } = device.getState();

    device.networkMonitor.setOnline(true);
    await device.waitUntil((state) => state.pendingWriteCount === 0);

    expect(device.getState().records).toBe(records);
  });
});

describe('a failed storage write', () => {
  const item = createPantryItem({ quantity: 1 });

  beforeEach(async () => {
    await device.recordStore.saveRecords('pantry', [item]);
    await flushPromises();
  });

  it.each([
    ['an addition', () => device.recordStore.saveRecords('pantry', [createPantryItem()])],
    ['an edit', () => device.recordStore.saveRecords('pantry', [{ ...item, starred: true }])],
    ['a deletion', () => device.recordStore.deleteRecords('pantry', [item.id])],
  ])('rejects %s, reverts it and does not push it', async (_name, writeChange) => {
    device.storage.setWritesFailing(true);

    await expect(writeChange()).rejects.toMatchObject({ code: 'storage_failed' });
    await flushPromises();

    expect(device.getState()).toMatchObject({ records: { pantry: [item] }, pendingWriteCount: 0 });
    expect(server.listRecords('user-1', 'pantry')).toEqual([item]);
  });

  it('reverts two overlapping edits to the stored version', async () => {
    device.storage.setWritesFailing(true);

    await Promise.allSettled(
      [2, 3].map((quantity) => device.recordStore.saveRecords('pantry', [{ ...item, quantity }])),
    );

    expect(device.getState().records.pantry).toEqual([item]);
  });

  it('does not revert a later edit that was stored', async () => {
    jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

    await Promise.allSettled(
      [2, 3].map((quantity) => device.recordStore.saveRecords('pantry', [{ ...item, quantity }])),
    );

    expect(device.getState().records.pantry).toMatchObject([{ quantity: 3 }]);
  });
});

describe('loading', () => {
  const egg = createPantryItem({ id: 'egg' });
  const feta = createPantryItem({ id: 'feta', name: 'feta' });

  beforeEach(async () => {
    await device.recordStore.saveRecords('pantry', [egg, feta]);
    await device.recordStore.saveRecords('profile', [
      { id: 'peanut', kind: 'allergy', value: 'peanut' },
      { id: 'units', kind: 'units', value: 'metric' },
    ]);
    await flushPromises();
    device.networkMonitor.setOnline(false);
  });

  async function launchWithStoredValue(key: string, json: string) {
    device.storage.values.set(`${KEY_PREFIX}/${key}`, json);
    await device.launch();
  }

  async function reconnectDevice() {
    device.networkMonitor.setOnline(true);
    await flushPromises();
  }

  it.each(['', '{"formatVer', 'null', '{"formatVersion":1}', '{"formatVersion":1,"value":{"record":{"id":"egg"}}}'])(
    'loads the other records when one is stored as %j',
    async (json) => {
      await launchWithStoredValue('pantry/egg', json);

      expect(device.getState()).toMatchObject({ records: { pantry: [feta] }, isProfileLoaded: true });
    },
  );

  it('fetches an unreadable record again, although it is older than the cursor', async () => {
    await launchWithStoredValue('pantry/egg', '{');

    await reconnectDevice();

    expect(device.getState().records.pantry).toEqual([feta, egg]);
  });

  it('reports the profile as not loaded until an unreadable profile record is fetched again', async () => {
    await launchWithStoredValue('profile/peanut', '{');
    await device.launch();
    expect(device.getState().isProfileLoaded).toBe(false);

    await reconnectDevice();

    expect(device.getState().isProfileLoaded).toBe(true);
    expect(device.getState().records.profile).toContainEqual(expect.objectContaining({ value: 'peanut' }));
  });

  it('removes an unreadable record that the server does not have', async () => {
    await launchWithStoredValue('profile/unsynced', '{');

    await reconnectDevice();

    expect(device.storage.values.has(`${KEY_PREFIX}/profile/unsynced`)).toBe(false);
    expect(device.getState().isProfileLoaded).toBe(true);
  });

  it('loads a stored pantry item without stockedAt and useByDate', async () => {
    const record = { ...egg, stockedAt: undefined, useByDate: undefined };

    await launchWithStoredValue('pantry/egg', JSON.stringify({ formatVersion: 1, value: { record, isPending: true } }));

    expect(device.getState()).toMatchObject({ records: { pantry: [egg, feta] }, pendingWriteCount: 1 });
  });
});
