import type { FakeBackend, RouteHandler } from './fakeBackend';
import { createErrorReply } from './fakeHttp';
import { SIGNING_KEY } from './fakeLocalHub';

const NOT_FOUND = createErrorReply(404, 'not_found');

/** The routes that the app calls on its own, and those whose effect is a field of `backend`. */
export function createServerRoutes(
  backend: FakeBackend,
): Record<string, RouteHandler> {
  const createSession = () => ({ token: 'session-token', user: backend.user });
  const getTime = () => new Date(backend.getNow()).toISOString();
  const findHub = (hubId?: string) =>
    backend.hubs.find(({ id }) => id === hubId);
  const getSnapshot = () => backend.snapshot ?? NOT_FOUND;

  return {
    'POST /auth/register': createSession,
    'POST /auth/login': createSession,
    'POST /auth/refresh': createSession,
    'POST /auth/logout': () => undefined,
    'GET /me': () => backend.user,
    'PATCH /me': ({ body }) => (backend.user = { ...backend.user, ...body }),
    'POST /me/push-tokens': () => undefined,
    'GET /hubs': () => ({ hubs: backend.hubs }),
    'PATCH /hubs/:hubId': ({ params, body }) => {
      backend.hubs = backend.hubs.map((hub) =>
        hub.id === params.hubId ? { ...hub, ...body } : hub,
      );
      return findHub(params.hubId) ?? NOT_FOUND;
    },
    'DELETE /hubs/:hubId': ({ params }) => {
      backend.hubs = backend.hubs.filter(({ id }) => id !== params.hubId);
    },
    'GET /hubs/:hubId/state': ({ params }) => {
      const hub = findHub(params.hubId);
      if (!hub) return NOT_FOUND;
      return {
        hub: hub.online ? { ...hub, lastSeenAt: getTime() } : hub,
        serverTime: getTime(),
        reportedState: backend.state,
        todayGallons: 86,
        usualGallonsByNow: 94,
        ...backend.serverStateOverrides,
      };
    },
    'GET /hubs/:hubId/local-access': ({ params }) => {
      const hub = findHub(params.hubId);
      if (!hub) return NOT_FOUND;
      return {
        memberId: hub.memberId,
        signingKey: SIGNING_KEY,
        localAddress: backend.hubAddress,
      };
    },
    'GET /hubs/:hubId/usage': () => ({
      timezone: 'America/Chicago',
      buckets: [],
      totals: { day: 0, week: 0, month: 0 },
    }),
    'GET /hubs/:hubId/events': ({ query }) => ({
      events: backend.events.filter(
        ({ type }) => !query.has('type') || query.getAll('type').includes(type),
      ),
      nextCursor: null,
    }),
    'GET /hubs/:hubId/alerts': ({ params }) => ({
      alerts: backend.alerts.filter(({ hubId }) => hubId === params.hubId),
    }),
    'POST /alerts/:alertId/ack': ({ params }) => {
      const alert = backend.alerts.find(({ id }) => id === params.alertId);
      if (!alert) return NOT_FOUND;
      return Object.assign(alert, {
        state: 'acknowledged',
        ackBy: backend.user.id,
        ackAt: getTime(),
      });
    },
    'GET /hubs/:hubId/snapshots/:snapshotId': getSnapshot,
    'GET /hubs/:hubId/members': () => ({ members: backend.members }),
    'GET /hubs/:hubId/notification-preferences': () => ({ preferences: [] }),
    'POST /hubs/:hubId/commands': ({ params, body }) => {
      const hub = findHub(params.hubId);
      if (!hub?.remoteEnabled) return createErrorReply(409, 'remote_disabled');
      return hub.online
        ? backend.runCommand(body)
        : createErrorReply(409, 'hub_offline');
    },
    'GET /commands/:commandId': ({ params }) =>
      backend.commands.find(({ id }) => id === params.commandId) ?? NOT_FOUND,
  };
}
