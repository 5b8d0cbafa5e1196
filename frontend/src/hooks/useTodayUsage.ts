import { useQuery } from '@tanstack/react-query';

import { getServerStateQuery } from '../connection/hubQueries';
import { useConnectionStore } from '../stores/connection';
import { useCurrentHub } from './useHubs';

/** Today's gallons from the last poll of the server. `staleSince` is set while they are not current. */
export function useTodayUsage() {
  const hub = useCurrentHub();
  const isCurrent = useConnectionStore(
    ({ checks }) => hub.online && checks[hub.id]?.relay?.isSuccessful,
  );
  return useQuery({
    ...getServerStateQuery(hub.id),
    enabled: false,
    select: ({ todayGallons, usualGallonsByNow, lastSeenAt, serverTime }) => ({
      todayGallons,
      usualGallonsByNow,
      staleSince: isCurrent ? undefined : (lastSeenAt ?? serverTime),
    }),
  }).data;
}
