import { client, requestServer } from './client';
import type { Granularity } from './types';

/** `from` and `to` are inclusive `yyyy-MM-dd` dates in the hub's zone. */
type UsageQuery = { from?: string; to?: string; granularity?: Granularity };

export function getUsage(hubId: string, query: UsageQuery = {}) {
  return requestServer((defaults) =>
    client.GET('/hubs/{hubId}/usage', {
      ...defaults,
      params: { path: { hubId }, query },
    }),
  );
}
