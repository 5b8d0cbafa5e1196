import { useNavigation } from '@react-navigation/native';

import type { HubEvent } from '../../api/types';
import { useCurrentHub } from '../../hooks/useHubs';
import { useReportedState } from '../../hooks/useReportedState';
import { useUser } from '../../hooks/useUser';
import { CYCLE_FAILURE_TEXT } from '../../utils/cycleText';
import { DEVICE_TYPES } from '../../utils/deviceText';
import { getEventActor } from '../../utils/eventText';
import { describeSettingsChanges } from '../../utils/settingsText';
import { joinParts } from '../../utils/text';
import { ListRow, RowGroup } from '../common';

/** The device of `event`, who acted, and what changed or failed. */
export function EventContext({ event }: { event: HubEvent }) {
  const { id: userId, units } = useUser();
  const actor = getEventActor(event, userId);
  const { failureReason } = event.payload;
  return (
    <RowGroup>
      <EventDeviceRow event={event} />
      {!!actor && (
        <ListRow
          icon={event.payload.userId ? 'account' : 'shield-check'}
          tone="neutral"
          title={`By ${actor}`}
          subtitle={event.payload.userId ? 'From the app' : 'Automatic'}
        />
      )}
      {failureReason && (
        <ListRow
          icon="alert-circle-outline"
          tone="warning"
          title={CYCLE_FAILURE_TEXT[failureReason]}
        />
      )}
      {describeSettingsChanges(event.payload, units).map((change) => (
        <ListRow key={change} icon="tune" tone="neutral" title={change} />
      ))}
    </RowGroup>
  );
}

function EventDeviceRow({ event }: { event: HubEvent }) {
  const navigation = useNavigation();
  const hub = useCurrentHub();
  const { deviceId, deviceName, deviceType } = event;
  // Undefined while the hub's state is unknown, and null for a removed device.
  const currentName = useReportedState(
    ({ devices }) => devices.find(({ id }) => id === deviceId)?.name ?? null,
  );
  if (deviceId === null) {
    return <ListRow icon="router-wireless" title={hub.name} subtitle="Hub" />;
  }
  const type = deviceType && DEVICE_TYPES[deviceType];
  const isRenamed = !!currentName && currentName !== deviceName;
  return (
    <ListRow
      icon={type?.icon ?? 'access-point'}
      tone={currentName === null ? 'neutral' : 'primary'}
      title={deviceName ?? 'Unknown device'}
      subtitle={joinParts(
        type?.label === deviceName ? undefined : type?.label,
        currentName === null ? 'removed' : undefined,
        isRenamed ? `now called ${currentName}` : undefined,
      )}
      onPress={
        currentName
          ? () => navigation.navigate('DeviceDetail', { deviceId })
          : undefined
      }
    />
  );
}
