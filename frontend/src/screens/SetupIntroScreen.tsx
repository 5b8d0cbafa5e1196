import { useLayoutEffect } from 'react';

import { Button, IconButton, ListRow, RowGroup } from '../components/common';
import { IconIllustration } from '../components/setup/Illustration';
import { SetupStep } from '../components/setup/SetupStep';
import { StepHeading } from '../components/setup/StepHeading';
import type { SetupStepProps } from '../navigation/types';

export function SetupIntroScreen({ navigation }: SetupStepProps<'SetupIntro'>) {
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: ({ canGoBack }) =>
        !canGoBack && (
          <IconButton
            icon="account-circle-outline"
            label="Account"
            onPress={() => navigation.navigate('Account')}
          />
        ),
    });
  }, [navigation]);

  return (
    <SetupStep
      stepNumber={1}
      footer={
        <>
          <Button
            label="Find my hub"
            onPress={() => navigation.navigate('SetupScan')}
          />
          <Button
            label="Join a home"
            variant="outlined"
            onPress={() => navigation.navigate('JoinHome')}
          />
        </>
      }
    >
      <IconIllustration icon="router-wireless" />
      <StepHeading
        title="Let's find your hub"
        message="If someone has already set it up, join their home instead."
      />
      <RowGroup>
        <ListRow
          icon="power-plug"
          title="Plug in the hub"
          subtitle="And connect it to your home network"
        />
        <ListRow
          icon="wifi"
          title="Use the same Wi-Fi"
          subtitle="Mainstay looks for the hub there"
        />
        <ListRow
          icon="lan-connect"
          title="Allow local network access"
          subtitle="Your phone may ask for it next"
        />
      </RowGroup>
    </SetupStep>
  );
}
