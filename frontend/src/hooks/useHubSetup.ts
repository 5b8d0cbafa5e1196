import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '../api/errors';
import { claimHub, listHubs, updateHub } from '../api/hubs';
import { acceptInvitation } from '../api/members';
import type { Hub, HubUpdate } from '../api/types';
import { addHome } from '../connection/homes';
import { setFirstSetupPending } from '../stores/pendingNavigation';
import { setPushOfferPending } from '../stores/push';
import { findTimeZone } from '../utils/timeZones';
import { showToast } from '../utils/toast';
import { useHubs } from './useHubs';

function getPhoneTimeZone(): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return findTimeZone(timeZone) ? timeZone : 'UTC';
}

function normalizeSerial(serial: string): string {
  return serial.toUpperCase().replace(/[\s-]/g, '');
}

/** A claim whose response was lost has succeeded, so its repeat resolves with the owned hub. */
async function claimOrFindHub(serial: string, claimCode: string): Promise<Hub> {
  try {
    return await claimHub({ serial, claimCode, timezone: getPhoneTimeZone() });
  } catch (error) {
    if (!hasErrorCode(error, 'hub_already_claimed')) throw error;
    const ownedHub = (await listHubs()).find(
      (hub) =>
        hub.role === 'owner' &&
        normalizeSerial(hub.serial) === normalizeSerial(serial),
    );
    if (!ownedHub) throw error;
    return ownedHub;
  }
}

export function useClaimHub(serial: string, localAddress?: string) {
  const { hubs } = useHubs();
  return useMutation({
    mutationFn: (claimCode: string) => claimOrFindHub(serial, claimCode),
    onMutate: () => setFirstSetupPending(!hubs?.length),
    onError: () => setFirstSetupPending(false),
    onSuccess: (hub) => addHome(hub, localAddress),
  });
}

/** Saves the name and remote access of the hub that was just claimed. */
export function useCompleteSetup(hubId: string) {
  return useMutation({
    mutationFn: async (update: HubUpdate) =>
      addHome(await updateHub(hubId, update)),
    onSuccess: () => setPushOfferPending(true),
  });
}

export function useJoinHome() {
  return useMutation({
    mutationFn: acceptInvitation,
    onSuccess: (hub) => {
      showToast('success', `You joined ${hub.name}`);
      setPushOfferPending(true);
      return addHome(hub);
    },
  });
}
