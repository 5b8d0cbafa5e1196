import { client, requestServer } from './client';
import type { HubClaim, HubUpdate } from './types';

export async function listHubs() {
  const body = await requestServer((defaults) => client.GET('/hubs', defaults));
  return body.hubs;
}

export function claimHub(claim: HubClaim) {
  return requestServer((defaults) =>
    client.POST('/hubs/claim', { ...defaults, body: claim }),
  );
}

export function updateHub(hubId: string, update: HubUpdate) {
  return requestServer((defaults) =>
    client.PATCH('/hubs/{hubId}', {
      ...defaults,
      params: { path: { hubId } },
      body: update,
    }),
  );
}

export function deleteHub(hubId: string) {
  return requestServer((defaults) =>
    client.DELETE('/hubs/{hubId}', {
      ...defaults,
      params: { path: { hubId } },
    }),
  );
}

export function getHubState(hubId: string) {
  return requestServer((defaults) =>
    client.GET('/hubs/{hubId}/state', {
      ...defaults,
      params: { path: { hubId } },
    }),
  );
}

export function getLocalAccess(hubId: string) {
  return requestServer((defaults) =>
    client.GET('/hubs/{hubId}/local-access', {
      ...defaults,
      params: { path: { hubId } },
    }),
  );
}
