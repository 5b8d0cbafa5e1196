import { client, requestServer } from './client';

export async function listAlerts(hubId: string) {
  const body = await requestServer((defaults) =>
    client.GET('/hubs/{hubId}/alerts', {
      ...defaults,
      params: { path: { hubId } },
    }),
  );
  return body.alerts;
}

export function acknowledgeAlert(alertId: string) {
  return requestServer((defaults) =>
    client.POST('/alerts/{alertId}/ack', {
      ...defaults,
      params: { path: { alertId } },
    }),
  );
}
