import { Screen, Skeleton } from '../components/common';
import { HubStateView } from '../components/connection/HubStateView';
import { AddDeviceButton } from '../components/dashboard/AddDeviceButton';
import { AlertBanner } from '../components/dashboard/AlertBanner';
import { DashboardCards } from '../components/dashboard/DashboardCards';
import { useHubPolling } from '../hooks/useHubPolling';
import { useIsOwner } from '../hooks/useHubs';

export function DashboardScreen() {
  const refreshHub = useHubPolling();
  const isOwner = useIsOwner();
  return (
    <Screen
      width="wide"
      onRefresh={refreshHub}
      floatingButton={isOwner && <AddDeviceButton />}
    >
      <AlertBanner />
      <HubStateView skeleton={<Skeleton heights={[284, 100, 64, 112]} />}>
        <DashboardCards />
      </HubStateView>
    </Screen>
  );
}
