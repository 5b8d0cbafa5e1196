import type { HomeAlert } from '../../hooks/useAlerts';
import { useLayout } from '../../theme';
import { SectionTitle, TwoColumns } from '../common';
import { AlertCard } from './AlertCard';

type Props = {
  alerts: HomeAlert[];
  /** The alert that a push or a link opened. It is listed first. */
  openedAlertId?: string;
};

function AlertColumns({ alerts, openedAlertId }: Props) {
  const { isTablet } = useLayout();
  const cards = alerts.map((alert) => (
    <AlertCard
      key={alert.id}
      alert={alert}
      isHighlighted={alert.id === openedAlertId}
    />
  ));
  if (!isTablet || cards.length < 2) return cards;
  return (
    <TwoColumns
      left={cards.filter((_, index) => index % 2 === 0)}
      right={cards.filter((_, index) => index % 2 === 1)}
    />
  );
}

export function AlertList({ alerts, openedAlertId }: Props) {
  const openedAlerts = alerts.filter(({ id }) => id === openedAlertId);
  const otherAlerts = alerts.filter(({ id }) => id !== openedAlertId);
  const activeAlerts = otherAlerts.filter(({ state }) => state === 'active');
  const acknowledgedAlerts = otherAlerts.filter(
    ({ state }) => state !== 'active',
  );
  return (
    <>
      <AlertColumns
        alerts={[...openedAlerts, ...activeAlerts]}
        openedAlertId={openedAlertId}
      />
      {acknowledgedAlerts.length > 0 && (
        <SectionTitle>Acknowledged</SectionTitle>
      )}
      <AlertColumns alerts={acknowledgedAlerts} />
    </>
  );
}
