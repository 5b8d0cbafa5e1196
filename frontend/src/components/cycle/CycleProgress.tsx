import { StyleSheet, View } from 'react-native';

import type { Cycle } from '../../api/types';
import { useIsHubReachable } from '../../hooks/useConnection';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useNow } from '../../hooks/useNow';
import { useReportedState } from '../../hooks/useReportedState';
import { spacing } from '../../theme';
import {
  formatStepName,
  getCycleProgress,
  getStepProgress,
} from '../../utils/cycleProgress';
import { CYCLE_KIND_LABELS } from '../../utils/cycleText';
import { formatDuration } from '../../utils/time';
import { ProgressBar, Text } from '../common';
import { CycleSteps } from './CycleSteps';

const TICK_INTERVAL_MS = 5_000;

/** Without a route to the hub, progress stops at the last report. */
export function CycleProgress({ cycle }: { cycle: Cycle }) {
  const { formatTime } = useHomeTime();
  const isLive = useIsHubReachable();
  const now = useNow(TICK_INTERVAL_MS);
  const frozenAt = useReportedState(({ ts }) => (isLive ? undefined : ts));
  const time = frozenAt ? Date.parse(frozenAt) : now;
  const progress = getCycleProgress(cycle, time);
  const steps = getStepProgress(cycle, time);

  function describeEnd(estEndAt: string, remainingMinutes: number) {
    if (remainingMinutes === 0) return `expected at ${formatTime(estEndAt)}`;
    if (frozenAt) return `left as of ${formatTime(frozenAt)}`;
    return `left · done at ${formatTime(estEndAt)}`;
  }

  return (
    <>
      {progress && (
        <View style={styles.summary}>
          <View style={styles.timeLeft}>
            <Text variant="value" color={isLive ? 'text' : 'muted'}>
              {progress.remainingMinutes > 0
                ? formatDuration(progress.remainingMinutes)
                : 'Finishing'}
            </Text>
            <Text color="muted" style={styles.caption}>
              {describeEnd(progress.estEndAt, progress.remainingMinutes)}
            </Text>
          </View>
          <ProgressBar
            fraction={progress.fraction}
            label={`${CYCLE_KIND_LABELS[cycle.kind]} progress`}
            color={isLive ? 'accent' : 'muted'}
          />
        </View>
      )}
      <CycleSteps steps={steps} />
      {steps.length === 0 && !!cycle.step && (
        <Text variant="label">{formatStepName(cycle.step)}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  timeLeft: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  caption: { flexShrink: 1 },
});
