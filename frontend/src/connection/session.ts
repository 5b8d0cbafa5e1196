import { logout, refreshSession } from '../api/auth';
import { hasErrorCode } from '../api/errors';
import { readSecret, writeSecret } from '../stores/keystore';
import { endSession, saveSession, useSessionStore } from '../stores/session';

const PENDING_LOGOUTS_KEY = 'pendingLogouts';

async function readPendingTokens(): Promise<string[]> {
  return (await readSecret<string[]>(PENDING_LOGOUTS_KEY)) ?? [];
}

async function revokeToken(token: string): Promise<void> {
  try {
    await logout(token);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) return;
  }
  const tokens = (await readPendingTokens()).filter((other) => other !== token);
  await writeSecret(PENDING_LOGOUTS_KEY, tokens.length > 0 ? tokens : null);
}

/** Revokes each session that was signed out while the server was unreachable. */
export async function revokePendingSessions(): Promise<void> {
  for (const token of await readPendingTokens()) await revokeToken(token);
}

/** Ends the session at once. Its token is kept only until the server has revoked it and its pushes. */
export async function signOut(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  endSession();
  const tokens = [...(await readPendingTokens()), session.token];
  await writeSecret(PENDING_LOGOUTS_KEY, tokens);
  await revokePendingSessions();
}

/** Renews the token and the user. On failure the stored token stays in use. */
export async function renewSession(): Promise<void> {
  if (!useSessionStore.getState().session) return;
  const session = await refreshSession().catch(() => null);
  if (session) saveSession(session);
}
