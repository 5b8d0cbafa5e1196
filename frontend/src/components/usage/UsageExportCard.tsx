import { useIsServerReachable } from '../../hooks/useConnection';
import { useUsageExport } from '../../hooks/useUsageExport';
import { useUnits } from '../../hooks/useUser';
import { ListRow, RowGroup, Spinner } from '../common';

const UNIT_NAMES = { gal: 'gallons', L: 'liters' };

export function UsageExportCard() {
  const units = useUnits();
  const isServerReachable = useIsServerReachable();
  const { mutate: exportUsage, isPending } = useUsageExport();
  return (
    <RowGroup>
      <ListRow
        icon="export-variant"
        title="Export hourly usage"
        subtitle={`Last 90 days as CSV, in ${UNIT_NAMES[units]}`}
        trailing={isPending && <Spinner />}
        aria-busy={isPending}
        disabled={!isServerReachable || isPending}
        onPress={() => exportUsage()}
      />
    </RowGroup>
  );
}
