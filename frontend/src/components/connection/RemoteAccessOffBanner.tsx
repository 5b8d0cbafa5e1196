import { useIsOwner } from '../../hooks/useHubs';
import { useTurnOnRemoteAccess } from '../../hooks/useTurnOnRemoteAccess';
import { Banner } from '../common';

export function RemoteAccessOffBanner() {
  const isOwner = useIsOwner();
  const { turnOn, isPending } = useTurnOnRemoteAccess();
  const action = {
    label: 'Turn on remote access',
    onPress: turnOn,
    loading: isPending,
  };
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title="Remote access is off"
      message={
        isOwner
          ? 'Live readings and controls work only on your home Wi-Fi.'
          : 'Live readings and controls work only on your home Wi-Fi. The owner can turn it on.'
      }
      action={isOwner ? action : undefined}
    />
  );
}
