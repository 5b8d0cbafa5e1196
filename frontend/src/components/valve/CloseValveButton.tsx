import { useState } from 'react';

import { useIsHubReachable } from '../../hooks/useConnection';
import { useCurrentHub } from '../../hooks/useHubs';
import { useValveCommand } from '../../hooks/useValveCommand';
import {
  Button,
  ConfirmSheet,
  type ButtonVariant,
  type IconName,
} from '../common';

type Props = { label: string; variant: ButtonVariant; icon?: IconName };

export function CloseValveButton({ label, variant, icon }: Props) {
  const hub = useCurrentHub();
  const isHubReachable = useIsHubReachable();
  const { sendValveCommand, isPending } = useValveCommand();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeValve() {
    setIsConfirming(false);
    return sendValveCommand({
      kind: 'close_valve',
      progressMessage: 'Shutting off the water',
    });
  }

  return (
    <>
      <Button
        label={isPending ? 'Waiting for hub…' : label}
        variant={variant}
        icon={icon}
        loading={isPending}
        disabled={!isHubReachable}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        icon="water-off"
        title="Shut off the water?"
        message={`No water will reach ${hub.name} until someone opens the valve again.`}
        confirmLabel="Close valve"
        disabled={!isHubReachable}
        onConfirm={closeValve}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
