import { create } from 'zustand';

import type { PushData } from '../services';

type PendingNavigationState = {
  /** The code of an invitation link, kept until the user is signed in. */
  invitationCode?: string;
  /** A tapped push, kept until its home is selected. */
  tappedPush?: PushData;
  /** Keeps Hub Setup open between claiming the first hub and naming its home. */
  isFirstSetupPending: boolean;
};

export const usePendingNavigationStore = create<PendingNavigationState>(() => ({
  isFirstSetupPending: false,
}));

export function setFirstSetupPending(isFirstSetupPending: boolean): void {
  usePendingNavigationStore.setState({ isFirstSetupPending });
}
