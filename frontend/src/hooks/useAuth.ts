import { useMutation } from '@tanstack/react-query';

import {
  confirmPasswordReset,
  login,
  register,
  requestPasswordReset,
} from '../api/auth';
import type { Credentials, Session } from '../api/types';
import { setPushOfferPending } from '../stores/push';
import { startSession } from '../stores/session';
import { showToast } from '../utils/toast';

export type AuthMode = 'signIn' | 'createAccount';

function handleNewSession(session: Session): void {
  setPushOfferPending(true);
  startSession(session);
}

export function useAuthenticate(mode: AuthMode) {
  return useMutation({
    mutationFn: (credentials: Credentials) =>
      mode === 'signIn' ? login(credentials) : register(credentials),
    onSuccess: handleNewSession,
  });
}

export function useRequestPasswordReset() {
  return useMutation({ mutationFn: requestPasswordReset });
}

export function useConfirmPasswordReset() {
  return useMutation({
    mutationFn: confirmPasswordReset,
    onSuccess: (session) => {
      showToast('success', 'Password changed');
      handleNewSession(session);
    },
  });
}
