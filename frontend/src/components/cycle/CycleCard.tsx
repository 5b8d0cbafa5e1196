import type { Cycle, CycleKind, Device } from '../../api/types';
import { useIsHubReachable } from '../../hooks/useConnection';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useNow } from '../../hooks/useNow';
import { useReportedState } from '../../hooks/useReportedState';
import { useLayout } from '../../theme';
import { describeLastCycle, getCycleStatus } from '../../utils/cycleStatus';
import { CYCLE_FAILURE_TEXT, CYCLE_KIND_LABELS } from '../../utils/cycleText';
import { describeDeviceStatus, DEVICE_TYPES } from '../../utils/deviceText';
import { joinParts } from '../../utils/text';
import { Banner, Card, RowContent, StatusPill, Text } from '../common';
import { CancelCycleButton } from './CancelCycleButton';
import { CycleProgress } from './CycleProgress';
import { StartCycleButton } from './StartCycleButton';
import { TreatmentLevels } from './TreatmentLevels';

type Props = { device: Device; kind: CycleKind };

export function CycleCard({ device, kind }: Props) {
  const isLive = useIsHubReachable();
  const now = useNow(60_000);
  const cycle = useReportedState(({ cycles }) =>
    cycles.find(({ deviceId }) => deviceId === device.id),
  );
  const status = getCycleStatus(device, cycle, isLive);
  const subtitle =
    cycle?.state === 'running'
      ? describeDeviceStatus(device, { cycle }).text
      : describeLastCycle(device, kind, cycle, now);
  const { isLargeText } = useLayout();
  return (
    <Card role="region" aria-label={device.name}>
      <RowContent
        icon={DEVICE_TYPES[device.type].icon}
        title={device.name}
        subtitle={subtitle}
        value={isLargeText ? status.label : undefined}
        trailing={!isLargeText && <StatusPill {...status} />}
      />
      {cycle?.state !== 'running' && <TreatmentLevels device={device} />}
      <CycleCardBody device={device} kind={kind} cycle={cycle} />
    </Card>
  );
}

function CycleCardBody({ device, kind, cycle }: Props & { cycle?: Cycle }) {
  const { formatTime, formatInlineDayAndTime } = useHomeTime();
  const kindLabel = CYCLE_KIND_LABELS[kind];
  switch (cycle?.state) {
    case 'running':
      return (
        <>
          <CycleProgress cycle={cycle} />
          {device.canCancelCycle ? (
            <CancelCycleButton cycle={cycle} />
          ) : (
            <Text variant="caption" color="muted">
              This device can't stop a cycle once it has started.
            </Text>
          )}
        </>
      );
    case 'scheduled':
      return (
        <>
          <Banner
            tone="primary"
            icon="weather-night"
            title={`${kindLabel} tonight`}
            message={
              cycle.scheduledFor
                ? `Starts at ${formatTime(cycle.scheduledFor)}`
                : undefined
            }
          />
          <CancelCycleButton cycle={cycle} />
        </>
      );
    default:
      return (
        <>
          {cycle?.state === 'failed' && (
            <Banner
              tone="warning"
              icon="sync-alert"
              title={`${kindLabel} failed`}
              message={joinParts(
                cycle.failureReason && CYCLE_FAILURE_TEXT[cycle.failureReason],
                cycle.endedAt && formatInlineDayAndTime(cycle.endedAt),
              )}
            />
          )}
          <StartCycleButton device={device} kind={kind} />
        </>
      );
  }
}
