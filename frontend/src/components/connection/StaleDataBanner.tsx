import type { UseQueryResult } from '@tanstack/react-query';

import { useIsServerReachable } from '../../hooks/useConnection';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useClockStore } from '../../stores/clock';
import { useConnectionStore } from '../../stores/connection';
import { Banner } from '../common';

type Props = { query: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> };

/** Gives the age of a query's data while it cannot be refreshed. */
export function StaleDataBanner({ query }: Props) {
  const isServerReachable = useIsServerReachable();
  const isPhoneOffline = useConnectionStore(
    (state) => state.networkKind === 'none',
  );
  const clockOffsetMs = useClockStore((state) => state.offsetMs);
  const { formatInlineDayAndTime } = useHomeTime();
  if ((isServerReachable && !query.error) || !query.dataUpdatedAt) return null;

  const savedAt = formatInlineDayAndTime(query.dataUpdatedAt + clockOffsetMs);
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={isPhoneOffline ? "You're offline" : "Couldn't refresh"}
      message={`Last updated ${savedAt}`}
    />
  );
}
