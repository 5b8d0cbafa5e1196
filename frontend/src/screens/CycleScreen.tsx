import { Screen, Skeleton } from '../components/common';
import { HubStateView } from '../components/connection/HubStateView';
import { CycleCardGrid } from '../components/cycle/CycleCardGrid';
import { useHubPolling } from '../hooks/useHubPolling';

export function CycleScreen() {
  const refreshHub = useHubPolling();
  return (
    <Screen width="wide" onRefresh={refreshHub}>
      <HubStateView skeleton={<Skeleton heights={[140, 140]} />}>
        <CycleCardGrid />
      </HubStateView>
    </Screen>
  );
}
