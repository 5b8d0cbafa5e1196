import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { discoverHubs, type DiscoveredHub } from '../connection/discovery';
import { useForegroundEffect } from './useForegroundEffect';

export type ScanOutcome = Awaited<ReturnType<typeof discoverHubs>>['outcome'];

/** `outcome` is undefined while the scan runs. */
type Scan = { hubs: DiscoveredHub[]; outcome?: ScanOutcome };

/**
 * Scans the local network whenever the screen is shown or returns to the foreground, as after
 * the iOS permission prompt or a visit to the system settings.
 */
export function useHubScan() {
  const [scan, setScan] = useState<Scan>({ hubs: [] });
  const isFocused = useIsFocused();
  const controllerRef = useRef<AbortController>(null);

  const startScan = useCallback(async () => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setScan({ hubs: [] });
    const result = await discoverHubs({
      signal,
      onFound: (hub) => {
        if (!signal.aborted) setScan(({ hubs }) => ({ hubs: [...hubs, hub] }));
      },
    }).catch((): Scan => ({ hubs: [], outcome: 'completed' }));
    if (!signal.aborted) setScan(result);
  }, []);

  useForegroundEffect(isFocused ? startScan : undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return { ...scan, startScan };
}
