import { flushPromises, launchMemoryDevice, type MemoryDevice } from '@tests/support/backend/memory-device';
import { createMemoryServer, type MemoryServer } from '@tests/support/backend/memory-server';
import { createPantryItem } from '@tests/support/create-records';
import { MAX_CONCURRENT_PUSHES } from '../push-pending-writes';
import { INITIAL_BACKOFF_MS, MAX_BACKOFF_MS, REQUEST_TIMEOUT_MS } from '../timeouts';

let server: MemoryServer;
let device: MemoryDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  device = await launchMemoryDevice(server);
});

function createItems(itemCount: number) {
  return Array.from({ length: itemCount }, () => createPantryItem());
}

function spyOnPushes() {
  return jest.spyOn(device.backend.remoteRecordStore, 'pushRecord');
}

/** Pushes of the items in `ids` get `createResponse()`; the others reach the server. */
function interceptPushes(ids: string[], createResponse: () => Promise<never>) {
  const client = server.createClient();
  spyOnPushes().mockImplementation((path, record) =>
    ids.includes(record.id) ? createResponse() : client.pushRecord(path, record),
  );
}

it('saves at once while the network reports online and requests hang', async () => {
  device.backend.remoteRecordStore.setMode('hanging');
  const item = createPantryItem();

  await device.recordStore.saveRecords('pantry', [item]);
  await device.launch();

  expect(device.getState()).toMatchObject({ records: { pantry: [item] }, pendingWriteCount: 1 });
});

it('pushes an edit made while the previous version was being pushed', async () => {
  const item = createPantryItem({ quantity: 1 });
  device.backend.remoteRecordStore.setMode('hanging');
  await device.recordStore.saveRecords('pantry', [item]);
  await device.recordStore.saveRecords('pantry', [{ ...item, quantity: 2 }]);

  device.backend.remoteRecordStore.setMode('available');
  await flushPromises();

  expect(server.listRecords('user-1', 'pantry')).toMatchObject([{ quantity: 2 }]);
  expect(device.getState()).toMatchObject({ records: { pantry: [{ quantity: 2 }] }, pendingWriteCount: 0 });
});

it('pushes 200 items once each, with at most MAX_CONCURRENT_PUSHES in flight', async () => {
  const pushRecord = spyOnPushes();
  device.backend.remoteRecordStore.setMode('hanging');

  await device.recordStore.saveRecords('pantry', createItems(200));
  await flushPromises();
  expect(pushRecord).toHaveBeenCalledTimes(MAX_CONCURRENT_PUSHES);

  device.backend.remoteRecordStore.setMode('available');
  await flushPromises();
  expect(pushRecord).toHaveBeenCalledTimes(200);
  expect(server.listRecords('user-1', 'pantry')).toHaveLength(200);
});

it('doubles the retry delay up to MAX_BACKOFF_MS', async () => {
  const startTime = Date.now();
  const attemptSeconds: number[] = [];
  spyOnPushes().mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1000);
    throw new Error('unavailable');
  });

  await device.recordStore.saveRecords('pantry', createItems(1));
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it('keeps a rejected record pending and pushes the others', async () => {
  const acceptedItem = createPantryItem();
  interceptPushes(['rejected'], () => Promise.reject(new Error('permission-denied')));

  await device.recordStore.saveRecords('pantry', [createPantryItem({ id: 'rejected' }), acceptedItem]);
  await flushPromises();

  expect(server.listRecords('user-1', 'pantry')).toEqual([acceptedItem]);
  expect(device.getState().pendingWriteCount).toBe(1);
});

it('pushes a record that is queued behind requests that never settle', async () => {
  const hangingItems = createItems(2 * MAX_CONCURRENT_PUSHES);
  const acceptedItem = createPantryItem();
  interceptPushes(
    hangingItems.map((item) => item.id),
    () => new Promise(() => undefined),
  );

  await device.recordStore.saveRecords('pantry', [...hangingItems, acceptedItem]);
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(server.listRecords('user-1', 'pantry')).toEqual([acceptedItem]);
});

it('retries when the acknowledgement cannot be stored', async () => {
  device.backend.remoteRecordStore.setMode('hanging');
  await device.recordStore.saveRecords('pantry', createItems(1));
  device.storage.setWritesFailing(true);
  device.backend.remoteRecordStore.setMode('available');
  await flushPromises();
  expect(device.getState().pendingWriteCount).toBe(1);

  device.storage.setWritesFailing(false);
  await jest.advanceTimersByTimeAsync(INITIAL_BACKOFF_MS);

  expect(device.getState().pendingWriteCount).toBe(0);
});

it('makes no request and runs no timer while offline', async () => {
  device.backend.remoteRecordStore.setMode('failing');
  await device.recordStore.saveRecords('pantry', createItems(1));
  await flushPromises();
  const pushRecord = spyOnPushes();

  device.networkMonitor.setOnline(false);
  await device.recordStore.saveRecords('pantry', createItems(1));
  await flushPromises();

  expect(pushRecord).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

it('pushes on reconnection without waiting for the backoff', async () => {
  device.backend.remoteRecordStore.setMode('failing');
  await device.recordStore.saveRecords('pantry', createItems(1));
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
  device.networkMonitor.setOnline(false);
  device.backend.remoteRecordStore.setMode('available');

  device.networkMonitor.setOnline(true);
  await flushPromises();

  expect(device.getState().pendingWriteCount).toBe(0);
});
