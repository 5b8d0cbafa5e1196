import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  Button,
  Card,
  FormPasswordField,
  InlineError,
  Screen,
} from '../components/common';
import { DeletionEffects } from '../components/settings/account/DeletionEffects';
import { setPasswordFormError } from '../components/settings/account/setPasswordFormError';
import { useDeleteAccount } from '../hooks/useAccount';
import { passwordRule } from '../utils/fieldRules';

const schema = z.object({ currentPassword: passwordRule });

export function DeleteAccountScreen() {
  const { mutate: deleteAccount, isPending } = useDeleteAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '' },
  });
  const requestError = formState.errors.root?.message;

  const submitForm = handleSubmit(({ currentPassword }) =>
    deleteAccount(currentPassword, {
      onError: (error) => setPasswordFormError(setError, error),
    }),
  );

  return (
    <Screen width="form">
      <DeletionEffects />
      <Card>
        <FormPasswordField
          control={control}
          name="currentPassword"
          label="Your password"
        />
        {!!requestError && <InlineError message={requestError} />}
        <Button
          label="Delete my account"
          variant="danger"
          loading={isPending}
          onPress={submitForm}
        />
      </Card>
    </Screen>
  );
}
