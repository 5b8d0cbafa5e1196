import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { EVENT_FILTERS, type EventFilter } from '../../utils/eventFilters';
import { FilterChip, useScreenPadding } from '../common';

type Props = { filter: EventFilter; onChange: (filter: EventFilter) => void };

export function EventFilterBar({ filter, onChange }: Props) {
  const { paddingLeft, paddingRight } = useScreenPadding();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      <View
        role="radiogroup"
        aria-label="Event type"
        style={[styles.chips, { paddingLeft, paddingRight }]}
      >
        {EVENT_FILTERS.map((option) => (
          <FilterChip
            key={option.label}
            label={option.label}
            selected={option === filter}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
});
