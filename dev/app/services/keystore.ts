import type { KeystoreService } from '@mainstay/frontend/src/services';

/** A browser has no keystore, so the preview keeps secrets in localStorage. */
export const browserKeystore: KeystoreService = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
};
