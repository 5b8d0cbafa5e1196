import { useNavigation } from '@react-navigation/native';

import { useIsHubReachable } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useHubs';
import type { ValvePhase } from '../../utils/valveText';
import { Button, ButtonRow, Text } from '../common';
import { CloseValveButton } from '../valve/CloseValveButton';
import { OpenValveButton } from '../valve/OpenValveButton';

function AddValvePrompt() {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const isHubReachable = useIsHubReachable();
  return (
    <>
      <Text variant="caption" color="muted" centered>
        {isOwner
          ? 'With a valve, Mainstay shuts off the water when it finds a leak.'
          : "Ask the home's owner to add a valve, so Mainstay can shut off the water when it finds a leak."}
      </Text>
      {isOwner && (
        <Button
          label="Add a valve"
          icon="plus"
          disabled={!isHubReachable}
          onPress={() =>
            navigation.navigate('AddDevice', { deviceType: 'valve' })
          }
        />
      )}
    </>
  );
}

function FaultControls() {
  return (
    <>
      <ButtonRow>
        <OpenValveButton label="Open valve" variant="outlined" />
        <CloseValveButton label="Close valve" variant="danger" />
      </ButtonRow>
      <Text variant="caption" color="error" centered>
        The valve is stuck or not answering, so the water may still be on. If
        there is a leak, shut it off by hand.
      </Text>
    </>
  );
}

export function ValveControls({ phase }: { phase: ValvePhase | null }) {
  const isHubReachable = useIsHubReachable();
  switch (phase) {
    case null:
      return <AddValvePrompt />;
    case 'fault':
      return <FaultControls />;
    case 'closed':
      return <OpenValveButton label="Open valve" icon="water" />;
    case 'closing':
      return (
        <Button
          disabled
          label="Closing…"
          variant="tonal"
          loading={isHubReachable}
          onPress={() => undefined}
        />
      );
    // An opening valve can be closed again without waiting for it.
    case 'opening':
    case 'moving':
    case 'open':
      return (
        <CloseValveButton
          label="Close valve"
          variant="tonal"
          icon="water-off"
        />
      );
  }
}
