import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { Credentials } from '@application/ports/auth-gateway';
import { IconButton } from '@presentation/base/widgets/icon-button';
import { Column } from '@presentation/base/widgets/layout';
import { TextField } from '@presentation/base/widgets/text-field';
import { accountText } from '@presentation/i18n/account-text';
import type { CredentialErrors } from './validate-credentials';

interface CredentialFieldsProps {
  values: Credentials;
  errors: CredentialErrors;
  isNewAccount: boolean;
  onChange: (field: keyof Credentials, text: string) => void;
  onSubmit: () => void;
}

export function CredentialFields({
  values,
  errors,
  isNewAccount,
  onChange,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordRef = useRef<ComponentRef<typeof TextInput>>(null);
  return (
    <Column gap="md">
      <TextField
        label={accountText.email}
        icon="mail-outline"
        value={values.email}
        error={errors.email}
        onChangeText={(text) => onChange('email', text)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={accountText.password}
        icon="lock-closed-outline"
        value={values.password}
        error={errors.password}
        onChangeText={(text) => onChange('password', text)}
        secureTextEntry={!isPasswordVisible}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={onSubmit}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? accountText.hidePassword : accountText.showPassword}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </Column>
  );
}
