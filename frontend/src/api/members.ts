import { client, requestServer } from './client';

export async function listMembers(hubId: string) {
  const body = await requestServer((defaults) =>
    client.GET('/hubs/{hubId}/members', {
      ...defaults,
      params: { path: { hubId } },
    }),
  );
  return body.members;
}

export function inviteMember(hubId: string, email: string) {
  return requestServer((defaults) =>
    client.POST('/hubs/{hubId}/members', {
      ...defaults,
      params: { path: { hubId } },
      body: { email },
    }),
  );
}

export function removeMember(hubId: string, memberId: string) {
  return requestServer((defaults) =>
    client.DELETE('/hubs/{hubId}/members/{memberId}', {
      ...defaults,
      params: { path: { hubId, memberId } },
    }),
  );
}

export function acceptInvitation(code: string) {
  return requestServer((defaults) =>
    client.POST('/invitations/accept', { ...defaults, body: { code } }),
  );
}
