import { create } from 'zustand';

import type { PushPermission } from '../services';

type PushState = {
  permission?: PushPermission;
  /** The device or build could not obtain a push token. */
  isTokenUnavailable: boolean;
  /** The user has just signed in or added a home, so the app may ask for permission. */
  isOfferPending: boolean;
};

export const usePushStore = create<PushState>(() => ({
  isTokenUnavailable: false,
  isOfferPending: false,
}));

export function setPushOfferPending(isOfferPending: boolean): void {
  usePushStore.setState({ isOfferPending });
}
