import { Screen } from '../components/common';
import { HubStateView } from '../components/connection/HubStateView';
import {
  AddDeviceButton,
  useAddDevicePlacement,
} from '../components/dashboard/AddDeviceButton';
import { AlertBanner } from '../components/dashboard/AlertBanner';
import { DashboardCards } from '../components/dashboard/DashboardCards';
import { DashboardSkeleton } from '../components/dashboard/DashboardSkeleton';
import { useHubPolling } from '../hooks/useHubPolling';

export function DashboardScreen() {
  const refreshHub = useHubPolling();
  const placement = useAddDevicePlacement();
  return (
    <Screen
      width="wide"
      onRefresh={refreshHub}
      floatingButton={
        placement === 'floating' && <AddDeviceButton placement={placement} />
      }
    >
      <AlertBanner />
      <HubStateView skeleton={<DashboardSkeleton />}>
        <DashboardCards />
      </HubStateView>
    </Screen>
  );
}
