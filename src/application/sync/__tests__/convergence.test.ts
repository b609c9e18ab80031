import { millisecondsInDay } from 'date-fns/constants';
import * as fc from 'fast-check';
import type { PantryItem } from '@domain/pantry/pantry-item';
import { flushPromises, launchMemoryDevice, type MemoryDevice } from '@tests/support/backend/memory-device';
import { createMemoryServer } from '@tests/support/backend/memory-server';
import { createPantryItem, TEST_TIME } from '@tests/support/create-records';
import { MAX_BACKOFF_MS, REQUEST_TIMEOUT_MS } from '../timeouts';

const DEVICE_COUNT = 3;
const INITIAL_ITEMS = [createPantryItem({ id: 'initial-0' }), createPantryItem({ id: 'initial-1' })];

const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constant('add') }),
  { weight: 4, arbitrary: fc.record({ type: fc.constant('edit'), itemIndex: fc.nat(3) }) },
  fc.record({ type: fc.constant('delete'), itemIndex: fc.nat(3) }),
  fc.record({ type: fc.constant('restart') }),
  fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('setMode'), mode: fc.constantFrom('available', 'hanging', 'failing') }),
  fc.record({ type: fc.constant('setWritesFailing'), isFailing: fc.boolean() }),
  // Few distinct offsets, so that equal updatedAt values are frequent.
  fc.record({
    type: fc.constant('setClock'),
    offsetMs: fc.constantFrom(-millisecondsInDay, 0, 2, 5, millisecondsInDay),
  }),
  fc.record({ type: fc.constant('advanceTimers'), durationMs: fc.constantFrom(0, 1000, REQUEST_TIMEOUT_MS) }),
);
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const stepArbitrary = fc.record({ deviceIndex: fc.nat(DEVICE_COUNT - 1), action: actionArbitrary });

/** Saves `item`, and appends it to `writes`, the model, unless the device reported a storage failure. */
async function writeItem(device: MemoryDevice, item: PantryItem, writes: PantryItem[]) {
  const { recordStore } = device;
  const write = item.deleted
    ? recordStore.deleteRecords('pantry', [item.id])
    : recordStore.saveRecords('pantry', [item]);
  await write.then(
    () => writes.push(item),
    (error: unknown) => expect(error).toMatchObject({ code: 'storage_failed' }),
  );
}

async function applyAction(device: MemoryDevice, action: Action, writes: PantryItem[]) {
  // A distinct quantity identifies each write.
  const quantity = writes.length;
  switch (action.type) {
    case 'add':
      return writeItem(device, createPantryItem({ id: `added-${quantity}`, updatedAt: device.clock.time }), writes);
    case 'edit':
    case 'delete': {
      const { pantry } = device.getState().records;
      const item = pantry[action.itemIndex % pantry.length];
      if (!item) return undefined;
      const change = action.type === 'edit' ? { quantity } : { deleted: true };
      return writeItem(
        device,
        { ...item, ...change, updatedAt: Math.max(device.clock.time, item.updatedAt + 1) },
        writes,
      );
    }
    case 'restart':
      return device.launch();
    case 'setOnline':
      return device.networkMonitor.setOnline(action.isOnline);
    case 'setMode':
      return device.backend.remoteRecordStore.setMode(action.mode);
    case 'setWritesFailing':
      return device.storage.setWritesFailing(action.isFailing);
    case 'setClock':
      device.clock.time = TEST_TIME + action.offsetMs;
      return undefined;
    case 'advanceTimers':
      return jest.advanceTimersByTimeAsync(action.durationMs);
  }
}

async function clearFaults(devices: MemoryDevice[]) {
  for (const device of devices) {
    device.storage.setWritesFailing(false);
    device.backend.remoteRecordStore.setMode('available');
    device.networkMonitor.setOnline(true);
  }
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);
}

function expectLatestWrites(serverItems: PantryItem[], writes: PantryItem[]) {
  for (const id of new Set(writes.map((write) => write.id))) {
    const itemWrites = writes.filter((write) => write.id === id);
    const latestTime = Math.max(...itemWrites.map((write) => write.updatedAt));
    const latestWrites = itemWrites.filter((write) => write.updatedAt === latestTime);
    expect(latestWrites).toContainEqual(serverItems.find((item) => item.id === id));
  }
}

function expectSyncedItems(device: MemoryDevice, expectedItems: PantryItem[]) {
  expect(new Set(device.getState().records.pantry)).toEqual(new Set(expectedItems));
  expect(device.getState().pendingWriteCount).toBe(0);
}

it("ends with each record's latest write on the server, in every store and in every device's storage", async () => {
  jest.useFakeTimers();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const server = createMemoryServer();
    const writes = [...INITIAL_ITEMS];
    server.putRecords('pantry', INITIAL_ITEMS);
    const devices = await Promise.all(Array.from({ length: DEVICE_COUNT }, () => launchMemoryDevice(server)));

    for (const { deviceIndex, action } of steps)
      await applyAction(devices[deviceIndex] as MemoryDevice, action, writes);
    await clearFaults(devices);

    const serverItems = server.listRecords('user-1', 'pantry');
    const expectedItems = serverItems.filter((item) => !item.deleted);
    expectLatestWrites(serverItems, writes);
    for (const device of devices) {
      expectSyncedItems(device, expectedItems);
      device.networkMonitor.setOnline(false);
      await device.launch();
      await flushPromises();
      expectSyncedItems(device, expectedItems);
    }
  });

  await fc.assert(property, { seed: 20270715, numRuns: 150 });
});
