import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { StepProgress } from '../../utils/cycleProgress';
import { Icon, Text } from '../common';

const STEP_STATES = {
  done: { icon: 'check-circle', color: 'success', spokenText: 'done' },
  current: {
    icon: 'record-circle-outline',
    color: 'primary',
    spokenText: 'in progress',
  },
  pending: { icon: 'circle-outline', color: 'muted', spokenText: 'to come' },
} as const;

export function CycleSteps({ steps }: { steps: StepProgress[] }) {
  return steps.map(
    ({ label, state, durationMinutes, elapsedMinutes }, index) => {
      const { icon, color, spokenText } = STEP_STATES[state];
      const isCurrent = state === 'current';
      const timeText = isCurrent
        ? `${elapsedMinutes} of ${durationMinutes} min`
        : `${durationMinutes} min`;
      return (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${label}, ${spokenText}, ${timeText}`}
          style={styles.row}
        >
          <Icon name={icon} size={22} color={color} />
          <Text variant={isCurrent ? 'label' : 'body'} style={styles.label}>
            {label}
          </Text>
          <Text variant="caption" color="muted" style={styles.time}>
            {timeText}
          </Text>
        </View>
      );
    },
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  time: { maxWidth: '40%', textAlign: 'right' },
});
