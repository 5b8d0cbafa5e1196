import { client, requestServer } from './client';
import type { EventType } from './types';

type EventQuery = { cursor?: string; types?: EventType[] };

export function listEvents(hubId: string, { cursor, types }: EventQuery = {}) {
  return requestServer((defaults) =>
    client.GET('/hubs/{hubId}/events', {
      ...defaults,
      params: { path: { hubId }, query: { cursor, type: types } },
    }),
  );
}
