import { client, requestServer } from './client';
import type {
  PasswordChange,
  PushTokenRegistration,
  UserUpdate,
} from './types';

export function updateUser(update: UserUpdate) {
  return requestServer((defaults) =>
    client.PATCH('/me', { ...defaults, body: update }),
  );
}

export function deleteUser(password: string) {
  return requestServer((defaults) =>
    client.DELETE('/me', { ...defaults, body: { password } }),
  );
}

export function changePassword(change: PasswordChange) {
  return requestServer((defaults) =>
    client.PUT('/me/password', { ...defaults, body: change }),
  );
}

export function registerPushToken(registration: PushTokenRegistration) {
  return requestServer((defaults) =>
    client.POST('/me/push-tokens', { ...defaults, body: registration }),
  );
}
