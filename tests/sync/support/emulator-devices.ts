import type { Credentials } from '@application/ports/auth-gateway';
import { createCredentials, createEmulatorBackend } from '@tests/support/backend/emulator-backend';
import { createTestDevice, waitForState } from '@tests/support/backend/test-device';

type EmulatorDevice = ReturnType<typeof createTestDevice<ReturnType<typeof createEmulatorBackend>>>;

const devices: EmulatorDevice[] = [];

afterEach(async () => {
  for (const device of devices.splice(0)) {
    device.stop();
    await device.backend.dispose();
  }
});

/** Returns a running, signed-out device. It is disposed of after the test. */
export async function launchDevice(requestGoogleIdToken?: () => Promise<string | null>) {
  const device = createTestDevice(createEmulatorBackend(requestGoogleIdToken));
  devices.push(device);
  await device.launch();
  return device;
}

export function waitForSession(device: EmulatorDevice) {
  return waitForState(device.sessionStore, ({ status }) => status === 'signedIn');
}

/** Puts `device` online, and resolves when it has loaded the profile and pushed every pending write. */
export function syncDevice(device: EmulatorDevice) {
  device.networkMonitor.setOnline(true);
  return device.waitUntil((state) => state.isProfileLoaded && state.pendingWriteCount === 0);
}

export async function launchWithNewAccount(credentials = createCredentials()) {
  const device = await launchDevice();
  await device.backend.auth.createAccount(credentials);
  await waitForSession(device);
  await syncDevice(device);
  return device;
}

export async function launchWithExistingAccount(credentials: Credentials) {
  const device = await launchDevice();
  await device.backend.auth.signInWithEmail(credentials);
  await waitForSession(device);
  return device;
}

/** Returns two devices that are signed in to one new account. */
export async function launchDevicePair() {
  const credentials = createCredentials();
  const firstDevice = await launchWithNewAccount(credentials);
  const secondDevice = await launchWithExistingAccount(credentials);
  await syncDevice(secondDevice);
  return [firstDevice, secondDevice] as const;
}
