import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { useAuthenticate, type AuthMode } from '../../hooks/useAuth';
import { size } from '../../theme';
import { emailRule, passwordRule } from '../../utils/fieldRules';
import {
  Button,
  FormEmailField,
  FormPasswordField,
  SegmentedSwitch,
} from '../common';
import { RequestError } from './RequestError';
import { SubmitButton } from './SubmitButton';

const MODE_OPTIONS = [
  { value: 'signIn', label: 'Sign in' },
  { value: 'createAccount', label: 'Create account' },
] as const;

const PASSWORD_HINT_HEIGHT = 22;

const credentialsSchema = z.object({
  email: emailRule,
  password: passwordRule,
});

export function CredentialsForm() {
  const navigation = useNavigation();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const authentication = useAuthenticate(mode);
  const { control, handleSubmit, getValues, setFocus, clearErrors } = useForm({
    defaultValues: { email: '', password: '' },
    resolver: zodResolver(credentialsSchema),
  });

  const isSignIn = mode === 'signIn';
  const submitForm = handleSubmit((credentials) => {
    if (!authentication.isPending) authentication.mutate(credentials);
  });

  function changeMode(nextMode: AuthMode) {
    authentication.reset();
    clearErrors();
    setMode(nextMode);
  }

  return (
    <>
      <SegmentedSwitch
        label="Account"
        options={MODE_OPTIONS}
        value={mode}
        onChange={changeMode}
        disabled={authentication.isPending}
      />
      <FormEmailField
        control={control}
        name="email"
        label="E-mail"
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormPasswordField
        control={control}
        name="password"
        label="Password"
        hint={isSignIn ? undefined : 'At least 8 characters.'}
        autoComplete={isSignIn ? 'current-password' : 'new-password'}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <RequestError error={authentication.error} />
      <SubmitButton
        label={isSignIn ? 'Sign in' : 'Create account'}
        mutation={authentication}
        onPress={submitForm}
      />
      {isSignIn ? (
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() =>
            navigation.navigate('ForgotPassword', { email: getValues('email') })
          }
        />
      ) : (
        // With the password hint this matches the button's height, so the switch stays in place.
        <View style={{ height: size.button - PASSWORD_HINT_HEIGHT }} />
      )}
    </>
  );
}
