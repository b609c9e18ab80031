import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { AuthGateway, Credentials } from '@application/ports/auth-gateway';
import { useAction } from '@presentation/base/hooks/use-action';
import { AppText } from '@presentation/base/widgets/app-text';
import { Banner } from '@presentation/base/widgets/banner';
import { Button } from '@presentation/base/widgets/button';
import { Column, Row } from '@presentation/base/widgets/layout';
import { accountText } from '@presentation/i18n/account-text';
import { getErrorMessage } from '@presentation/i18n/error-text';
import { CredentialFields } from './credential-fields';
import { createAccountSchema, signInSchema } from './credential-schemas';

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
  const { control, getValues, handleSubmit, setFocus, trigger, clearErrors } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(isNewAccount ? createAccountSchema : signInSchema),
  });
  const { run, reset, isPending, error, lastInput } = useAction((request: AuthRequest) =>
    sendAuthRequest(auth, request),
  );
  const pendingKind = isPending ? lastInput?.kind : null;
  const submitKind = isNewAccount ? 'createAccount' : 'signIn';

  function submitCredentials(): void {
    void handleSubmit((credentials) => run({ kind: submitKind, credentials }))();
  }

  async function requestPasswordReset(): Promise<void> {
    clearErrors();
    if (await trigger('email', { shouldFocus: true })) run({ kind: 'passwordReset', email: getValues('email').trim() });
  }

  function toggleMode(): void {
    setIsNewAccount(!isNewAccount);
    clearErrors();
    reset();
  }

  return (
    <Column>
      <Column gap="md">
        <CredentialFields
          control={control}
          isNewAccount={isNewAccount}
          onSubmitEmail={() => setFocus('password')}
          onSubmitPassword={submitCredentials}
        />
      </Column>
      <Row justify="flex-end">
        {!isNewAccount && (
          <Button
            variant="link"
            label={accountText.forgotPassword}
            disabled={isPending}
            isBusy={pendingKind === 'passwordReset'}
            onPress={requestPasswordReset}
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
