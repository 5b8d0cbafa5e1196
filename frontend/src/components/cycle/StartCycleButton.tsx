import { useState } from 'react';

import type { CycleKind, Device, StartMode } from '../../api/types';
import { useCommand } from '../../hooks/useCommand';
import { useIsHubReachable } from '../../hooks/useConnection';
import { useLeakAlert } from '../../hooks/useLeakAlert';
import { isOperational } from '../../utils/cycleStatus';
import { CYCLE_KIND_LABELS } from '../../utils/cycleText';
import { Button, ConfirmSheet } from '../common';
import { StartModeSheet } from './StartModeSheet';

type Props = { device: Device; kind: CycleKind };

export function StartCycleButton({ device, kind }: Props) {
  const isHubReachable = useIsHubReachable();
  const { hasLeakAlert, openLeakAlert } = useLeakAlert();
  const { sendCommand, isPending } = useCommand();
  const [openSheet, setOpenSheet] = useState<'startMode' | 'leakAlert'>();
  const kindLabel = CYCLE_KIND_LABELS[kind];
  const closeSheet = () => setOpenSheet(undefined);

  async function startCycle(startMode: StartMode) {
    closeSheet();
    const result = await sendCommand({
      kind: 'start_cycle',
      args: { deviceId: device.id, startMode },
      successMessage: `${kindLabel} ${startMode === 'now' ? 'started' : 'scheduled'}`,
      handledErrorCodes: ['leak_alert_active'],
    });
    if (!result.isAcked && result.errorCode === 'leak_alert_active') {
      setOpenSheet('leakAlert');
    }
  }

  return (
    <>
      <Button
        label={`Start ${kindLabel}`}
        loading={isPending}
        disabled={!isHubReachable || !isOperational(device)}
        onPress={() => setOpenSheet(hasLeakAlert ? 'leakAlert' : 'startMode')}
      />
      <StartModeSheet
        visible={openSheet === 'startMode'}
        title={`Start ${kindLabel.toLowerCase()}`}
        deviceName={device.name}
        disabled={!isHubReachable}
        onSelect={startCycle}
        onDismiss={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'leakAlert'}
        icon="water-alert"
        tone="error"
        title="Clear the leak alert first"
        message="A cycle runs a lot of water, so it can't start until the leak is dry and the water is back on."
        confirmLabel="See the alert"
        cancelLabel="Not now"
        onConfirm={() => {
          closeSheet();
          openLeakAlert();
        }}
        onDismiss={closeSheet}
      />
    </>
  );
}
