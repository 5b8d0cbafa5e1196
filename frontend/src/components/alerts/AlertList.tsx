import type { HomeAlert } from '../../hooks/useAlerts';
import { useLayout } from '../../theme';
import { SectionTitle, TwoColumns } from '../common';
import { AlertCard } from './AlertCard';

type Props = {
  alerts: HomeAlert[];
  /** The alert that a push or a link opened. It is listed first. */
  openedAlertId?: string;
};

function AlertColumns({
  alerts,
  openedAlertId,
  hasTwoColumns,
}: Props & { hasTwoColumns: boolean }) {
  const cards = alerts.map((alert) => (
    <AlertCard
      key={alert.id}
      alert={alert}
      isHighlighted={alert.id === openedAlertId}
    />
  ));
  if (!hasTwoColumns || cards.length === 0) return cards;
  return (
    <TwoColumns
      left={cards.filter((_, index) => index % 2 === 0)}
      right={cards.filter((_, index) => index % 2 === 1)}
    />
  );
}

export function AlertList({ alerts, openedAlertId }: Props) {
  const hasTwoColumns = useLayout().isTablet && alerts.length > 1;
  const openedAlerts = alerts.filter(({ id }) => id === openedAlertId);
  const otherAlerts = alerts.filter(({ id }) => id !== openedAlertId);
  const activeAlerts = otherAlerts.filter(({ state }) => state === 'active');
  const acknowledgedAlerts = otherAlerts.filter(
    ({ state }) => state !== 'active',
  );
  return (
    <>
      <AlertColumns
        hasTwoColumns={hasTwoColumns}
        alerts={[...openedAlerts, ...activeAlerts]}
        openedAlertId={openedAlertId}
      />
      {acknowledgedAlerts.length > 0 && (
        <SectionTitle>Acknowledged</SectionTitle>
      )}
      <AlertColumns hasTwoColumns={hasTwoColumns} alerts={acknowledgedAlerts} />
    </>
  );
}
