import { create } from 'zustand';

import { clearOfflineCache } from '../api/offlineCache';
import type { Session, User } from '../api/types';
import { clearAllChecks } from './connection';
import { selectHub } from './home';
import { readSecret, writeSecret } from './keystore';
import { clearLocalAccess } from './localAccess';

const SESSION_KEY = 'session';

type SessionState = {
  session: Session | null;
  /** Rises at each sign-out, which identifies the responses of an earlier session. */
  generation: number;
  /** Tells the user on Sign in why the session ended. */
  notice: string | null;
};

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  generation: 0,
  notice: null,
}));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ session: await readSecret(SESSION_KEY) });
}

export function saveSession(session: Session): void {
  useSessionStore.setState({ session });
  void writeSecret(SESSION_KEY, session);
}

export function startSession(session: Session): void {
  useSessionStore.setState({ notice: null });
  saveSession(session);
}

export function setUser(user: User): void {
  const { session } = useSessionStore.getState();
  if (session) saveSession({ ...session, user });
}

/** Erases the token, the cache and the local keys from the phone. */
export function endSession(notice?: string): void {
  useSessionStore.setState(({ generation }) => ({
    session: null,
    generation: generation + 1,
    notice: notice ?? null,
  }));
  void writeSecret(SESSION_KEY, null);
  clearLocalAccess();
  clearOfflineCache();
  clearAllChecks();
  selectHub(null);
}
