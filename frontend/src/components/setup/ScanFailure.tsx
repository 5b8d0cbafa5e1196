import type { ScanOutcome } from '../../hooks/useHubScan';
import { getServices } from '../../services';
import { ListRow, RowGroup, type IconName } from '../common';
import { IconIllustration } from './Illustration';
import { StepHeading } from './StepHeading';

type Content = { icon: IconName; title: string; message: string };

const CONTENT: Record<ScanOutcome, Content> = {
  completed: {
    icon: 'router-wireless-off',
    title: 'No hub found',
    message: 'Nothing answered on this Wi-Fi. Check these, then try again.',
  },
  not_on_wifi: {
    icon: 'wifi-off',
    title: 'Connect to Wi-Fi',
    message: 'Mainstay can only find a hub on the same Wi-Fi as this phone.',
  },
  likely_permission_denied: {
    icon: 'lan-disconnect',
    title: 'Allow local network access',
    message:
      "Your phone isn't letting Mainstay look for the hub. You can also set it up by its serial number and use it remotely.",
  },
};

export function ScanFailure({ outcome }: { outcome: ScanOutcome }) {
  const { icon, title, message } = CONTENT[outcome];
  return (
    <>
      <IconIllustration icon={icon} tone="warning" />
      <StepHeading title={title} message={message} />
      <RowGroup>
        {outcome === 'completed' && (
          <ListRow
            icon="power-plug"
            title="Check the hub's power"
            subtitle="Give it a minute after plugging it in"
          />
        )}
        {outcome !== 'likely_permission_denied' && (
          <ListRow
            icon="wifi"
            title="Join your home Wi-Fi"
            subtitle="Not a guest network, and with any VPN off"
          />
        )}
        <ListRow
          icon="cog"
          title="Open Settings"
          subtitle="Turn on Local Network for Mainstay"
          onPress={() => getServices().systemSettings.open()}
        />
      </RowGroup>
    </>
  );
}
