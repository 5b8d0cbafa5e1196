import { useHubRoute, useIsServerReachable } from '../../hooks/useConnection';
import { useCurrentHub, useIsOwner } from '../../hooks/useHubs';
import { useTurnOnRemoteAccess } from '../../hooks/useTurnOnRemoteAccess';
import { ListRow, RowGroup, SwitchRow } from '../common';

const CONTENT = {
  icon: 'cloud-off-outline',
  tone: 'warning',
  title: 'Remote access is off',
  subtitle: "You can't work the valve away from home",
} as const;

/** Shown on the home network. Elsewhere, `RemoteAccessOffBanner` says the same. */
export function RemoteAccessOffCard() {
  const { remoteEnabled } = useCurrentHub();
  const isLocal = useHubRoute() === 'local';
  const isOwner = useIsOwner();
  const isServerReachable = useIsServerReachable();
  const { turnOn, isPending } = useTurnOnRemoteAccess();
  if (remoteEnabled || !isLocal) return null;

  return (
    <RowGroup>
      {isOwner ? (
        <SwitchRow
          {...CONTENT}
          value={false}
          loading={isPending}
          disabled={!isServerReachable}
          onValueChange={turnOn}
        />
      ) : (
        <ListRow {...CONTENT} />
      )}
    </RowGroup>
  );
}
