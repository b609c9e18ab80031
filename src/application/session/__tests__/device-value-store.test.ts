import { flushPromises, launchMemoryDevice, type MemoryDevice } from '@tests/support/backend/memory-device';
import { createMemoryServer, type MemoryServer } from '@tests/support/backend/memory-server';
import { createRecipe } from '@tests/support/create-records';

const recipeSet = { recipes: [createRecipe()] };

let server: MemoryServer;
let device: MemoryDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMemoryServer();
  device = await launchMemoryDevice(server);
  await getStore().saveValue(recipeSet);
});

function getStore() {
  return device.getSession().recipeSetStore;
}

it('updates the state before storage has answered', () => {
  void getStore().saveValue({ recipes: [] });

  expect(getStore().getState().value).toEqual({ recipes: [] });
});

it.each([{ recipes: [] }, null])('loads the saved value %j after a restart', async (value) => {
  await getStore().saveValue(value);

  await device.launch();

  expect(getStore().getState().value).toEqual(value);
});

it('does not sync the value', async () => {
  await flushPromises();

  const secondDevice = await launchMemoryDevice(server);

  expect(secondDevice.getSession().recipeSetStore.getState().value).toBeNull();
});

it('rejects overlapping saves and restores the stored value when storage fails', async () => {
  device.storage.setWritesFailing(true);

  const results = await Promise.allSettled([getStore().saveValue({ recipes: [] }), getStore().saveValue(null)]);

  expect(results).toMatchObject([{ reason: { code: 'storage_failed' } }, { reason: { code: 'storage_failed' } }]);
  expect(getStore().getState().value).toEqual(recipeSet);
});

it('rejects an invalid value', async () => {
  const invalidSet = { recipes: [createRecipe({ steps: [] })] };

  await expect(getStore().saveValue(invalidSet)).rejects.toMatchObject({ code: 'invalid_record' });
});

it('loads an unreadable value as null', async () => {
  device.storage.values.set('sprigpot/users/user-1/values/recipeSet', '{');

  await device.launch();

  expect(getStore().getState().value).toBeNull();
});
