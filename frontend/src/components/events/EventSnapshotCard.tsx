import { useSnapshot } from '../../hooks/useSnapshots';
import { useUnits } from '../../hooks/useUser';
import { getFlowUnit } from '../../utils/units';
import { ChartFallback } from '../charts/ChartFallback';
import { SnapshotChart } from '../charts/SnapshotChart';
import { Card, RowContent } from '../common';

const CHART_HEIGHT = 112;

export function EventSnapshotCard({ snapshotId }: { snapshotId: string }) {
  const query = useSnapshot(snapshotId);
  const units = useUnits();
  const snapshot = query.data;
  return (
    <Card>
      <RowContent
        title="Flow before the shutoff"
        subtitle={
          snapshot === null
            ? "This recording hasn't arrived, or is no longer kept."
            : `Over 30 minutes, in ${getFlowUnit(units)}`
        }
      />
      {snapshot && <SnapshotChart snapshot={snapshot} height={CHART_HEIGHT} />}
      {snapshot === undefined && (
        <ChartFallback query={query} height={CHART_HEIGHT} />
      )}
    </Card>
  );
}
