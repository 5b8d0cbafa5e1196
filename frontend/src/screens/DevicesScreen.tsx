import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListDetail, Screen, Skeleton } from '../components/common';
import { HubStateView } from '../components/connection/HubStateView';
import { AddDeviceButton } from '../components/dashboard/AddDeviceButton';
import { DeviceDetail } from '../components/devices/DeviceDetail';
import { DeviceList } from '../components/devices/DeviceList';
import { useHubPolling } from '../hooks/useHubPolling';
import { useIsOwner } from '../hooks/useHubs';
import { useReportedState } from '../hooks/useReportedState';
import { useLayout } from '../theme';
import { sortByUrgency } from '../utils/deviceProblems';

export function DevicesScreen() {
  const navigation = useNavigation();
  const refreshHub = useHubPolling();
  const isOwner = useIsOwner();
  const { isTablet } = useLayout();
  const devices =
    useReportedState((state) => sortByUrgency(state.devices)) ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const shownDevice = devices.find(({ id }) => id === selectedId) ?? devices[0];
  // A change of order must not replace the device that is being edited.
  if (shownDevice && shownDevice.id !== selectedId)
    setSelectedId(shownDevice.id);

  function selectDevice(deviceId: string) {
    if (isTablet) setSelectedId(deviceId);
    else navigation.navigate('DeviceDetail', { deviceId });
  }

  const list = (
    <Screen
      onRefresh={refreshHub}
      floatingButton={isOwner && <AddDeviceButton placement="floating" />}
    >
      <HubStateView skeleton={<Skeleton heights={[64, 64, 64, 64]} />}>
        <DeviceList
          devices={devices}
          selectedId={isTablet ? selectedId : undefined}
          onSelect={selectDevice}
        />
      </HubStateView>
    </Screen>
  );
  if (!shownDevice) return list;
  return (
    <ListDetail
      list={list}
      detail={
        <Screen key={shownDevice.id}>
          <DeviceDetail device={shownDevice} />
        </Screen>
      }
    />
  );
}
