import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCommand } from '../../../hooks/useCommand';
import { useIsHubReachable } from '../../../hooks/useConnection';
import { useHomeTime } from '../../../hooks/useHomeTime';
import { useNow } from '../../../hooks/useNow';
import { useProtectionStatus } from '../../../hooks/useProtectionStatus';
import { useReportedState } from '../../../hooks/useReportedState';
import { useLayout } from '../../../theme';
import { formatCountdown } from '../../../utils/time';
import { Button, Card, RowContent, Text } from '../../common';

type Props = { fallback?: ReactNode };

/** The countdown of a pause of the flow limits, or `fallback` without one or without Protect Mode. */
export function PausedLimitsCard({ fallback }: Props) {
  const pausedUntil = useReportedState(({ settings, flowLimits }) =>
    settings?.protectMode ? flowLimits?.pausedUntil : undefined,
  );
  if (!pausedUntil) return fallback;
  return <CountdownCard pausedUntil={pausedUntil} fallback={fallback} />;
}

function CountdownCard({
  pausedUntil,
  fallback,
}: Props & { pausedUntil: string }) {
  const remainingMs = Date.parse(pausedUntil) - useNow();
  const { formatTime } = useHomeTime();
  const { sendCommand, isPending } = useCommand();
  const isHubReachable = useIsHubReachable();
  const canShutOff = useProtectionStatus()?.label === 'Paused';
  const { isLargeText } = useLayout();
  if (remainingMs <= 0) return fallback;

  const countdown = (
    <Text role="timer" variant="title" style={styles.countdown}>
      {formatCountdown(remainingMs)}
    </Text>
  );
  return (
    <Card>
      <RowContent
        icon="pause"
        tone="warning"
        title="Flow limits paused"
        subtitle={`Until ${formatTime(pausedUntil)}`}
        trailing={!isLargeText && countdown}
      />
      {isLargeText && countdown}
      {canShutOff && (
        <Text variant="caption" color="muted">
          Leak detectors still shut off the water.
        </Text>
      )}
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
