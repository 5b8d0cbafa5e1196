import { format } from 'date-fns/format';

import type { Device } from '../../api/types';
import { useIsHubReachable } from '../../hooks/useConnection';
import { useDeviceStatus } from '../../hooks/useDeviceStatus';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useIsOwner } from '../../hooks/useHubs';
import { useUnits } from '../../hooks/useUser';
import { useOpenTab } from '../../navigation/useOpenTab';
import { getCycleKind } from '../../utils/cycleProgress';
import { CYCLE_KIND_LABELS } from '../../utils/cycleText';
import { getDeviceReadings } from '../../utils/deviceReadings';
import { DEVICE_TYPES } from '../../utils/deviceText';
import { joinParts } from '../../utils/text';
import {
  DetailHeader,
  ListRow,
  ReadingList,
  RowGroup,
  SectionTitle,
  StatusPill,
} from '../common';
import { DeviceNotices } from './DeviceNotices';
import { RemoveDeviceButton } from './RemoveDeviceButton';
import { RenameDeviceRow } from './RenameDeviceRow';

type Props = { device: Device; onRemoved?: () => void };

export function DeviceDetail({ device, onRemoved }: Props) {
  const openTab = useOpenTab();
  const { toDate } = useHomeTime();
  const isOwner = useIsOwner();
  const isLive = useIsHubReachable() && device.status !== 'offline';
  const readings = getDeviceReadings(device, useUnits());
  const { text: statusText, tone } = useDeviceStatus(device);
  const { label: typeLabel, icon } = DEVICE_TYPES[device.type];
  const cycleKind = getCycleKind(device);
  return (
    <>
      <DetailHeader
        icon={icon}
        tone={tone}
        title={device.name}
        subtitle={joinParts(
          typeLabel,
          device.addedAt &&
            `added ${format(toDate(device.addedAt), 'MMM d, yyyy')}`,
        )}
        status={<StatusPill label={statusText} tone={tone} />}
      />
      <DeviceNotices device={device} />
      {readings.length > 0 && (
        <>
          <SectionTitle>{isLive ? 'Readings' : 'Last readings'}</SectionTitle>
          <ReadingList readings={readings} />
        </>
      )}
      <RowGroup>
        <RenameDeviceRow device={device} />
        {cycleKind && (
          <ListRow
            icon="autorenew"
            title={CYCLE_KIND_LABELS[cycleKind]}
            subtitle="Start or follow a cycle"
            onPress={() => openTab('Cycle')}
          />
        )}
      </RowGroup>
      {isOwner && <RemoveDeviceButton device={device} onRemoved={onRemoved} />}
    </>
  );
}
