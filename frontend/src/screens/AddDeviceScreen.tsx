import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { DeviceTypeStep } from '../components/pairing/DeviceTypeStep';
import { HubFullNotice } from '../components/pairing/HubFullNotice';
import { ListeningStep } from '../components/pairing/ListeningStep';
import { NamingStep } from '../components/pairing/NamingStep';
import { useHubPolling } from '../hooks/useHubPolling';
import { usePairing } from '../hooks/usePairing';
import { useReportedState } from '../hooks/useReportedState';
import type { RouteOf } from '../navigation/types';
import { LIMITS } from '../utils/limits';

export function AddDeviceScreen() {
  useHubPolling();
  const { params } = useRoute<RouteOf<'AddDevice'>>();
  const [deviceType, setDeviceType] = useState(params?.deviceType);
  const { progress, isStarting, startPairing, stopPairing } = usePairing();
  const isHubFull = useReportedState(
    ({ devices }) => devices.length >= LIMITS.maxDeviceCount,
  );
  const startSelectedPairing = () => deviceType && startPairing(deviceType);

  if (progress.state === 'found')
    return <NamingStep device={progress.device} />;
  if (progress.state === 'listening' && deviceType) {
    return (
      <ListeningStep
        deviceType={deviceType}
        expiresAt={progress.expiresAt}
        isRestarting={isStarting}
        onRetry={startSelectedPairing}
        onCancel={stopPairing}
      />
    );
  }
  if (isHubFull) return <HubFullNotice />;
  return (
    <DeviceTypeStep
      deviceType={deviceType}
      isStarting={isStarting}
      onChange={setDeviceType}
      onStart={startSelectedPairing}
    />
  );
}
