import { client, requestServer } from './client';
import type { Credentials, PasswordResetConfirmation } from './types';

export function register(credentials: Credentials) {
  return requestServer((defaults) =>
    client.POST('/auth/register', { ...defaults, body: credentials }),
  );
}

export function login(credentials: Credentials) {
  return requestServer((defaults) =>
    client.POST('/auth/login', { ...defaults, body: credentials }),
  );
}

export function refreshSession() {
  return requestServer((defaults) => client.POST('/auth/refresh', defaults));
}

export function logout(token: string) {
  return requestServer((defaults) => client.POST('/auth/logout', defaults), {
    token,
  });
}

export function requestPasswordReset(email: string) {
  return requestServer((defaults) =>
    client.POST('/auth/password-reset', { ...defaults, body: { email } }),
  );
}

export function confirmPasswordReset(confirmation: PasswordResetConfirmation) {
  return requestServer((defaults) =>
    client.POST('/auth/password-reset/confirm', {
      ...defaults,
      body: confirmation,
    }),
  );
}
