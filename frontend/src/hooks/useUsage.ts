import { getHubQueryKey } from '../api/queryClient';
import { getUsage } from '../api/usage';
import { useCurrentHub } from './useHubs';
import { useScreenQuery } from './useScreenQuery';

/** The hub reports usage once a minute. */
const POLL_INTERVAL_MS = 60_000;

export function useDailyUsage() {
  const hub = useCurrentHub();
  return useScreenQuery({
    queryKey: getHubQueryKey(hub.id, 'usage', hub.timezone, 'day'),
    queryFn: () => getUsage(hub.id, { granularity: 'day' }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** `date` is `yyyy-MM-dd` in the hub's zone. */
export function useHourlyUsage(date: string) {
  const hub = useCurrentHub();
  return useScreenQuery({
    queryKey: getHubQueryKey(hub.id, 'usage', hub.timezone, 'hour', date),
    queryFn: () =>
      getUsage(hub.id, { from: date, to: date, granularity: 'hour' }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}
