import { screen } from '@testing-library/react-native';
import { restartApp } from '@tests/support/app/render-app';
import { launchEmulatorApp, renderNewAccount } from '@tests/support/app/render-emulator-app';
import { enterCredentials, enterText, openTab, pressButton, selectRadio } from '@tests/support/app/screen-actions';
import { createCredentials } from '@tests/support/backend/emulator-backend';

async function openOnboarding() {
  const { email } = createCredentials();
  const dependencies = await launchEmulatorApp(async () => JSON.stringify({ sub: email, email, email_verified: true }));
  await pressButton('Continue with Google');
  await screen.findByText('How do you eat?');
  return dependencies;
}

describe('sign-in', () => {
  it('keeps the typed fields and explains a refusal', async () => {
    const credentials = createCredentials();
    await launchEmulatorApp();
    await enterCredentials(credentials);

    await pressButton('Sign in');

    expect(await screen.findByText(/^That e-mail and password don't match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(credentials.password);
  });

  it('accepts an e-mail address with capitals and surrounding spaces', async () => {
    const { credentials } = await renderNewAccount('feta');
    await openTab('Profile');
    await pressButton('Sign out');

    await enterCredentials({ ...credentials, email: ` ${credentials.email.toUpperCase()} ` });
    await pressButton('Sign in');

    expect(await screen.findByText('Feta')).toBeOnTheScreen();
  });

  it('names the error beside each invalid field', async () => {
    await launchEmulatorApp();
    await pressButton('Create account');
    await enterCredentials({ email: 'cook', password: 'short' });

    await pressButton('Create account');

    expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('disables the buttons while a request is pending', async () => {
    await launchEmulatorApp(() => new Promise(() => undefined));

    await pressButton('Continue with Google');

    expect(await screen.findByRole('button', { name: 'Continue with Google', busy: true })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('confirms a password reset without revealing whether the account exists', async () => {
    await launchEmulatorApp();
    await enterText('E-mail', createCredentials().email);

    await pressButton('Forgot password?');

    expect(await screen.findByText(/has an account, a link to reset the password is on its way/)).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  it('saves the choices of all three steps, typed text included', async () => {
    await openOnboarding();

    await selectRadio('Vegan');
    await pressButton('Next');
    await enterText('Add another allergy', 'kiwi');
    await pressButton('Next');
    await enterText('Add a food you dislike', 'olives');
    await pressButton('Open my pantry');
    await openTab('Profile');

    expect(screen.getAllByLabelText(/^(Diet, Vegan|Allergies, Kiwi|Dislikes, Olive)$/)).toHaveLength(3);
  });

  it('stays on the step while a typed allergy is unresolved', async () => {
    await openOnboarding();
    await pressButton('Next');
    await enterText('Add another allergy', 'peanutt');

    await pressButton('Next');

    expect(screen.getByText('Did you mean peanut?')).toBeOnTheScreen();
  });

  it("keeps the first device's regional units in another region", async () => {
    const dependencies = await openOnboarding();
    await pressButton('Skip');

    await restartApp({ ...dependencies, regionCode: 'US' });
    await openTab('Profile');

    expect(screen.getByRole('radio', { name: /^Metric/ })).toBeChecked();
  });

  it('is not displayed again after it was skipped', async () => {
    const dependencies = await openOnboarding();
    await pressButton('Skip');

    await restartApp(dependencies);

    expect(await screen.findByText('Add what you have')).toBeOnTheScreen();
  });
});
