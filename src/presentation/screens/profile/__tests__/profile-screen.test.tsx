import { screen } from '@testing-library/react-native';
import { AppError } from '@domain/app-error';
import { renderApp, restartApp } from '@tests/support/app/render-app';
import { enterText, openTab, pressButton, selectRadio, setOnline } from '@tests/support/app/screen-actions';
import {
  createCookedEntry,
  createPantryItem,
  createProfileRecord,
  createRecipe,
  createShoppingItem,
} from '@tests/support/create-records';

async function renderProfile(records, overrides) {
  const dependencies = await renderApp(records, overrides);
  await openTab('Profile');
  return dependencies;
}

async function typeAllergy(text: string) {
  await renderProfile();
  await pressButton(/^Allergies/);
  await enterText('Add another allergy', text);
  await pressButton('Done');
}

describe('typed allergies', () => {
  it.each([
    ['Ginger ', /^Allergies, Ginger$/],
    ['nuts', /^Allergies, Tree nuts, peanuts$/],
    ['shellfish', /^Allergies, Crustaceans, molluscs$/],
  ])('saves "%s" when it is still in the field at Done', async (text, expectedLabel) => {
    await typeAllergy(text);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('suggests peanut for "peanutt"', async () => {
    await typeAllergy('peanutt');

    await pressButton('Did you mean peanut?');

    expect(screen.getByRole('checkbox', { name: 'Peanuts' })).toBeChecked();
  });

  it('saves the known terms of a list, and an unknown term that the user keeps', async () => {
    await typeAllergy('kiwi, zorblat');

    await pressButton('Keep "zorblat"');

    expect(screen.getByLabelText('Allergies, Kiwi, zorblat')).toBeOnTheScreen();
  });

  it('rejects a term of more than 60 characters', async () => {
    await typeAllergy('z'.repeat(61));

    await pressButton(/^Keep "z/);

    expect(screen.getByText('A name can have up to 60 characters.')).toBeOnTheScreen();
  });
});

it('removes a dislike that two devices each added', async () => {
  await renderProfile({ profile: [createProfileRecord('dislike', 'olive'), createProfileRecord('dislike', 'olive')] });

  await pressButton(/^Dislikes/);
  await pressButton('Remove olive');

  expect(screen.getByLabelText('Dislikes, None')).toBeOnTheScreen();
});

it('adds a preferred ingredient through autocomplete', async () => {
  await renderProfile();

  await pressButton(/^Preferred ingredients/);
  await enterText('Add a food you love', 'hallo');
  await pressButton('Halloumi');

  expect(screen.getByLabelText('Preferred ingredients, Halloumi')).toBeOnTheScreen();
});

it.each([
  ['US', 'Imperial (oz, cups)'],
  ['AU', 'Southern'],
])('in region %s, defaults to "%s"', async (regionCode, name) => {
  await renderProfile({}, { regionCode });

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

it('saves a setting while requests to the server hang', async () => {
  const dependencies = await renderProfile();
  dependencies.remoteRecordStore.setMode('hanging');

  await selectRadio('Southern');
  await restartApp(dependencies);
  await openTab('Profile');

  expect(screen.getByRole('radio', { name: 'Southern' })).toBeChecked();
});

it('exports every record and the format version while offline', async () => {
  const records = {
    pantry: [createPantryItem()],
    recipes: [createRecipe()],
    cooked: [createCookedEntry()],
    shopping: [createShoppingItem()],
    dailyPicks: [],
  };
  const dependencies = await renderProfile(records);
  await setOnline(dependencies, false);

  await pressButton(/^Export my data/);

  const [fileName, json] = dependencies.shareGateway.shareJsonFile.mock.lastCall;
  expect(fileName).toBe('sprigpot-2027-07-15.json');
  expect(JSON.parse(json)).toMatchObject({
    formatVersion: 1,
    records: { ...records, profile: [{ kind: 'onboardingCompleted' }] },
  });
});

describe('signing out', () => {
  it('requires confirmation when pending writes cannot be pushed', async () => {
    await setOnline(await renderProfile(), false);
    await selectRadio('Southern');

    await pressButton('Sign out');

    expect(await screen.findByText('1 change not synced yet')).toBeOnTheScreen();
  });

  it('deletes the exported files', async () => {
    const { shareGateway } = await renderProfile();

    await pressButton('Sign out');

    await screen.findByLabelText('E-mail');
    expect(shareGateway.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('cancels the notifications of cooking timers', async () => {
    const { notificationScheduler } = await renderProfile();

    await pressButton('Sign out');

    await screen.findByLabelText('E-mail');
    expect(notificationScheduler.cancelAll).toHaveBeenCalledTimes(1);
  });
});

it('clears the device when a failed account deletion is repeated', async () => {
  const { backendApi, storage } = await renderProfile({ pantry: [createPantryItem()] });
  backendApi.deleteAccount.mockRejectedValueOnce(new AppError('timeout', 'deadline-exceeded'));
  await pressButton('Delete account');
  await pressButton('Delete everything');
  await screen.findByText(/took too long/);

  await pressButton('Delete everything');

  await screen.findByLabelText('E-mail');
  expect(storage.values.size).toBe(0);
});
