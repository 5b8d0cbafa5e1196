import { client, requestServer } from './client';
import { hasErrorCode } from './errors';

function convertNotFoundToNull(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}

/** Returns null when there has been no shutoff. */
export function getLatestSnapshot(hubId: string) {
  return requestServer((defaults) =>
    client.GET('/hubs/{hubId}/snapshots/latest', {
      ...defaults,
      params: { path: { hubId } },
    }),
  ).catch(convertNotFoundToNull);
}

/** Returns null until the hub has uploaded the snapshot. */
export function getSnapshot(hubId: string, snapshotId: string) {
  return requestServer((defaults) =>
    client.GET('/hubs/{hubId}/snapshots/{snapshotId}', {
      ...defaults,
      params: { path: { hubId, snapshotId } },
    }),
  ).catch(convertNotFoundToNull);
}
