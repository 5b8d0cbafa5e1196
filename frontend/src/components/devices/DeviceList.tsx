import { Fragment } from 'react';

import type { Device } from '../../api/types';
import { useIsOwner } from '../../hooks/useHubs';
import { getDeviceProblem } from '../../utils/deviceProblems';
import { EmptyState, RowGroup, SectionTitle } from '../common';
import { DeviceRow } from './DeviceRow';

type Props = {
  devices: Device[];
  selectedId: string | undefined;
  onSelect: (deviceId: string) => void;
};

export function DeviceList({ devices, selectedId, onSelect }: Props) {
  const isOwner = useIsOwner();
  if (devices.length === 0) {
    return (
      <EmptyState
        icon="access-point-plus"
        title="No devices yet"
        message={
          isOwner
            ? 'Tap + to add a valve first, then a leak detector wherever water could escape.'
            : "Ask the home's owner to add a valve and leak detectors."
        }
      />
    );
  }
  const sections = [
    { title: 'Needs attention', members: devices.filter(getDeviceProblem) },
    {
      title: 'No problems reported',
      members: devices.filter((device) => !getDeviceProblem(device)),
    },
  ].filter(({ members }) => members.length > 0);

  return sections.map(({ title, members }) => (
    <Fragment key={title}>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>
        {members.map((device) => (
          <DeviceRow
            key={device.id}
            device={device}
            isSelected={device.id === selectedId}
            onPress={() => onSelect(device.id)}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
}
