import {
  requestPushPermission,
  usePushStatus,
} from '../../hooks/usePushStatus';
import { getServices } from '../../services';
import { Banner } from '../common';

const CONTENT = {
  undetermined: {
    message: "This phone won't tell you about a leak until you turn them on.",
    action: { label: 'Turn on', onPress: requestPushPermission },
  },
  denied: {
    message:
      "This phone won't tell you about a leak until you allow them in its settings.",
    action: {
      label: 'Open Settings',
      onPress: () => getServices().systemSettings.open(),
    },
  },
  unavailable: {
    message:
      "This phone couldn't sign up for them. Mainstay tries again each time you open it.",
  },
};

/** Renders nothing while pushes can reach this phone. */
export function PushStatusBanner() {
  const status = usePushStatus();
  if (!status || status === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      {...CONTENT[status]}
    />
  );
}
