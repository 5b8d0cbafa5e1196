import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { RequestError } from '../components/auth/RequestError';
import { SubmitButton } from '../components/auth/SubmitButton';
import { FormEmailField, Screen } from '../components/common';
import { IconIllustration } from '../components/setup/Illustration';
import { StepHeading } from '../components/setup/StepHeading';
import { useRequestPasswordReset } from '../hooks/useAuth';
import type { RouteOf } from '../navigation/types';
import { emailRule } from '../utils/fieldRules';

const requestSchema = z.object({ email: emailRule });

export function ForgotPasswordScreen() {
  const navigation = useNavigation();
  const { params } = useRoute<RouteOf<'ForgotPassword'>>();
  const resetRequest = useRequestPasswordReset();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: params?.email ?? '' },
    resolver: zodResolver(requestSchema),
  });

  const submitForm = handleSubmit(({ email }) => {
    if (resetRequest.isPending) return;
    resetRequest.mutate(email, {
      onSuccess: () => navigation.navigate('ResetPassword', { email }),
    });
  });

  return (
    <Screen
      width="form"
      footer={
        <SubmitButton
          label="Send code"
          mutation={resetRequest}
          onPress={submitForm}
        />
      }
    >
      <IconIllustration icon="lock-reset" />
      <StepHeading
        title="Reset your password"
        message="We'll e-mail you a code that lets you choose a new one."
      />
      <FormEmailField
        control={control}
        name="email"
        label="E-mail"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <RequestError error={resetRequest.error} />
    </Screen>
  );
}
