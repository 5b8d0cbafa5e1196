import type { IrrigationWindow } from '../../../api/types';
import { useCurrentHub } from '../../../hooks/useHubs';
import { useIrrigationEndText } from '../../../hooks/useIrrigationEndText';
import { formatWeekdays, formatWindowTimes } from '../../../utils/irrigation';
import { formatDuration } from '../../../utils/time';
import { formatTimeZone } from '../../../utils/timeZones';
import { Banner, ListRow, RowGroup } from '../../common';
import { Footnote } from '../Footnote';
import { WeekTimeline } from './WeekTimeline';

type Props = {
  schedule: IrrigationWindow[];
  /** Undefined while the hub is unreachable. */
  onEdit?: (window: IrrigationWindow) => void;
};

export function WindowList({ schedule, onEdit }: Props) {
  const { timezone } = useCurrentHub();
  const endText = useIrrigationEndText();
  return (
    <>
      {!!endText && (
        <Banner
          tone="primary"
          icon="sprinkler-variant"
          title="Watering now"
          message={`Until ${endText}`}
        />
      )}
      <WeekTimeline schedule={schedule} />
      <RowGroup>
        {schedule.map((window, index) => (
          <ListRow
            key={index}
            icon="sprinkler-variant"
            title={formatWindowTimes(window)}
            subtitle={`${formatWeekdays(window.weekdays)} · ${formatDuration(window.durationMinutes)}`}
            disabled={!onEdit}
            onPress={() => onEdit?.(window)}
          />
        ))}
      </RowGroup>
      <Footnote>
        {`The flow limits are off at these times, and leak detectors still shut off the water. Times are in your home's time zone, ${formatTimeZone(timezone)}.`}
      </Footnote>
    </>
  );
}
