import { useRoute } from '@react-navigation/native';

import { hasErrorCode } from '../api/errors';
import { RequestError } from '../components/auth/RequestError';
import { SubmitButton } from '../components/auth/SubmitButton';
import { Screen, Text } from '../components/common';
import { FormCodeField } from '../components/setup/FormCodeField';
import { IconIllustration } from '../components/setup/Illustration';
import { StepHeading } from '../components/setup/StepHeading';
import { useCodeForm } from '../components/setup/useCodeForm';
import { useJoinHome } from '../hooks/useHubSetup';
import type { RouteOf } from '../navigation/types';
import { showAddedHome } from '../navigation/showAddedHome';

export function JoinHomeScreen() {
  const { params } = useRoute<RouteOf<'JoinHome'>>();
  const joining = useJoinHome();
  const { control, handleSubmit } = useCodeForm(params?.code);

  const submitForm = handleSubmit(({ code }) => {
    if (!joining.isPending) joining.mutate(code, { onSuccess: showAddedHome });
  });

  return (
    <Screen
      width="form"
      footer={
        <SubmitButton
          label="Join home"
          mutation={joining}
          onPress={submitForm}
        />
      }
    >
      <IconIllustration icon="home-heart" />
      <StepHeading
        title="Enter your invitation code"
        message="It's the 8 characters in the e-mail that we sent you."
      />
      <FormCodeField
        control={control}
        name="code"
        label="Invitation code"
        autoFocus={!params?.code}
        invalid={hasErrorCode(joining.error, 'invitation_code_rejected')}
        onChangeText={() => joining.isError && joining.reset()}
        onSubmitEditing={() => submitForm()}
      />
      <RequestError error={joining.error} />
      <Text variant="caption" color="muted">
        No invitation? Ask the home&apos;s owner to send one from Settings,
        under Members.
      </Text>
    </Screen>
  );
}
