import { advanceTime, installEnvironment } from '../../test/environment';
import { createErrorReply, Reply } from '../../test/fakeHttp';
import { buildUser, HUB_ID } from '../../test/fixtures';
import { endSession, startSession, useSessionStore } from '../stores/session';
import { listEvents } from './events';
import { listHubs } from './hubs';

async function installSession() {
  const { backend } = await installEnvironment();
  startSession({ token: 'first-token', user: buildUser() });
  return backend;
}

function getToken() {
  return useSessionStore.getState().session?.token;
}

it('sends the bearer token', async () => {
  const backend = await installSession();

  await listHubs();

  expect(backend.requests[0]?.headers.get('Authorization')).toBe(
    'Bearer first-token',
  );
});

it('repeats the type parameter', async () => {
  const backend = await installSession();

  await listEvents(HUB_ID, { types: ['high_flow', 'long_flow'] });

  expect(backend.requests[0]?.query.getAll('type')).toEqual([
    'high_flow',
    'long_flow',
  ]);
});

it('throws the code and details of an error response', async () => {
  const backend = await installSession();
  backend.on('GET /hubs', () =>
    createErrorReply(429, 'rate_limited', { retryAfterSeconds: 90 }),
  );

  await expect(listHubs()).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    details: { retryAfterSeconds: 90 },
  });
});

it("treats a proxy's error page as an unavailable server", async () => {
  const backend = await installSession();
  backend.on('GET /hubs', () => new Reply(404, '<html>Not Found</html>'));

  await expect(listHubs()).rejects.toMatchObject({ code: 'unavailable' });
});

it('times out after 10 seconds', async () => {
  const backend = await installSession();
  backend.server = 'hanging';
  const onError = jest.fn();

  listHubs().catch(onError);
  await advanceTime(9_900);
  expect(onError).not.toHaveBeenCalled();
  await advanceTime(100);

  expect(onError.mock.calls[0][0].code).toBe('timeout');
});

it('tells a network failure from a timeout', async () => {
  const backend = await installSession();
  backend.server = 'down';

  await expect(listHubs()).rejects.toMatchObject({ code: 'network' });
});

it('ends the session on a 401', async () => {
  const backend = await installSession();
  backend.on('GET /hubs', () => createErrorReply(401, 'unauthenticated'));

  await expect(listHubs()).rejects.toThrow();

  expect(getToken()).toBeUndefined();
});

it.each([
  [403, 'permission_denied'],
  [429, 'rate_limited'],
  [500, 'internal'],
  [503, 'unavailable'],
] as const)('keeps the session on a %i', async (status, code) => {
  const backend = await installSession();
  backend.on('GET /hubs', () => createErrorReply(status, code));

  await expect(listHubs()).rejects.toThrow();

  expect(getToken()).toBe('first-token');
});

it('keeps a new session when a 401 for the previous one arrives late', async () => {
  const backend = await installSession();
  backend.on('GET /hubs', () => {
    endSession();
    startSession({ token: 'second-token', user: buildUser() });
    return createErrorReply(401, 'unauthenticated');
  });

  await expect(listHubs()).rejects.toThrow();

  expect(getToken()).toBe('second-token');
});

it('discards a response that arrives after sign-out', async () => {
  const backend = await installSession();
  backend.on('GET /hubs', () => {
    endSession();
    return { hubs: backend.hubs };
  });

  await expect(listHubs()).rejects.toMatchObject({ code: 'unauthenticated' });
});
