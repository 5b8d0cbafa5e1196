import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { SubmitButton } from '../components/auth/SubmitButton';
import {
  Card,
  FormPasswordField,
  InlineError,
  Screen,
} from '../components/common';
import { setPasswordFormError } from '../components/settings/account/setPasswordFormError';
import { Footnote } from '../components/settings/Footnote';
import { useChangePassword } from '../hooks/useAccount';
import { passwordRule } from '../utils/fieldRules';
import { LIMITS } from '../utils/limits';
import { showToast } from '../utils/toast';

const schema = z.object({
  currentPassword: passwordRule,
  newPassword: passwordRule,
});

export function ChangePasswordScreen() {
  const navigation = useNavigation();
  const mutation = useChangePassword();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const requestError = formState.errors.root?.message;

  const submitForm = handleSubmit((passwords) => {
    if (mutation.isPending) return;
    mutation.mutate(passwords, {
      onError: (error) => setPasswordFormError(setError, error),
      onSuccess: () => {
        showToast('success', 'Password changed');
        navigation.goBack();
      },
    });
  });

  return (
    <Screen width="form">
      <Card>
        <FormPasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <FormPasswordField
          control={control}
          name="newPassword"
          label="New password"
          autoComplete="new-password"
          hint={`At least ${LIMITS.minPasswordLength} characters.`}
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        {!!requestError && <InlineError message={requestError} />}
        <SubmitButton
          label="Change password"
          mutation={mutation}
          onPress={submitForm}
        />
      </Card>
      <Footnote>
        Your other phones and tablets will be signed out, and get no alerts
        until you sign in on them again.
      </Footnote>
    </Screen>
  );
}
