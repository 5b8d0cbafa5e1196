import type { HomeAlert } from '../../hooks/useAlerts';
import { useOpenTab } from '../../navigation/useOpenTab';
import { Button, ButtonRow } from '../common';
import { AcknowledgeButton } from './AcknowledgeButton';
import { LongFlowActions } from './LongFlowActions';
import { ShutoffActions } from './ShutoffActions';

type Props = { alert: HomeAlert; summary: string };

export function AlertActions({ alert, summary }: Props) {
  const openTab = useOpenTab();
  const acknowledgeButton =
    alert.state === 'active' && !alert.isDerived ? (
      <AcknowledgeButton alertId={alert.id} />
    ) : null;

  if (alert.event.severity === 'critical') {
    return (
      <ShutoffActions
        waterSupplyText={summary}
        acknowledgeButton={acknowledgeButton}
      />
    );
  }
  switch (alert.event.type) {
    case 'long_flow_warning':
      return (
        <>
          <LongFlowActions />
          {acknowledgeButton}
        </>
      );
    case 'abnormal_usage':
      return (
        <ButtonRow>
          {acknowledgeButton}
          <Button
            label="See usage"
            variant="tonal"
            onPress={() => openTab('Usage')}
          />
        </ButtonRow>
      );
    default:
      return acknowledgeButton;
  }
}
