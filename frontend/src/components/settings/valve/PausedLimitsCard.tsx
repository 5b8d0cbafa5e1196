import { StyleSheet } from 'react-native';

import { useCommand } from '../../../hooks/useCommand';
import { useIsHubReachable } from '../../../hooks/useConnection';
import { useHomeTime } from '../../../hooks/useHomeTime';
import { usePauseCountdown } from '../../../hooks/usePauseCountdown';
import { formatCountdown } from '../../../utils/time';
import { Button, Card, RowContent, Text } from '../../common';

/** The countdown of a pause of the flow limits. Renders nothing without one. */
export function PausedLimitsCard() {
  const countdown = usePauseCountdown();
  const { formatTime } = useHomeTime();
  const { sendCommand, isPending } = useCommand();
  const isHubReachable = useIsHubReachable();
  if (!countdown) return null;

  return (
    <Card>
      <RowContent
        icon="pause"
        tone="warning"
        title="Flow limits paused"
        subtitle={`Until ${formatTime(countdown.pausedUntil)}. Leak detectors stay on.`}
        trailing={
          <Text role="timer" variant="title" style={styles.countdown}>
            {formatCountdown(countdown.remainingMs)}
          </Text>
        }
      />
      <Button
        label="Resume now"
        variant="tonal"
        loading={isPending}
        disabled={!isHubReachable}
        onPress={() =>
          sendCommand({
            kind: 'pause_flow_limits',
            args: { durationMinutes: 0 },
            successMessage: 'Flow limits are back on',
          })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
