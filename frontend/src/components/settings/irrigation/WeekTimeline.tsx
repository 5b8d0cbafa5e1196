import { StyleSheet, View } from 'react-native';

import type { IrrigationWindow } from '../../../api/types';
import { radius, spacing, useTheme } from '../../../theme';
import { getDaySegments, WEEKDAYS } from '../../../utils/irrigation';
import { MINUTES_PER_DAY } from '../../../utils/timeOfDay';
import { Card, Text } from '../../common';

const AXIS_LABELS = ['12 AM', 'Noon', '12 AM'];
const LABEL_WIDTH = 40;
const MAX_FONT_SCALE = 1.3;
/** The shortest segment that is visible on a phone. */
const MIN_DRAWN_MINUTES = 20;

const toPercent = (minutes: number) =>
  `${(minutes / MINUTES_PER_DAY) * 100}%` as const;

/** The week's windows on a 24-hour axis. The list below it has the same data as text. */
export function WeekTimeline({ schedule }: { schedule: IrrigationWindow[] }) {
  const { colors } = useTheme();
  const labelProps = {
    variant: 'small',
    color: 'muted',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <Card
      accessible
      role="img"
      aria-label="The week's watering times, listed below"
      style={styles.card}
    >
      {WEEKDAYS.map(({ index: weekday, abbreviation }) => (
        <View key={weekday} style={styles.row}>
          <Text {...labelProps} style={styles.dayLabel}>
            {abbreviation}
          </Text>
          <View style={[styles.track, { backgroundColor: colors.raised }]}>
            {getDaySegments(schedule, weekday).map(({ start, end }, index) => (
              <View
                key={index}
                style={[
                  styles.segment,
                  {
                    left: toPercent(start),
                    width: toPercent(Math.max(end - start, MIN_DRAWN_MINUTES)),
                    backgroundColor: colors.accent,
                  },
                ]}
              />
            ))}
          </View>
        </View>
      ))}
      <View style={styles.axis}>
        {AXIS_LABELS.map((label, index) => (
          <Text key={index} {...labelProps}>
            {label}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: LABEL_WIDTH },
  track: {
    flex: 1,
    height: spacing.lg,
    borderRadius: radius.control / 3,
    overflow: 'hidden',
  },
  segment: { position: 'absolute', top: 0, bottom: 0 },
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: LABEL_WIDTH,
  },
});
