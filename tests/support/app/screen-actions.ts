import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { TestDependencies } from '../create-test-dependencies';

type Name = string | RegExp;

export async function pressButton(name: Name) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Presses twice before React renders again. */
export async function doubleTapButton(name: Name) {
  const { onClick } = (await screen.findByRole('button', { name })).props;
  await act(async () => {
    onClick();
    onClick();
  });
}

export async function toggleCheckbox(name: Name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

export async function selectRadio(name: Name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(, \\d+ to buy)?$`)));
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitText(label: string, text: string) {
  await enterText(label, text);
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
}

export async function runAccessibilityAction(label: Name, actionName: string) {
  await fireEvent(await screen.findByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

export function setOnline({ networkMonitor }: Pick<TestDependencies, 'networkMonitor'>, isOnline: boolean) {
  return act(async () => networkMonitor.setOnline(isOnline));
}

export async function reviewTypedItems(text: string) {
  await pressButton('Type');
  await enterText('Ingredients', text);
  await pressButton('Review items');
}

export async function addTypedItems(text: string) {
  await reviewTypedItems(text);
  await pressButton(/^Add \d+ items?$/);
  await screen.findByText(/^\d+ items? added$/);
}

export async function enterCredentials({ email, password }) {
  await enterText('E-mail', email);
  await enterText('Password', password);
}

export async function findRecipes() {
  await pressButton('Find recipes');
  await screen.findAllByText(/^Uses \d+ of your items$/);
}

export async function toggleAllergy(name: string) {
  await openTab('Profile');
  await pressButton(/^Allergies/);
  await toggleCheckbox(name);
  await pressButton('Done');
}

export function listRecipeCards() {
  return screen.queryAllByRole('button', { name: /Uses \d+ of your items/ });
}

export function listRecipeTitles() {
  return listRecipeCards().map((card) => within(card).getAllByText(/./)[0].children.join(''));
}
