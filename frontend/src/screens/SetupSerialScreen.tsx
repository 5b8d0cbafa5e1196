import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Button, FormTextField } from '../components/common';
import { HubIllustration } from '../components/setup/Illustration';
import { SetupStep } from '../components/setup/SetupStep';
import { StepHeading } from '../components/setup/StepHeading';
import type { SetupStepProps } from '../navigation/types';

const serialSchema = z.object({
  serial: z
    .string()
    .check(
      z.trim(),
      z.toUpperCase(),
      z.minLength(1, "Enter the serial number on the hub's label."),
    ),
});

export function SetupSerialScreen({
  navigation,
}: SetupStepProps<'SetupSerial'>) {
  const { control, handleSubmit } = useForm({
    defaultValues: { serial: '' },
    resolver: zodResolver(serialSchema),
  });
  const submitForm = handleSubmit(({ serial }) =>
    navigation.navigate('SetupClaim', { serial }),
  );

  return (
    <SetupStep
      stepNumber={2}
      footer={<Button label="Continue" onPress={submitForm} />}
    >
      <HubIllustration label="MS-000000" />
      <StepHeading
        title="Enter the serial number"
        message="It's printed on the hub's label, beside the claim code."
      />
      <FormTextField
        control={control}
        name="serial"
        label="Serial number"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => submitForm()}
      />
    </SetupStep>
  );
}
