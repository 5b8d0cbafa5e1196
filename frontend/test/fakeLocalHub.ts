import { signFields, signRequest } from '../src/connection/signing';
import type { FakeBackend } from './fakeBackend';
import { createErrorReply, Reply, respondWhenAvailable } from './fakeHttp';
import { buildHub } from './fixtures';

export const SIGNING_KEY = 'a1'.repeat(32);

const SIGNATURE_HEADER = 'X-Mainstay-Signature';

type HubRequest = {
  method: string;
  path: string;
  timestamp: number;
  body?: string;
};

function getReply(backend: FakeBackend, request: HubRequest): Reply {
  const now = backend.getNow();
  const hubTime = new Date(now).toISOString();
  if (Math.abs(request.timestamp - now) > 30_000) {
    return createErrorReply(401, 'timestamp_out_of_range', { hubTime });
  }
  return request.body
    ? new Reply(202, backend.runCommand(JSON.parse(request.body)))
    : new Reply(200, { ...backend.state, ts: hubTime });
}

function respond(backend: FakeBackend, path: string, init: RequestInit) {
  if (path === '/info') {
    const { id: hubId, serial, firmware } = backend.hubs[0] ?? buildHub();
    const hubTime = new Date(backend.getNow()).toISOString();
    const claimed = backend.hubs.length > 0;
    return new Response(
      JSON.stringify({ hubId, serial, claimed, firmware, hubTime }),
    );
  }
  const headers = new Headers(init.headers);
  const request = {
    method: init.method!,
    path,
    body: init.body as string | undefined,
    timestamp: Number(headers.get('X-Mainstay-Timestamp')),
  };
  const signature = headers.get(SIGNATURE_HEADER)!;
  if (signature !== signRequest(SIGNING_KEY, request)) {
    return new Response('{"code":"signature_invalid"}', { status: 401 });
  }
  const { status, body } = getReply(backend, request);
  const text = JSON.stringify(body);
  return new Response(text, {
    status,
    headers: {
      [SIGNATURE_HEADER]: signFields(SIGNING_KEY, [signature, status, text]),
    },
  });
}

/** The home network: the hub at `hubAddress`, each of `otherHosts`, and silence elsewhere. */
export function fetchFromFakeNetwork(
  backend: FakeBackend,
  url: string,
  init: RequestInit = {},
): Promise<Response> {
  const { host, pathname: path, searchParams: query } = new URL(url);
  const body = init.body ? JSON.parse(init.body as string) : undefined;
  backend.requests.push({
    target: 'hub',
    method: init.method ?? 'GET',
    path,
    query,
    body,
    headers: new Headers(init.headers),
  });
  if (host in backend.otherHosts) {
    return Promise.resolve(
      new Response(JSON.stringify(backend.otherHosts[host])),
    );
  }
  return respondWhenAvailable(
    host === backend.hubAddress ? backend.hub : 'hanging',
    init.signal,
    async () => respond(backend, path, init),
  );
}
