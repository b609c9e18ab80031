import { fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { selectionAsync } from 'expo-haptics';
import { getLocalDate } from '@domain/local-date';
import { renderApp, restartApp } from '@tests/support/app/render-app';
import {
  doubleTapButton,
  enterText,
  pressButton,
  runAccessibilityAction,
  selectRadio,
  setOnline,
  toggleCheckbox,
} from '@tests/support/app/screen-actions';
import { createPantryItem, createProfileRecord, TEST_TIME } from '@tests/support/create-records';

function renderPantry(...items) {
  return renderApp({ pantry: items.map(createPantryItem) });
}

describe('the pantry list', () => {
  it('groups items by location, fridge first', async () => {
    await renderPantry({ name: 'rice', location: 'pantry' }, { name: 'egg' }, { name: 'feta' });

    const labels = screen.getAllByRole('heading', { name: / · / }).map(({ children }) => children[0]);

    expect(labels).toEqual(['Fridge · 2', 'Pantry · 1']);
  });

  it.each([
    [{ name: 'courgette' }, 'Courgette, In season'],
    [{ name: 'feta', onSale: true }, 'Feta, On sale'],
    [{ name: 'milk', addedAt: TEST_TIME - 30 * millisecondsInDay }, 'Milk, Use soon'],
    [{ name: 'feta', useByDate: getLocalDate(TEST_TIME - millisecondsInDay) }, 'Feta, Past your date'],
    [{ name: 'bleach' }, 'Bleach, Not food, so never used in recipes'],
  ])('describes %j as "%s"', async (item, expectedLabel) => {
    await renderPantry(item);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('displays amounts in the units of the profile', async () => {
    await renderApp({
      pantry: [createPantryItem({ name: 'feta', quantity: 454, unit: 'g' })],
      profile: [createProfileRecord('units', 'imperial')],
    });

    expect(screen.getByText('1 lb')).toBeOnTheScreen();
  });

  it('warns that a starred item conflicts with the profile', async () => {
    await renderApp({
      pantry: [createPantryItem({ name: 'tahini' })],
      profile: [createProfileRecord('allergy', 'sesame')],
    });

    await toggleCheckbox('Star Tahini');

    expect(screen.getByText("Can't use: conflicts with your profile")).toBeOnTheScreen();
  });

  it('warns that an unknown item is not used while an allergy is set', async () => {
    await renderApp({
      pantry: [createPantryItem({ name: 'zorblat' })],
      profile: [createProfileRecord('allergy', 'sesame')],
    });

    expect(screen.getByText(/so recipes can't use it/)).toBeOnTheScreen();
  });

  it('gives haptic feedback when a star is toggled', async () => {
    await renderPantry({ name: 'feta' });
    jest.mocked(selectionAsync).mockClear();

    await toggleCheckbox('Star Feta');

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('saves a star while requests to the server hang', async () => {
    const dependencies = await renderPantry({ name: 'feta' });
    dependencies.remoteRecordStore.setMode('hanging');

    await toggleCheckbox('Star Feta');
    await restartApp(dependencies);

    expect(await screen.findByRole('checkbox', { name: 'Star Feta' })).toBeChecked();
  });

  it('reports a failed storage write', async () => {
    const { storage } = await renderPantry({ name: 'feta' });
    storage.setWritesFailing(true);

    await toggleCheckbox('Star Feta');

    expect(await screen.findByText(/couldn't be saved on this phone/)).toBeOnTheScreen();
  });

  it('indicates pending changes while offline', async () => {
    await setOnline(await renderPantry({ name: 'feta' }), false);

    await toggleCheckbox('Star Feta');

    expect(screen.getByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
  });

  it('deletes a row through its accessibility action', async () => {
    await renderPantry({ name: 'feta' });

    await runAccessibilityAction('Feta', 'delete');

    expect(screen.getByText('Add what you have')).toBeOnTheScreen();
  });

  it('restores a deleted item once when Undo is tapped twice', async () => {
    await renderPantry({ name: 'feta', quantity: 150, unit: 'g' });
    await runAccessibilityAction('Feta, 150 g', 'delete');

    await doubleTapButton('Undo');

    expect(screen.getByLabelText('Feta, 150 g')).toBeOnTheScreen();
  });

  it('hides the items that do not match the search', async () => {
    await renderPantry({ name: 'feta' }, { name: 'egg' });

    await pressButton('Search your pantry');
    await enterText('Search your pantry', 'cheese');

    expect(await screen.findByText('Fridge · 1')).toBeOnTheScreen();
    expect(screen.getByText('Feta')).toBeOnTheScreen();
  });
});

describe('the edit sheet', () => {
  it('merges an item that is moved to the location of a duplicate', async () => {
    await renderPantry(
      { name: 'rice', quantity: 500, unit: 'g', location: 'market' },
      { name: 'rice', quantity: 1, unit: 'kg', location: 'pantry' },
    );

    await pressButton('Rice, 500 g');
    await selectRadio('Pantry');
    await pressButton('Save');

    expect(screen.getByLabelText(/^Rice, /)).toHaveTextContent(/1\.5 kg/);
  });

  it('warns before saving that the units of a renamed item cannot be added', async () => {
    await renderPantry({ name: 'feta', quantity: 150, unit: 'g' }, { name: 'brie', quantity: 1, unit: 'pack' });

    await pressButton(/^Brie/);
    await enterText('Name', 'Feta');

    expect(screen.getByText("You also have 150 g. These units can't be added, so both are kept.")).toBeOnTheScreen();
  });

  it.each([
    ['Amount', '0', 'The amount must be more than 0.'],
    ['Amount', '10000', 'The amount can be at most 9,999.'],
    ['Amount', 'qq', 'Enter an amount such as 2, 500 g or ½ cup.'],
    ['Name', ' ', 'Enter a name.'],
  ])('rejects the %s "%s" with its reason', async (label, text, expectedError) => {
    await renderPantry({ name: 'feta' });

    await pressButton('Feta');
    await enterText(label, text);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it("keeps the user's own name when they choose what an unknown item is", async () => {
    await renderPantry({ name: 'zorblat' });

    await pressButton(/^Zorblat, We don't know this food/);
    await enterText('What is it?', 'chutn');
    await pressButton('Chutney');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Zorblat' })).toBeOnTheScreen();
  });

  it('overrides the estimate with a date that the user sets', async () => {
    await renderPantry({ name: 'cheddar' });

    await pressButton('Cheddar');
    await selectRadio('Tomorrow');
    await pressButton('Save');

    expect(screen.getByLabelText('Cheddar, Use soon')).toBeOnTheScreen();
  });

  it('clears the use-by date when the item is frozen', async () => {
    await renderPantry({ name: 'salmon', useByDate: '2027-07-16' });
    await pressButton(/^Salmon/);

    await selectRadio('Freezer');

    expect(screen.getByRole('radio', { name: 'No date' })).toBeChecked();
  });

  it('takes any date from the system picker', async () => {
    await renderPantry({ name: 'cheddar' });
    await pressButton('Cheddar');
    await selectRadio('Pick a date');
    const [picker] = screen.container.queryAll(({ type }) => type === 'DateTimePicker');

    await fireEvent(picker, 'valueChange', {}, new Date(2027, 8, 3, 23, 30));

    expect(screen.getByRole('radio', { name: /^3 Sept? 2027$/ })).toBeChecked();
  });

  it("closes on Android's back button", async () => {
    await renderPantry({ name: 'feta' });
    await pressButton('Feta');
    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');

    await fireEvent(modal, 'requestClose');

    expect(screen.queryByText('Edit item')).toBeNull();
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await renderPantry({ name: 'feta' });
    await pressButton('Feta');
    await enterText('Amount', '2 packs');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2 packs');
  });
});
