import { zodResolver } from '@hookform/resolvers/zod';
import { useRoute } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { hasErrorCode } from '../api/errors';
import { RequestError } from '../components/auth/RequestError';
import { SubmitButton } from '../components/auth/SubmitButton';
import { Button, FormPasswordField, Screen } from '../components/common';
import { FormCodeField } from '../components/setup/FormCodeField';
import { IconIllustration } from '../components/setup/Illustration';
import { StepHeading } from '../components/setup/StepHeading';
import {
  useConfirmPasswordReset,
  useRequestPasswordReset,
} from '../hooks/useAuth';
import type { RouteOf } from '../navigation/types';
import { getErrorText } from '../utils/errorText';
import { codeRule, passwordRule } from '../utils/fieldRules';
import { showToast } from '../utils/toast';

const resetSchema = z.object({ code: codeRule, password: passwordRule });

export function ResetPasswordScreen() {
  const { email } = useRoute<RouteOf<'ResetPassword'>>().params;
  const resetRequest = useRequestPasswordReset();
  const confirmation = useConfirmPasswordReset();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { code: '', password: '' },
    resolver: zodResolver(resetSchema),
  });

  const isCodeRejected = hasErrorCode(
    confirmation.error,
    'reset_code_rejected',
  );
  const submitForm = handleSubmit((values) => {
    if (!confirmation.isPending) confirmation.mutate({ email, ...values });
  });

  function resendCode() {
    resetRequest.mutate(email, {
      onSuccess: () => showToast('success', 'New code sent'),
      onError: (error) => showToast('error', getErrorText(error)),
    });
  }

  return (
    <Screen
      width="form"
      footer={
        <SubmitButton
          label="Set new password"
          mutation={confirmation}
          onPress={submitForm}
        />
      }
    >
      <IconIllustration icon="email-fast-outline" />
      <StepHeading
        title="Check your e-mail"
        message={`If ${email} has an account, a code is on its way to it.`}
      />
      <FormCodeField
        control={control}
        name="code"
        label="Reset code"
        invalid={isCodeRejected}
        onChangeText={() => isCodeRejected && confirmation.reset()}
        onSubmitEditing={() => setFocus('password')}
      />
      {isCodeRejected && <RequestError error={confirmation.error} />}
      <FormPasswordField
        control={control}
        name="password"
        label="New password"
        hint="At least 8 characters. Your other phones will be signed out."
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {!isCodeRejected && <RequestError error={confirmation.error} />}
      <Button
        label="Send a new code"
        variant="text"
        loading={resetRequest.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
