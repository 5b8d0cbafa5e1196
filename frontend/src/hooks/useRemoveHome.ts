import { useMutation } from '@tanstack/react-query';

import { deleteHub } from '../api/hubs';
import { removeMember } from '../api/members';
import { removeCachedHome } from '../connection/homes';
import { showToast } from '../utils/toast';
import { useCurrentHub } from './useHubs';

/** Releases the current hub if the user owns it, and otherwise ends their membership. */
export function useRemoveHome() {
  const { id, name, role, memberId } = useCurrentHub();
  const isOwner = role === 'owner';
  return useMutation({
    mutationFn: () => (isOwner ? deleteHub(id) : removeMember(id, memberId)),
    onSuccess: () => {
      removeCachedHome(id);
      showToast('success', isOwner ? `Removed ${name}` : `You left ${name}`);
    },
  });
}
