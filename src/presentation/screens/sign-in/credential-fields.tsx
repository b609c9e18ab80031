import { useState, type ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import type { Credentials } from '@application/ports/auth-gateway';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { TextField } from '@presentation/base/widgets/text-field';
import { accountText } from '@presentation/i18n/account-text';

interface CredentialFieldsProps {
  control: Control<Credentials>;
  isNewAccount: boolean;
  onSubmitEmail: () => void;
  onSubmitPassword: () => void;
}

export function CredentialFields({
  control,
  isNewAccount,
  onSubmitEmail,
  onSubmitPassword,
}: CredentialFieldsProps): ReactElement {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={accountText.email}
            icon="mail-outline"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={onSubmitEmail}
          />
        )}
      />
      <Controller
        control={control}
        name="password"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={accountText.password}
            icon="lock-closed-outline"
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            secureTextEntry={!isPasswordVisible}
            autoComplete={isNewAccount ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={onSubmitPassword}
            trailing={
              <IconButton
                icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                label={isPasswordVisible ? accountText.hidePassword : accountText.showPassword}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
        )}
      />
    </>
  );
}
