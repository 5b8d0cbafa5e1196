import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Device, DeviceType } from '../api/types';
import { getNow } from '../stores/clock';
import { useCommand, type CommandInput } from './useCommand';
import { useReportedState } from './useReportedState';

export const PAIRING_DURATION_MS = 120_000;

type PairingProgress =
  | { state: 'idle' }
  | { state: 'listening'; expiresAt: number }
  | { state: 'found'; device: Device };

type Attempt = { commandId: string; expiresAt: number };

/** A hub that cannot be reached leaves pairing mode by itself, so that needs no toast. */
const STOP_COMMAND: CommandInput = {
  kind: 'stop_pairing',
  handledErrorCodes: ['expired', 'hub_offline', 'remote_disabled'],
};

/** Follows only the pairing of `attempt`; the hub still reports an earlier one until it is replaced. */
function usePairingProgress(attempt: Attempt | undefined): PairingProgress {
  const progress = useReportedState(
    ({ pairing, devices }): PairingProgress | undefined => {
      if (!attempt || !pairing) return undefined;
      const { commandId = attempt.commandId, deviceId } = pairing;
      if (commandId !== attempt.commandId) return undefined;
      const device = devices.find(({ id }) => id === deviceId);
      if (device) return { state: 'found', device };
      const expiresAt =
        pairing.state === 'timed_out' ? 0 : Date.parse(pairing.expiresAt);
      return { state: 'listening', expiresAt };
    },
  );
  if (!attempt) return { state: 'idle' };
  return progress ?? { state: 'listening', expiresAt: attempt.expiresAt };
}

/** Runs the hub's pairing mode, and stops it when the calling screen closes. */
export function usePairing() {
  const navigation = useNavigation();
  const { sendCommand, isPending: isStarting } = useCommand();
  const { sendCommand: sendStopCommand } = useCommand();
  const [attempt, setAttempt] = useState<Attempt>();
  const progress = usePairingProgress(attempt);
  const mayBeListening = isStarting || progress.state === 'listening';

  useEffect(() => {
    if (!mayBeListening) return;
    return navigation.addListener('beforeRemove', () => {
      void sendStopCommand(STOP_COMMAND);
    });
  }, [mayBeListening, navigation, sendStopCommand]);

  async function startPairing(deviceType: DeviceType) {
    const outcome = await sendCommand({
      kind: 'start_pairing',
      args: { deviceType },
    });
    if (!outcome.isAcked) return;
    setAttempt({
      commandId: outcome.command.id,
      expiresAt: getNow() + PAIRING_DURATION_MS,
    });
  }

  function stopPairing() {
    setAttempt(undefined);
    void sendStopCommand(STOP_COMMAND);
  }

  return { progress, isStarting, startPairing, stopPairing };
}
