import { act, screen } from '@testing-library/react-native';
import { launchApp } from '@tests/support/app/render-app';
import { pressButton } from '@tests/support/app/screen-actions';
import { TEST_TIME } from '@tests/support/create-records';
import { createTestDependencies } from '@tests/support/create-test-dependencies';

it('recovers from a render error through the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const dependencies = createTestDependencies();
  dependencies.clock.getTime.mockReturnValue(NaN);
  await launchApp(dependencies);
  await screen.findByText('Something went wrong');
  dependencies.clock.getTime.mockReturnValue(TEST_TIME);

  await pressButton('Try again');

  expect(await screen.findByText('Add what you have')).toBeOnTheScreen();
});

it('offers a retry when device storage cannot be read', async () => {
  const dependencies = createTestDependencies();
  jest.spyOn(dependencies.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(dependencies);

  await pressButton('Try again');

  expect(await screen.findByText('Add what you have')).toBeOnTheScreen();
});

it('waits for the profile on a new device, then skips onboarding', async () => {
  const dependencies = createTestDependencies();
  dependencies.remoteRecordStore.setMode('hanging');
  await launchApp(dependencies);
  await screen.findByText('Fetching your profile');

  await act(async () => dependencies.remoteRecordStore.setMode('available'));

  expect(await screen.findByText('Add what you have')).toBeOnTheScreen();
});
