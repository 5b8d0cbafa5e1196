import { useState } from 'react';

import { useReportedState } from '../../hooks/useReportedState';
import { useValveCommand } from '../../hooks/useValveCommand';
import { isWetDetector } from '../../utils/deviceProblems';

type Step = 'idle' | 'confirm' | 'confirmIgnoringLeak';

/** The confirmations before the valve opens: one, and a second past a wet detector. */
export function useOpenValve() {
  const { sendValveCommand, isPending } = useValveCommand();
  const closeCount = useReportedState(({ valve }) => valve?.closeCount) ?? 0;
  const wetDetectorNames =
    useReportedState(({ devices }) =>
      devices
        .filter((device) => isWetDetector(device) && !device.alarmIgnoredUntil)
        .map(({ name }) => name),
    ) ?? [];
  const [step, setStep] = useState<Step>('idle');
  // The count that the user saw on starting, so that the hub refuses to undo a later shutoff.
  const [seenCloseCount, setSeenCloseCount] = useState(0);

  function startOpening() {
    setSeenCloseCount(closeCount);
    setStep('confirm');
  }

  async function confirmStep() {
    if (step === 'confirm' && wetDetectorNames.length > 0) {
      return setStep('confirmIgnoringLeak');
    }
    setStep('idle');
    const outcome = await sendValveCommand({
      kind: 'open_valve',
      args: {
        closeCount: seenCloseCount,
        ...(step === 'confirmIgnoringLeak' && { ignoreLeakAlarm: true }),
      },
      progressMessage: 'Turning the water back on',
      handledErrorCodes: ['detector_wet'],
    });
    if (!outcome.isAcked && outcome.errorCode === 'detector_wet') {
      setStep('confirmIgnoringLeak');
    }
  }

  return {
    step,
    wetDetectorNames,
    isPending,
    startOpening,
    confirmStep,
    cancelOpening: () => setStep('idle'),
  };
}
