import { useSnapshot } from '../../hooks/useSnapshots';
import { SnapshotChart } from './SnapshotChart';

/** The flow curve of one shutoff, or nothing until it has been loaded. */
export function ShutoffSnapshot({ snapshotId }: { snapshotId: string }) {
  const { data: snapshot } = useSnapshot(snapshotId);
  return snapshot ? <SnapshotChart snapshot={snapshot} /> : null;
}
