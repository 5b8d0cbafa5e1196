import { signRequest, verifyResponse } from '../connection/signing';
import { getServices } from '../services';
import { getHubNow, recordHubTime } from '../stores/clock';
import { ApiError, createResponseError } from './errors';
import { runWithTimeout } from './timeout';
import type { Command, CommandRequest, HubInfo, ReportedState } from './types';

const LOCAL_TIMEOUT_MS = 3_000;

const SIGNATURE_HEADER = 'X-Mainstay-Signature';

export type LocalHub = {
  hubId: string;
  /** `host:port`. */
  address: string;
  memberId: string;
  signingKey: string;
};

type LocalRequest = { method: 'GET' | 'POST'; path: string; body?: string };

function fetchText(url: string, init: RequestInit, timeoutMs: number) {
  return runWithTimeout(timeoutMs, async (signal) => {
    const { network } = getServices();
    const response = await network.fetchLocal(url, { ...init, signal });
    return { response, text: await response.text() };
  });
}

async function sendSignedRequest(hub: LocalHub, request: LocalRequest) {
  const { method, path, body } = request;
  const timestamp = getHubNow(hub.hubId);
  const signature = signRequest(hub.signingKey, { ...request, timestamp });
  const headers = {
    'X-Mainstay-Member': hub.memberId,
    'X-Mainstay-Timestamp': String(timestamp),
    [SIGNATURE_HEADER]: signature,
    ...(body && { 'Content-Type': 'application/json' }),
  };
  const { response, text } = await fetchText(
    `http://${hub.address}${path}`,
    { method, headers, body },
    LOCAL_TIMEOUT_MS,
  );
  const isAuthentic = verifyResponse(hub.signingKey, signature, {
    status: response.status,
    body: text,
    signature: response.headers.get(SIGNATURE_HEADER),
  });
  if (!isAuthentic) {
    throw new ApiError(
      'signature_invalid',
      `response is not signed by the hub: address=${hub.address}`,
      response.status,
    );
  }
  const responseBody: unknown = JSON.parse(text);
  if (!response.ok) throw createResponseError(response, responseBody);
  return responseBody;
}

/** When the hub refuses the timestamp, adopts its clock and builds the request once more. */
async function requestHub(hub: LocalHub, buildRequest: () => LocalRequest) {
  try {
    return await sendSignedRequest(hub, buildRequest());
  } catch (error) {
    if (!(error instanceof ApiError) || !error.details.hubTime) throw error;
    recordHubTime(hub.hubId, error.details.hubTime);
    return sendSignedRequest(hub, buildRequest());
  }
}

export async function getLocalState(hub: LocalHub): Promise<ReportedState> {
  const state = (await requestHub(hub, () => ({
    method: 'GET',
    path: '/state',
  }))) as ReportedState;
  recordHubTime(hub.hubId, state.ts);
  return state;
}

/** `buildCommand` runs for each attempt, since `expiresAt` depends on the hub's clock. */
export function createLocalCommand(
  hub: LocalHub,
  buildCommand: () => CommandRequest,
): Promise<Command> {
  return requestHub(hub, () => ({
    method: 'POST',
    path: '/commands',
    body: JSON.stringify(buildCommand()),
  })) as Promise<Command>;
}

/** Returns null when the host responds but is not a hub. The response is not authenticated. */
export async function getHubInfo(
  address: string,
  timeoutMs: number,
): Promise<HubInfo | null> {
  const { text } = await fetchText(`http://${address}/info`, {}, timeoutMs);
  try {
    const info = JSON.parse(text) as HubInfo;
    const isHub =
      typeof info.hubId === 'string' && typeof info.serial === 'string';
    return isHub ? info : null;
  } catch {
    return null;
  }
}
