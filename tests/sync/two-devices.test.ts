import { millisecondsInDay } from 'date-fns/constants';
import { getProfile } from '@application/profile/get-profile';
import { isOnboardingCompleted } from '@domain/profile/build-profile';
import { createCredentials } from '@tests/support/backend/emulator-backend';
import { createPantryItem, TEST_TIME } from '@tests/support/create-records';
import {
  launchDevicePair,
  launchWithExistingAccount,
  launchWithNewAccount,
  syncDevice,
} from './support/emulator-devices';

const egg = createPantryItem({ id: 'egg', quantity: 1 });
const feta = createPantryItem({ id: 'feta', name: 'feta' });

async function launchPairWithPantry(items = [egg]) {
  const [firstDevice, secondDevice] = await launchDevicePair();
  await firstDevice.recordStore.saveRecords('pantry', items);
  await syncDevice(firstDevice);
  await secondDevice.waitUntil(({ records }) => records.pantry.length === items.length);
  return [firstDevice, secondDevice] as const;
}

it('delivers an item that was added offline before a restart', async () => {
  const [firstDevice, secondDevice] = await launchDevicePair();
  firstDevice.networkMonitor.setOnline(false);
  await firstDevice.recordStore.saveRecords('pantry', [egg]);
  await firstDevice.launch();

  await syncDevice(firstDevice);

  await secondDevice.waitUntil(({ records }) => records.pantry.length > 0);
  expect(secondDevice.getState().records.pantry).toEqual([{ ...egg, userId: firstDevice.getSession().user.id }]);
});

it('keeps an item that was deleted offline deleted on both devices', async () => {
  const [firstDevice, secondDevice] = await launchPairWithPantry([egg, feta]);
  firstDevice.networkMonitor.setOnline(false);
  await firstDevice.recordStore.deleteRecords('pantry', ['egg']);
  await firstDevice.launch();

  await syncDevice(firstDevice);

  await secondDevice.waitUntil(({ records }) => records.pantry.length === 1);
  for (const device of [firstDevice, secondDevice]) {
    await device.launch();
    await device.getSession().pullRecord('pantry', 'egg');
    expect(device.getState().records.pantry).toMatchObject([{ id: 'feta' }]);
  }
});

it('neither restores nor keeps deleted items on a device that was offline for a month', async () => {
  const [activeDevice, staleDevice] = await launchPairWithPantry([egg, feta]);
  staleDevice.networkMonitor.setOnline(false);
  await staleDevice.recordStore.saveRecords('pantry', [{ ...egg, starred: true }]);
  activeDevice.clock.time += millisecondsInDay;
  await activeDevice.recordStore.deleteRecords('pantry', ['egg', 'feta']);
  await syncDevice(activeDevice);
  staleDevice.clock.time += 30 * millisecondsInDay;
  await staleDevice.launch();

  await syncDevice(staleDevice);

  await staleDevice.waitUntil(({ records }) => records.pantry.length === 0);
  await activeDevice.getSession().pullRecord('pantry', 'egg');
  expect(activeDevice.getState().records.pantry).toEqual([]);
});

it('delivers an edit made while the previous version was being pushed', async () => {
  const [firstDevice, secondDevice] = await launchDevicePair();
  const pushRecord = jest.spyOn(firstDevice.backend.remoteRecordStore, 'pushRecord');

  await firstDevice.recordStore.saveRecords('pantry', [egg]);
  await firstDevice.recordStore.saveRecords('pantry', [{ ...egg, quantity: 2 }]);

  await secondDevice.waitUntil(({ records }) => records.pantry[0]?.quantity === 2);
  expect(pushRecord.mock.calls.map(([, record]) => record)).toMatchObject([{ quantity: 1 }, { quantity: 2 }]);
});

it('accepts an edit from a device whose clock is a day behind', async () => {
  const [firstDevice, secondDevice] = await launchPairWithPantry();
  secondDevice.clock.time -= millisecondsInDay;

  await secondDevice.recordStore.saveRecords('pantry', [{ ...egg, starred: true }]);

  await firstDevice.waitUntil(({ records }) => records.pantry[0]?.updatedAt !== TEST_TIME);
  expect(firstDevice.getState().records.pantry).toMatchObject([{ starred: true }]);
});

it.each([
  { name: 'the later edit when it is pushed first', firstOffsetMs: 20, secondOffsetMs: 10, expectedQuantity: 2 },
  { name: 'the later edit when it is pushed last', firstOffsetMs: 10, secondOffsetMs: 20, expectedQuantity: 3 },
  { name: 'the first push when updatedAt is equal', firstOffsetMs: 20, secondOffsetMs: 20, expectedQuantity: 2 },
])('converges on $name', async ({ firstOffsetMs, secondOffsetMs, expectedQuantity }) => {
  const [firstDevice, secondDevice] = await launchPairWithPantry();
  secondDevice.networkMonitor.setOnline(false);
  firstDevice.clock.time += firstOffsetMs;
  secondDevice.clock.time += secondOffsetMs;
  await firstDevice.recordStore.saveRecords('pantry', [{ ...egg, quantity: 2 }]);
  await secondDevice.recordStore.saveRecords('pantry', [{ ...egg, quantity: 3 }]);

  await syncDevice(firstDevice);
  await syncDevice(secondDevice);

  await firstDevice.waitUntil(({ records }) => records.pantry[0]?.updatedAt === TEST_TIME + 20);
  expect(firstDevice.getState().records.pantry).toMatchObject([{ quantity: expectedQuantity }]);
  expect(secondDevice.getState().records).toEqual(firstDevice.getState().records);
});

it('keeps every concurrent change to the profile', async () => {
  const [firstDevice, secondDevice] = await launchDevicePair();
  secondDevice.networkMonitor.setOnline(false);
  secondDevice.clock.time += 1000;
  await firstDevice.recordStore.saveRecords('profile', [{ id: 'allergy-1', kind: 'allergy', value: 'peanut' }]);
  await secondDevice.recordStore.saveRecords('profile', [
    { id: 'units', kind: 'units', value: 'imperial' },
    { id: 'allergy-2', kind: 'allergy', value: 'sesame' },
  ]);

  await syncDevice(secondDevice);

  for (const device of [firstDevice, secondDevice]) {
    await device.waitUntil(({ records }) => records.profile.length === 3);
    expect(getProfile(device.getSession())).toMatchObject({ allergies: ['peanut', 'sesame'], units: 'imperial' });
  }
});

it('reports the profile as loaded on a second device only once all of it has arrived', async () => {
  const credentials = createCredentials();
  const firstDevice = await launchWithNewAccount(credentials);
  await firstDevice.recordStore.saveRecords('profile', [
    { id: 'diet', kind: 'diet', value: 'vegan' },
    { id: 'onboardingCompleted', kind: 'onboardingCompleted', value: true },
  ]);
  await syncDevice(firstDevice);

  const secondDevice = await launchWithExistingAccount(credentials);
  const pushRecord = jest.spyOn(secondDevice.backend.remoteRecordStore, 'pushRecord');
  expect(secondDevice.getState()).toMatchObject({ isProfileLoaded: false, pendingWriteCount: 0 });
  await secondDevice.waitUntil((state) => state.isProfileLoaded);

  expect(getProfile(secondDevice.getSession()).diet).toBe('vegan');
  expect(isOnboardingCompleted(secondDevice.getState().records.profile)).toBe(true);
  expect(pushRecord).not.toHaveBeenCalled();
});

it('delivers 20 items that were added at once', async () => {
  const items = Array.from({ length: 20 }, () => createPantryItem());

  const [firstDevice, secondDevice] = await launchPairWithPantry(items);

  expect(new Set(secondDevice.getState().records.pantry)).toEqual(new Set(firstDevice.getState().records.pantry));
});
