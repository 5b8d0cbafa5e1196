import { useState } from 'react';

import type { Cycle } from '../../api/types';
import { useCommand } from '../../hooks/useCommand';
import { useIsHubReachable } from '../../hooks/useConnection';
import { CYCLE_KIND_LABELS } from '../../utils/cycleText';
import { Button, ConfirmSheet } from '../common';

/** Cancels a scheduled cycle at once, and a running one after a confirmation. */
export function CancelCycleButton({ cycle }: { cycle: Cycle }) {
  const isHubReachable = useIsHubReachable();
  const { sendCommand, isPending } = useCommand();
  const [isConfirming, setIsConfirming] = useState(false);
  const kindLabel = CYCLE_KIND_LABELS[cycle.kind];

  function cancelCycle() {
    setIsConfirming(false);
    return sendCommand({
      kind: 'cancel_cycle',
      args: { cycleId: cycle.id },
      successMessage: `${kindLabel} canceled`,
    });
  }

  return (
    <>
      <Button
        label="Cancel"
        variant="outlined"
        loading={isPending}
        disabled={!isHubReachable}
        onPress={
          cycle.state === 'running' ? () => setIsConfirming(true) : cancelCycle
        }
      />
      <ConfirmSheet
        visible={isConfirming}
        icon="stop-circle-outline"
        title={`Stop this ${kindLabel.toLowerCase()}?`}
        message="It can't be resumed. Your water may not be fully treated until a cycle finishes."
        confirmLabel={`Stop ${kindLabel.toLowerCase()}`}
        cancelLabel="Keep running"
        destructive
        disabled={!isHubReachable}
        onConfirm={cancelCycle}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
