import { useState } from 'react';

import { useOfflineReason } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useHubs';
import { useReportedState } from '../../hooks/useReportedState';
import { sortByUrgency } from '../../utils/deviceProblems';
import { Button, Card, RowContent, SectionTitle } from '../common';
import { AddDeviceButton, useAddDevicePlacement } from './AddDeviceButton';
import { CardGrid } from './CardGrid';
import { DeviceCard } from './DeviceCard';

const COLLAPSED_CARD_COUNT = 12;

function NoDevicesCard() {
  return (
    <Card>
      <RowContent
        icon="access-point"
        tone="neutral"
        title="No devices yet"
        subtitle={
          useIsOwner()
            ? 'Tap + to add a valve, a leak detector or a softener.'
            : "The home's owner can add valves and leak detectors."
        }
      />
    </Card>
  );
}

/** One card per device; those that need attention come first. */
export function DeviceGrid() {
  const deviceIds =
    useReportedState(({ devices }) =>
      sortByUrgency(devices).map(({ id }) => id),
    ) ?? [];
  const placement = useAddDevicePlacement();
  const isStale = useOfflineReason() !== null;
  const [isExpanded, setIsExpanded] = useState(false);
  const shownIds = isExpanded
    ? deviceIds
    : deviceIds.slice(0, COLLAPSED_CARD_COUNT);

  return (
    <>
      <SectionTitle
        trailing={
          placement === 'inline' && <AddDeviceButton placement={placement} />
        }
      >
        Devices
      </SectionTitle>
      {deviceIds.length === 0 ? (
        <NoDevicesCard />
      ) : (
        <CardGrid>
          {shownIds.map((deviceId) => (
            <DeviceCard key={deviceId} deviceId={deviceId} isStale={isStale} />
          ))}
        </CardGrid>
      )}
      {deviceIds.length > COLLAPSED_CARD_COUNT && (
        <Button
          variant="outlined"
          label={
            isExpanded ? 'Show fewer' : `Show all ${deviceIds.length} devices`
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
