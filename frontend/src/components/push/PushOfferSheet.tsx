import {
  requestPushPermission,
  usePushStatus,
} from '../../hooks/usePushStatus';
import { setPushOfferPending, usePushStore } from '../../stores/push';
import { ConfirmSheet } from '../common';

/** Gives the reason for the system's permission prompt after set-up, joining or signing in. */
export function PushOfferSheet() {
  const status = usePushStatus();
  const isOfferPending = usePushStore((state) => state.isOfferPending);

  async function acceptOffer() {
    setPushOfferPending(false);
    await requestPushPermission();
  }

  return (
    <ConfirmSheet
      visible={isOfferPending && status === 'undetermined'}
      icon="bell-ring"
      title="Hear about a leak at once"
      message="Mainstay notifies you when it finds a leak, shuts off the water or needs your attention, wherever you are."
      confirmLabel="Turn on notifications"
      cancelLabel="Not now"
      onConfirm={acceptOffer}
      onDismiss={() => setPushOfferPending(false)}
    />
  );
}
