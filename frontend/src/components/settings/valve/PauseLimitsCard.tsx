import { useCommand } from '../../../hooks/useCommand';
import { useIsHubReachable } from '../../../hooks/useConnection';
import { Card, RowContent, SegmentedSwitch, Spinner } from '../../common';

const DURATION_OPTIONS = [
  { value: 60, label: '1 hour' },
  { value: 120, label: '2 hours' },
  { value: 480, label: '8 hours' },
];

export function PauseLimitsCard({ protectMode }: { protectMode: boolean }) {
  const { sendCommand, isPending } = useCommand();
  const isHubReachable = useIsHubReachable();
  return (
    <Card>
      <RowContent
        title="Pause the flow limits"
        subtitle={
          protectMode
            ? 'They resume on their own. Detectors stay on.'
            : 'They are already off, along with Protect Mode.'
        }
        trailing={isPending && <Spinner />}
      />
      <SegmentedSwitch
        label="Pause the flow limits for"
        options={DURATION_OPTIONS}
        value={undefined}
        disabled={!isHubReachable || !protectMode || isPending}
        onChange={(durationMinutes) =>
          sendCommand({
            kind: 'pause_flow_limits',
            args: { durationMinutes },
            successMessage: 'Flow limits paused',
          })
        }
      />
    </Card>
  );
}
