import { useIsHubReachable } from '../../hooks/useConnection';
import { useCurrentHub } from '../../hooks/useHubs';
import { useReportedState } from '../../hooks/useReportedState';
import { REOPEN_ADVICE } from '../../utils/valveText';
import {
  Button,
  ConfirmSheet,
  Sheet,
  type ButtonVariant,
  type IconName,
} from '../common';
import { useOpenValve } from './useOpenValve';

type Props = { label: string; variant?: ButtonVariant; icon?: IconName };

function getWetTitle(detectorNames: string[]): string {
  return detectorNames.length > 1
    ? `${detectorNames.length} detectors are still wet`
    : `${detectorNames[0] ?? 'A detector'} is still wet`;
}

export function OpenValveButton({ label, variant, icon }: Props) {
  const hub = useCurrentHub();
  const isHubReachable = useIsHubReachable();
  const closeReason =
    useReportedState(({ valve }) => valve?.closeReason) ?? 'manual';
  const opening = useOpenValve();
  const detectorPronoun =
    opening.wetDetectorNames.length > 1 ? 'these detectors' : 'this detector';

  return (
    <>
      <Button
        label={opening.isPending ? 'Waiting for hub…' : label}
        variant={variant}
        icon={icon}
        loading={opening.isPending}
        disabled={!isHubReachable}
        onPress={opening.startOpening}
      />
      <ConfirmSheet
        visible={opening.step === 'confirm'}
        icon="water"
        title="Turn the water back on?"
        message={`Water will reach ${hub.name} again. ${REOPEN_ADVICE[closeReason]}`.trim()}
        confirmLabel="Open valve"
        disabled={!isHubReachable}
        onConfirm={opening.confirmStep}
        onDismiss={opening.cancelOpening}
      />
      <Sheet
        tone="error"
        visible={opening.step === 'confirmIgnoringLeak'}
        icon="water-alert"
        title={getWetTitle(opening.wetDetectorNames)}
        message={`If you open the valve now, ${detectorPronoun} won't shut off the water for the next 24 hours.`}
        onDismiss={opening.cancelOpening}
      >
        {/* This order keeps a double tap on the first sheet's button from confirming both. */}
        <Button label="Keep it closed" onPress={opening.cancelOpening} />
        <Button
          label="Open anyway"
          variant="dangerOutlined"
          disabled={!isHubReachable}
          onPress={opening.confirmStep}
        />
      </Sheet>
    </>
  );
}
