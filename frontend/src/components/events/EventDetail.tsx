import { format } from 'date-fns/format';

import type { HubEvent } from '../../api/types';
import { useHomeTime } from '../../hooks/useHomeTime';
import { useHubPolling } from '../../hooks/useHubPolling';
import { useUser } from '../../hooks/useUser';
import { getEventReadings } from '../../utils/eventReadings';
import { describeEvent } from '../../utils/eventText';
import { formatTime, toHomeDate } from '../../utils/time';
import {
  DetailHeader,
  ReadingList,
  Screen,
  SectionTitle,
  StatusPill,
} from '../common';
import { EventContext } from './EventContext';
import { EventSnapshotCard } from './EventSnapshotCard';

const SEVERITY_PILLS = {
  info: undefined,
  warning: <StatusPill label="Warning" tone="warning" />,
  critical: <StatusPill label="Critical" tone="error" />,
};

export function EventDetail({ event }: { event: HubEvent }) {
  const refreshHub = useHubPolling();
  const { id: userId, units } = useUser();
  const { formatDayAndTime } = useHomeTime();
  const { title, icon, tone } = describeEvent(event, { units, userId });
  const date = toHomeDate(event.createdAt);
  const readings = getEventReadings(event, units, formatDayAndTime);
  const { snapshotId } = event.payload;
  return (
    <Screen onRefresh={refreshHub}>
      <DetailHeader
        icon={icon}
        tone={tone}
        title={title}
        subtitle={`${format(date, 'EEEE, MMM d, yyyy')} at ${formatTime(date)}`}
        status={SEVERITY_PILLS[event.severity]}
      />
      <EventContext event={event} />
      {snapshotId && <EventSnapshotCard snapshotId={snapshotId} />}
      {readings.length > 0 && (
        <>
          <SectionTitle>Readings</SectionTitle>
          <ReadingList readings={readings} />
        </>
      )}
    </Screen>
  );
}
