import { format } from 'date-fns/format';

import type { CloseReason, Snapshot, Units } from '../../api/types';
import { useLatestSnapshot } from '../../hooks/useSnapshots';
import { useUnits } from '../../hooks/useUser';
import { joinParts } from '../../utils/text';
import { toHomeDate } from '../../utils/time';
import { getFlowUnit } from '../../utils/units';
import { DAY_PATTERN } from '../../utils/usageText';
import { ChartFallback } from '../charts/ChartFallback';
import { SnapshotChart } from '../charts/SnapshotChart';
import { Card, RowContent } from '../common';

const CHART_HEIGHT = 96;

const REASON_TEXT: Record<CloseReason, string> = {
  manual: 'closed by hand',
  leak_detected: 'leak detected',
  high_flow: 'high flow',
  long_flow: 'water ran too long',
};

function describeSnapshot(
  { triggeredAt, reason }: Snapshot,
  units: Units,
): string {
  return joinParts(
    format(toHomeDate(triggeredAt), DAY_PATTERN),
    reason && REASON_TEXT[reason],
    `in ${getFlowUnit(units)}`,
  );
}

export function LastShutoffCard() {
  const query = useLatestSnapshot();
  const units = useUnits();
  const snapshot = query.data;
  if (snapshot === null) {
    return (
      <Card>
        <RowContent
          icon="shield-check-outline"
          tone="neutral"
          title="No shutoff recorded"
          subtitle="If Protect Mode shuts off the water, the 30 minutes before it show here."
        />
      </Card>
    );
  }
  return (
    <Card>
      <RowContent
        title="Before the last shutoff"
        subtitle={snapshot && describeSnapshot(snapshot, units)}
      />
      {snapshot ? (
        <SnapshotChart snapshot={snapshot} height={CHART_HEIGHT} />
      ) : (
        <ChartFallback query={query} height={CHART_HEIGHT} />
      )}
    </Card>
  );
}
