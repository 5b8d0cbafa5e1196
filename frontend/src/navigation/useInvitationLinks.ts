import { useEffect } from 'react';

import { getServices } from '../services';
import { usePendingNavigationStore } from '../stores/pendingNavigation';
import { parseInvitationCode } from '../utils/invitationLink';
import { navigationRef } from './navigationRef';

/** Opens Join a home with the code of an incoming link, as soon as `canJoin` is true. */
export function useInvitationLinks(canJoin: boolean): void {
  const code = usePendingNavigationStore((state) => state.invitationCode);

  useEffect(
    () =>
      getServices().links.onOpen((url) => {
        const invitationCode = parseInvitationCode(url);
        if (invitationCode) {
          usePendingNavigationStore.setState({ invitationCode });
        }
      }),
    [],
  );

  useEffect(() => {
    if (!code || !canJoin) return;
    usePendingNavigationStore.setState({ invitationCode: undefined });
    navigationRef.navigate('JoinHome', { code });
  }, [canJoin, code]);
}
