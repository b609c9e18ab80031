import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/app/render-app';
import {
  addTypedItems,
  doubleTapButton,
  enterText,
  pressButton,
  reviewTypedItems,
  runAccessibilityAction,
  selectRadio,
  submitText,
} from '@tests/support/app/screen-actions';
import { createPantryItem } from '@tests/support/create-records';

describe('typing', () => {
  it('rejects text above the length limit without clearing the field', async () => {
    await renderApp();
    const text = 'egg, '.repeat(1001);

    await reviewTypedItems(text);

    expect(screen.getByText("That's too long. Add up to 5,000 characters at a time.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue(text);
  });
});

describe('the Review page', () => {
  it('merges 5 bananas into 5 banana', async () => {
    await renderApp({ pantry: [createPantryItem({ name: 'banana', quantity: 5, location: 'pantry' })] });

    await addTypedItems('5 bananas');

    expect(screen.getByLabelText(/^Banana/)).toHaveTextContent(/10/);
  });

  it.each([
    ['0 lemons', 'The amount must be more than 0.'],
    ['10000 g rice', 'The amount can be at most 9,999.'],
    ['9999 eggs', 'With what you already have, that is more than 9,999.'],
    ['z'.repeat(61), 'A name can have up to 60 characters.'],
  ])('keeps "%s" on the sheet with its reason, and saves the other row', async (text, expectedError) => {
    await renderApp({ pantry: [createPantryItem({ name: 'egg', quantity: 1 })] });
    await reviewTypedItems(`${text}, feta`);

    await pressButton('Add 1 item');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Star Feta')).toBeOnTheScreen();
  });

  it('names the foods that it left out because the user lacks them', async () => {
    await renderApp();

    await reviewTypedItems("2 eggs, we're out of milk");

    expect(screen.getByText("Left out, because you don't have any: milk.")).toBeOnTheScreen();
  });

  it('uses a location that the text states', async () => {
    await renderApp();

    await reviewTypedItems('chicken in the freezer');

    expect(screen.getByLabelText('Edit Chicken, Freezer')).toBeOnTheScreen();
  });

  it('adds the items once on a double tap', async () => {
    await renderApp();
    await reviewTypedItems('2 eggs');

    await doubleTapButton('Add 1 item');

    expect(await screen.findByLabelText('Eggs, 2')).toBeOnTheScreen();
  });

  it('keeps the rows when storage fails', async () => {
    const { storage } = await renderApp();
    await reviewTypedItems('2 eggs');
    storage.setWritesFailing(true);

    await pressButton('Add 1 item');

    await screen.findByText(/couldn't be saved on this phone/);
    expect(screen.getByLabelText('Edit Eggs, 2, Fridge')).toBeOnTheScreen();
  });

  it('renames a row through autocomplete', async () => {
    await renderApp();
    await reviewTypedItems('feta');

    await pressButton(/^Edit Feta/);
    await enterText('Name', 'hallo');
    await pressButton('Halloumi');
    await pressButton('Add 1 item');

    expect(screen.getByLabelText('Star Halloumi')).toBeOnTheScreen();
  });

  it('corrects a misspelt name with one tap', async () => {
    await renderApp();
    await reviewTypedItems('brocoli');

    await pressButton('Did you mean broccoli?');

    expect(screen.getByLabelText('Edit Broccoli, Fridge')).toBeOnTheScreen();
  });

  it('saves an edited amount', async () => {
    await renderApp();
    await reviewTypedItems('feta');

    await pressButton(/^Edit Feta/);
    await enterText('Amount', '1,5 kg');
    await pressButton('Add 1 item');

    expect(screen.getByLabelText('Feta, 1.5 kg')).toBeOnTheScreen();
  });

  it('puts all rows, and a missed item added later, on sale at the market', async () => {
    await renderApp();
    await reviewTypedItems('feta, rice');

    await selectRadio('Market');
    await fireEvent(screen.getByLabelText('All of these are on sale'), 'valueChange', true);
    await submitText('Add something we missed', 'honey');
    await pressButton('Add 3 items');

    expect(screen.getByText('Market · 3')).toBeOnTheScreen();
    expect(screen.getAllByText('On sale')).toHaveLength(3);
  });
});

describe('voice', () => {
  async function holdTalkButton() {
    const { speechRecognizer } = await renderApp();
    await pressButton('Speak');
    const button = await screen.findByRole('button', { name: 'Hold to talk', disabled: false });
    await fireEvent(button, 'pressIn');
    await fireEvent(button, 'longPress');

    async function releaseButton() {
      await fireEvent(button, 'pressOut');
      await act(() => speechRecognizer.emitEnd());
    }

    return { speechRecognizer, releaseButton };
  }

  it('displays the live transcript', async () => {
    const { speechRecognizer } = await holdTalkButton();

    await act(() => speechRecognizer.emitInterimResult('two eggs and'));

    expect(screen.getByText('two eggs and')).toBeOnTheScreen();
  });

  it('reviews the interim text when the button is released before a final result', async () => {
    const { speechRecognizer, releaseButton } = await holdTalkButton();
    await act(() => speechRecognizer.emitInterimResult('two eggs spinach'));

    await releaseButton();

    expect(screen.getAllByLabelText(/^Edit (Eggs, 2|Spinach), Fridge$/)).toHaveLength(2);
  });

  it('displays a message when the transcript is empty', async () => {
    const { releaseButton } = await holdTalkButton();

    await releaseButton();

    expect(screen.getByText(/didn't hear anything/)).toBeOnTheScreen();
  });

  it('moves the recognised text to the typing field when recognition fails', async () => {
    const { speechRecognizer } = await holdTalkButton();
    await act(() => speechRecognizer.emitInterimResult('two eggs'));

    await act(() => speechRecognizer.emitEnd('interrupted'));

    expect(screen.getByLabelText('Ingredients')).toHaveDisplayValue('two eggs');
  });

  it('stops listening when the sheet closes', async () => {
    const { speechRecognizer } = await holdTalkButton();

    await pressButton('Close');

    expect(speechRecognizer.isListening()).toBe(false);
  });

  it("starts and stops on a screen reader's activations", async () => {
    const { speechRecognizer } = await renderApp();
    await pressButton('Speak');

    await runAccessibilityAction('Hold to talk', 'activate');
    await act(() => speechRecognizer.emitFinalResult('milk'));
    await runAccessibilityAction('Hold to talk', 'activate');
    await act(() => speechRecognizer.emitEnd());

    expect(screen.getByLabelText('Edit Milk, Fridge')).toBeOnTheScreen();
  });

  it('explains that the phone has no recogniser', async () => {
    const { speechRecognizer } = await renderApp();
    speechRecognizer.requestAccess.mockResolvedValue('unavailable');

    await pressButton('Speak');

    expect(await screen.findByText(/isn't available on this phone/)).toBeOnTheScreen();
  });
});
