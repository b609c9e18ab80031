import { useState, type ReactElement } from 'react';
import type { AuthGateway, Credentials } from '@application/ports/auth-gateway';
import { useAction } from '@presentation/base/hooks/use-action';
import { AppText } from '@presentation/base/widgets/app-text';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { Column, Row } from '@presentation/base/widgets/layout';
import { accountText } from '@presentation/i18n/account-text';
import { getErrorMessage } from '@presentation/i18n/error-text';
import { CredentialFields } from './credential-fields';
import { validateEmail, validatePassword, type CredentialErrors } from './validate-credentials';

type AuthRequest =
  | { kind: 'signIn' | 'createAccount'; credentials: Credentials }
  | { kind: 'google' }
  | { kind: 'passwordReset'; email: string };

function sendAuthRequest(auth: AuthGateway, request: AuthRequest): Promise<void> {
  switch (request.kind) {
    case 'signIn':
      return auth.signInWithEmail(request.credentials);
    case 'createAccount':
      return auth.createAccount(request.credentials);
    case 'google':
      return auth.signInWithGoogle();
    case 'passwordReset':
      return auth.sendPasswordReset(request.email);
  }
}

export function SignInForm({ auth }: { auth: AuthGateway }): ReactElement {
  const [isNewAccount, setIsNewAccount] = useState(false);
  const [values, setValues] = useState<Credentials>({ email: '', password: '' });
  const [fieldErrors, setFieldErrors] = useState<CredentialErrors>({});
  const { run, reset, isPending, error, lastInput } = useAction((request: AuthRequest) =>
    sendAuthRequest(auth, request),
  );
  const pendingKind = isPending ? lastInput?.kind : null;
  const submitKind = isNewAccount ? 'createAccount' : 'signIn';
  const email = values.email.trim().toLowerCase();

  function changeField(field: keyof Credentials, text: string): void {
    // A password manager fills both fields before the next render.
    setValues((currentValues) => ({ ...currentValues, [field]: text }));
    setFieldErrors((currentErrors) => ({ ...currentErrors, [field]: null }));
  }

  function sendRequestIfValid(request: AuthRequest, errors: CredentialErrors): void {
    setFieldErrors(errors);
    if (!errors.email && !errors.password) run(request);
  }

  function submitCredentials(): void {
    const errors = { email: validateEmail(email), password: validatePassword(values.password, isNewAccount) };
    sendRequestIfValid({ kind: submitKind, credentials: { ...values, email } }, errors);
  }

  function toggleMode(): void {
    setIsNewAccount(!isNewAccount);
    setFieldErrors({});
    reset();
  }

  return (
    <Column>
      <CredentialFields
        values={values}
        errors={fieldErrors}
        isNewAccount={isNewAccount}
        onChange={changeField}
        onSubmit={submitCredentials}
      />
      <Row justify="flex-end">
        {!isNewAccount && (
          <Button
            variant="link"
            label={accountText.forgotPassword}
            disabled={isPending}
            isBusy={pendingKind === 'passwordReset'}
            onPress={() => sendRequestIfValid({ kind: 'passwordReset', email }, { email: validateEmail(email) })}
          />
        )}
      </Row>
      {error && <Banner message={getErrorMessage(error)} />}
      {!isPending && !error && lastInput?.kind === 'passwordReset' && (
        <Banner tone="positive" icon="mail-outline" message={accountText.formatResetSent(lastInput.email)} />
      )}
      <Button
        label={accountText[submitKind]}
        disabled={isPending}
        isBusy={pendingKind === submitKind}
        onPress={submitCredentials}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {accountText.or}
      </AppText>
      <Button
        variant="outline"
        icon="logo-google"
        label={accountText.continueWithGoogle}
        disabled={isPending}
        isBusy={pendingKind === 'google'}
        onPress={() => run({ kind: 'google' })}
      />
      <Row gap="none" justify="center" wrap>
        <AppText color="textMuted">{isNewAccount ? accountText.existingUserPrompt : accountText.newUserPrompt}</AppText>
        <Button
          variant="link"
          label={isNewAccount ? accountText.signIn : accountText.createAccount}
          disabled={isPending}
          onPress={toggleMode}
        />
      </Row>
    </Column>
  );
}
