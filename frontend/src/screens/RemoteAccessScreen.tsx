import { RowGroup, Screen, SwitchRow } from '../components/common';
import { Footnote } from '../components/settings/Footnote';
import { InternetStatus } from '../components/settings/remote/InternetStatus';
import { ServerOfflineBanner } from '../components/settings/ServerOfflineBanner';
import { useIsServerReachable } from '../hooks/useConnection';
import { useHubPolling } from '../hooks/useHubPolling';
import { useCurrentHub } from '../hooks/useHubs';
import { useUpdateHub } from '../hooks/useUpdateHub';
import { showResultToast } from '../utils/showResultToast';

export function RemoteAccessScreen() {
  const refreshHub = useHubPolling();
  const { remoteEnabled } = useCurrentHub();
  const isServerReachable = useIsServerReachable();
  const { mutateAsync: updateHub, isPending } = useUpdateHub();
  return (
    <Screen onRefresh={refreshHub}>
      <ServerOfflineBanner />
      <RowGroup>
        <SwitchRow
          icon="cloud"
          title="Remote access"
          subtitle="See live flow and work the valve from anywhere"
          value={remoteEnabled}
          loading={isPending}
          disabled={!isServerReachable}
          onValueChange={(isEnabled) =>
            showResultToast(
              updateHub({ remoteEnabled: isEnabled }),
              `Remote access is ${isEnabled ? 'on' : 'off'}`,
            )
          }
        />
      </RowGroup>
      <Footnote>
        When it's off, everyone has to be on the home Wi-Fi to work the valve.
        Alerts and history reach you either way.
      </Footnote>
      <InternetStatus />
    </Screen>
  );
}
