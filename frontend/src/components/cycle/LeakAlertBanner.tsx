import { useLeakAlert } from '../../hooks/useLeakAlert';
import { Banner } from '../common';

export function LeakAlertBanner() {
  const { hasLeakAlert, openLeakAlert } = useLeakAlert();
  if (!hasLeakAlert) return null;
  return (
    <Banner
      tone="error"
      icon="water-alert"
      title="Cycles are on hold"
      message="They can start again once the leak alert is cleared."
      onPress={openLeakAlert}
    />
  );
}
