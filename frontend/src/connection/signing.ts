import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

type SignedRequest = {
  method: string;
  path: string;
  timestamp: number;
  body?: string;
};

type SignedResponse = {
  status: number;
  body: string;
  signature: string | null;
};

/** Returns the hexadecimal HMAC-SHA256 of `fields` joined by line feeds. */
export function signFields(
  signingKey: string,
  fields: (string | number)[],
): string {
  const message = utf8ToBytes(fields.join('\n'));
  return bytesToHex(hmac(sha256, hexToBytes(signingKey), message));
}

export function signRequest(
  signingKey: string,
  { method, path, timestamp, body = '' }: SignedRequest,
): string {
  return signFields(signingKey, [method, path, timestamp, body]);
}

export function verifyResponse(
  signingKey: string,
  requestSignature: string,
  { status, body, signature }: SignedResponse,
): boolean {
  return signature === signFields(signingKey, [requestSignature, status, body]);
}
