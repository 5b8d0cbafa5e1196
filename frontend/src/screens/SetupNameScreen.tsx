import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { RequestError } from '../components/auth/RequestError';
import { SubmitButton } from '../components/auth/SubmitButton';
import { FormTextField, RowGroup, SwitchRow } from '../components/common';
import { IconIllustration } from '../components/setup/Illustration';
import { SetupStep } from '../components/setup/SetupStep';
import { StepHeading } from '../components/setup/StepHeading';
import { useCompleteSetup } from '../hooks/useHubSetup';
import { showAddedHome } from '../navigation/showAddedHome';
import type { SetupStepProps } from '../navigation/types';
import { nameRule } from '../utils/fieldRules';

const homeSchema = z.object({ name: nameRule, remoteEnabled: z.boolean() });

export function SetupNameScreen({ route }: SetupStepProps<'SetupName'>) {
  const completion = useCompleteSetup(route.params.hubId);
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '', remoteEnabled: true },
    resolver: zodResolver(homeSchema),
  });
  const { field: remoteField } = useController({
    control,
    name: 'remoteEnabled',
  });

  const submitForm = handleSubmit((update) =>
    completion.mutate(update, { onSuccess: showAddedHome }),
  );

  return (
    <SetupStep
      stepNumber={4}
      footer={
        <SubmitButton
          label="Finish"
          mutation={completion}
          onPress={submitForm}
        />
      }
    >
      <IconIllustration icon="home-variant" tone="success" />
      <StepHeading
        title="Name your home"
        message="The hub is yours. Everyone you invite will see this name."
      />
      <FormTextField
        control={control}
        name="name"
        label="Home name"
        hint="For example, Maple Street or Lake house."
        autoCapitalize="words"
        returnKeyType="done"
      />
      <RowGroup>
        <SwitchRow
          icon="cloud-outline"
          title="Remote access"
          subtitle="See the flow and work the valve when you're away"
          value={remoteField.value}
          onValueChange={remoteField.onChange}
        />
      </RowGroup>
      <RequestError error={completion.error} />
    </SetupStep>
  );
}
