import { hasErrorCode } from '../api/errors';
import { SubmitButton } from '../components/auth/SubmitButton';
import { ClaimedHubSheet } from '../components/setup/ClaimedHubSheet';
import { ClaimError } from '../components/setup/ClaimError';
import { FormCodeField } from '../components/setup/FormCodeField';
import { HubIllustration } from '../components/setup/Illustration';
import { SetupStep } from '../components/setup/SetupStep';
import { StepHeading } from '../components/setup/StepHeading';
import { useCodeForm } from '../components/setup/useCodeForm';
import { useClaimHub } from '../hooks/useHubSetup';
import type { SetupStepProps } from '../navigation/types';

export function SetupClaimScreen({
  navigation,
  route,
}: SetupStepProps<'SetupClaim'>) {
  const { serial, localAddress } = route.params;
  const claim = useClaimHub(serial, localAddress);
  const { control, handleSubmit } = useCodeForm();

  const submitForm = handleSubmit(({ code }) => {
    if (claim.isPending) return;
    claim.mutate(code, {
      onSuccess: (hub) =>
        navigation.reset({
          routes: [{ name: 'SetupName', params: { hubId: hub.id } }],
        }),
    });
  });

  return (
    <SetupStep
      stepNumber={3}
      footer={
        <SubmitButton label="Continue" mutation={claim} onPress={submitForm} />
      }
    >
      <HubIllustration label="XXXX-XXXX" />
      <StepHeading
        title="Enter the claim code"
        message={`It's the 8 characters printed on hub ${serial}.`}
      />
      <FormCodeField
        control={control}
        name="code"
        label="Claim code"
        invalid={hasErrorCode(claim.error, 'claim_code_rejected')}
        onChangeText={() => claim.isError && claim.reset()}
        onSubmitEditing={() => submitForm()}
      />
      <ClaimError error={claim.error} serial={serial} />
      <ClaimedHubSheet
        visible={hasErrorCode(claim.error, 'hub_already_claimed')}
        onDismiss={claim.reset}
      />
    </SetupStep>
  );
}
