import {
  createMemoryDevice,
  flushPromises,
  launchMemoryDevice,
  type MemoryDevice,
} from '@tests/support/backend/memory-device';
import { createMemoryServer, type MemoryServer } from '@tests/support/backend/memory-server';
import { createPantryItem, TEST_TIME } from '@tests/support/create-records';
import { INITIAL_BACKOFF_MS, REQUEST_TIMEOUT_MS } from '../timeouts';

const egg = createPantryItem({ id: 'egg' });
const feta = createPantryItem({ id: 'feta', name: 'feta' });

let server: MemoryServer;
let device: MemoryDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  device = await launchMemoryDevice(server);
});

describe('listeners', () => {
  it('receive only recent documents after a restart', async () => {
    server.putRecords('pantry', [egg, feta]);
    await flushPromises();
    const client = server.createClient();
    const receivedIds: string[] = [];
    jest.spyOn(device.backend.remoteRecordStore, 'observeChanges').mockImplementation((path, syncedAfter, observer) =>
      client.observeChanges(path, syncedAfter, {
        ...observer,
        onSnapshot: (documents) => receivedIds.push(...documents.map((document) => document.id)),
      }),
    );

    await device.launch();
    await flushPromises();

    expect(receivedIds).toEqual(['feta']);
  });

  it('do not delete a record that is absent from a snapshot', async () => {
    server.putRecords('pantry', [egg, feta]);
    await flushPromises();

    await device.launch();
    await flushPromises();

    expect(device.getState().records.pantry).toEqual([egg, feta]);
  });

  it('stop while offline and resume on reconnection', async () => {
    device.networkMonitor.setOnline(false);
    server.putRecords('pantry', [egg]);
    await flushPromises();
    expect(device.getState().records.pantry).toEqual([]);

    device.networkMonitor.setOnline(true);
    await flushPromises();

    expect(device.getState().records.pantry).toEqual([egg]);
  });

  it('restart after an error', async () => {
    device.backend.remoteRecordStore.setMode('failing');
    server.putRecords('pantry', [egg]);
    await flushPromises();

    device.backend.remoteRecordStore.setMode('available');
    await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);

    expect(device.getState().records.pantry).toEqual([egg]);
  });

  it('do not advance the cursor past a snapshot that could not be saved', async () => {
    jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));
    server.putRecords('pantry', [egg, feta]);
    await flushPromises();

    await device.launch();
    await flushPromises();

    expect(device.getState().records.pantry).toEqual([egg, feta]);
  });

  it('load a server pantry item without stockedAt and useByDate', async () => {
    server.putRecords('pantry', [{ ...egg, stockedAt: undefined, useByDate: undefined }]);
    await flushPromises();

    expect(device.getState().records.pantry).toStrictEqual([egg]);
  });

  it('skip an invalid server record and load the others', async () => {
    server.putRecords('pantry', [{ ...egg, location: 'cellar' }, feta]);
    await flushPromises();

    expect(device.getState().records.pantry).toEqual([feta]);
  });
});

describe('isProfileLoaded', () => {
  const unknownDiet = { id: 'diet', userId: 'user-1', updatedAt: 1, deleted: false, kind: 'diet', value: 'paleo' };

  it('is false until the first snapshot arrives, which may be empty', async () => {
    const newDevice = createMemoryDevice(server);
    newDevice.backend.remoteRecordStore.setMode('hanging');
    await newDevice.launch();
    await flushPromises();
    expect(newDevice.getState().isProfileLoaded).toBe(false);

    newDevice.backend.remoteRecordStore.setMode('available');
    await flushPromises();

    expect(newDevice.getState().isProfileLoaded).toBe(true);
  });

  it('stays true for an empty profile after an offline restart', async () => {
    device.networkMonitor.setOnline(false);

    await device.launch();

    expect(device.getState().isProfileLoaded).toBe(true);
  });

  it('is false while a server profile record is invalid, also after an offline restart', async () => {
    server.putRecords('profile', [unknownDiet]);
    await flushPromises();
    expect(device.getState().isProfileLoaded).toBe(false);

    device.networkMonitor.setOnline(false);
    await device.launch();

    expect(device.getState().isProfileLoaded).toBe(false);
  });

  it.each([
    ['corrected', { value: 'vegan' }],
    ['deleted', { deleted: true }],
  ])('is true again once the invalid record is %s', async (_name, change) => {
    server.putRecords('profile', [unknownDiet, { ...unknownDiet, ...change, updatedAt: 2 }]);
    await flushPromises();

    expect(device.getState().isProfileLoaded).toBe(true);
  });
});

describe('conflicts', () => {
  it('keeps a pending edit when an older server copy arrives', async () => {
    jest.spyOn(device.backend.remoteRecordStore, 'pushRecord').mockRejectedValue(new Error('unavailable'));
    await device.recordStore.saveRecords('pantry', [{ ...egg, quantity: 2 }]);

    server.putRecords('pantry', [{ ...egg, updatedAt: TEST_TIME - 1 }]);
    await flushPromises();

    expect(device.getState()).toMatchObject({ records: { pantry: [{ quantity: 2 }] }, pendingWriteCount: 1 });
  });

  it("takes the server's copy when updatedAt is equal", async () => {
    device.networkMonitor.setOnline(false);
    await device.recordStore.saveRecords('pantry', [{ ...egg, quantity: 2 }]);
    server.putRecords('pantry', [{ ...egg, quantity: 3 }]);

    device.networkMonitor.setOnline(true);
    await flushPromises();

    expect(device.getState()).toMatchObject({ records: { pantry: [{ quantity: 3 }] }, pendingWriteCount: 0 });
  });

  it('removes a synced tombstone from the device and keeps its fields on the server', async () => {
    await device.recordStore.saveRecords('pantry', [feta]);

    await device.recordStore.deleteRecords('pantry', ['feta']);
    await flushPromises();

    expect([...device.storage.values.keys()]).not.toContainEqual(expect.stringContaining('feta'));
    expect(server.listRecords('user-1', 'pantry')).toMatchObject([{ name: 'feta', deleted: true }]);
  });

  it('ignores an older copy that arrives after its tombstone was removed from the device', async () => {
    await device.recordStore.saveRecords('pantry', [egg]);
    await device.recordStore.deleteRecords('pantry', ['egg']);
    await flushPromises();
    jest.spyOn(device.backend.remoteRecordStore, 'fetchRecord').mockResolvedValue({ id: 'egg', data: egg });

    await device.getSession().pullRecord('pantry', 'egg');

    expect(device.getState().records.pantry).toEqual([]);
  });
});

describe('pullRecord', () => {
  it('saves the record without a listener', async () => {
    jest.spyOn(device.backend.remoteRecordStore, 'observeChanges').mockReturnValue(() => undefined);
    await device.launch();
    server.putRecords('pantry', [egg, feta]);

    await device.getSession().pullRecord('pantry', 'egg');

    expect(device.getState().records.pantry).toEqual([egg]);
  });

  it('resolves when the server has no such record', async () => {
    await expect(device.getSession().pullRecord('pantry', 'egg')).resolves.toBeUndefined();
  });

  it('rejects while offline', async () => {
    device.networkMonitor.setOnline(false);

    await expect(device.getSession().pullRecord('pantry', 'egg')).rejects.toMatchObject({ code: 'offline' });
  });

  it('rejects after REQUEST_TIMEOUT_MS when the request hangs', async () => {
    device.backend.remoteRecordStore.setMode('hanging');

    const result = device.getSession().pullRecord('pantry', 'egg');
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });
});
