import type { UseQueryResult } from '@tanstack/react-query';

import { isUnreachableError } from '../../api/errors';
import { useIsServerReachable } from '../../hooks/useConnection';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useClockStore } from '../../stores/clock';
import { Banner } from '../common';

type Props = { query: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> };

/** Gives the age of a query's data while it cannot be refreshed. */
export function StaleDataBanner({ query }: Props) {
  const isServerReachable = useIsServerReachable();
  const clockOffsetMs = useClockStore((state) => state.offsetMs);
  const { formatInlineDayAndTime } = useHomeTime();
  if ((isServerReachable && !query.error) || !query.dataUpdatedAt) return null;

  const isOffline = !isServerReachable || isUnreachableError(query.error);
  const savedAt = formatInlineDayAndTime(query.dataUpdatedAt + clockOffsetMs);
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={isOffline ? "You're offline" : "Couldn't refresh"}
      message={`Last updated ${savedAt}`}
    />
  );
}
