import { useQuery } from '@tanstack/react-query';

import { hubsQuery } from '../connection/homes';
import { getServerStateQuery } from '../connection/hubQueries';
import { useCurrentHub } from './useHubs';

/** When the server last sent the current hub, in milliseconds on the phone's clock. */
export function useServerUpdatedAt() {
  const hubId = useCurrentHub().id;
  const hubs = useQuery({ ...hubsQuery, enabled: false });
  const state = useQuery({ ...getServerStateQuery(hubId), enabled: false });
  return Math.max(hubs.dataUpdatedAt, state.dataUpdatedAt);
}
