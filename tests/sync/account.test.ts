import { createCredentials } from '@tests/support/backend/emulator-backend';
import { createPantryItem, createRecipe } from '@tests/support/create-records';
import {
  launchDevice,
  launchDevicePair,
  launchWithNewAccount,
  syncDevice,
  waitForSession,
} from './support/emulator-devices';

describe('sign-in', () => {
  it.each([
    ['signInWithEmail', 'invalid_credentials', { password: 'incorrect-password' }],
    ['signInWithEmail', 'invalid_credentials', { email: 'unregistered@example.com' }],
    ['signInWithEmail', 'invalid_email', { email: 'cook' }],
    ['createAccount', 'email_in_use', {}],
    ['createAccount', 'weak_password', { email: 'unregistered@example.com', password: '123' }],
  ] as const)('%s rejects with %s for %j', async (method, code, overrides) => {
    const credentials = createCredentials();
    const { auth } = (await launchWithNewAccount(credentials)).backend;

    await expect(auth[method]({ ...credentials, ...overrides })).rejects.toMatchObject({ name: 'AppError', code });
  });

  it('exchanges a Google ID token for a session', async () => {
    const { email } = createCredentials();
    const device = await launchDevice(async () => JSON.stringify({ sub: email, email, email_verified: true }));

    await device.backend.auth.signInWithGoogle();

    await waitForSession(device);
    expect(device.getSession().user.email).toBe(email);
  });

  it('stays signed out when Google sign-in is cancelled', async () => {
    const { backend } = await launchDevice(async () => null);

    await backend.auth.signInWithGoogle();

    expect(backend.services.auth.currentUser).toBeNull();
  });

  it('rejects an invalid Google ID token with google_sign_in_failed', async () => {
    const { backend } = await launchDevice(async () => 'invalid-token');

    await expect(backend.auth.signInWithGoogle()).rejects.toMatchObject({ code: 'google_sign_in_failed' });
  });

  it('resolves a password reset whether or not the address has an account', async () => {
    const credentials = createCredentials();
    const { auth } = (await launchWithNewAccount(credentials)).backend;

    await expect(auth.sendPasswordReset(credentials.email)).resolves.toBeUndefined();
    await expect(auth.sendPasswordReset(createCredentials().email)).resolves.toBeUndefined();
  });
});

describe('sign-out', () => {
  it('loses nothing after flushPendingWrites resolves with 0', async () => {
    const [firstDevice, secondDevice] = await launchDevicePair();
    await firstDevice.recordStore.saveRecords('pantry', [createPantryItem({ id: 'egg' })]);

    await expect(firstDevice.sessionStore.flushPendingWrites()).resolves.toBe(0);
    await firstDevice.sessionStore.signOut();

    await secondDevice.waitUntil(({ records }) => records.pantry.length > 0);
    expect(secondDevice.getState().records.pantry).toMatchObject([{ id: 'egg' }]);
  });

  it('leaves nothing for the next account, late responses included', async () => {
    const device = await launchWithNewAccount();
    const previousSession = device.getSession();
    await previousSession.recordStore.saveRecords('pantry', [createPantryItem()]);
    await device.sessionStore.signOut();
    await device.backend.auth.createAccount(createCredentials());
    await waitForSession(device);

    await previousSession.recipeSetStore.saveValue({ recipes: [createRecipe()] });
    await syncDevice(device);

    expect(device.getState().records.pantry).toEqual([]);
    expect(device.getSession().recipeSetStore.getState().value).toBeNull();
    expect(JSON.stringify([...device.storage.values])).not.toContain(previousSession.user.id);
  });
});

describe('account deletion', () => {
  it('clears the device and removes the Auth user', async () => {
    const credentials = createCredentials();
    const device = await launchWithNewAccount(credentials);
    await device.recordStore.saveRecords('pantry', [createPantryItem()]);

    await device.sessionStore.deleteAccount();

    expect(device.storage.values.size).toBe(0);
    await expect(device.backend.auth.signInWithEmail(credentials)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  it('denies a push from a second device whose ID token is still valid', async () => {
    const [firstDevice, secondDevice] = await launchDevicePair();
    const userId = secondDevice.getSession().user.id;
    await firstDevice.sessionStore.deleteAccount();

    const push = secondDevice.backend.remoteRecordStore.pushRecord(
      { userId, collection: 'pantry' },
      createPantryItem({ userId }),
    );

    await expect(push).rejects.toMatchObject({ cause: { code: 'permission-denied' } });
  });
});
