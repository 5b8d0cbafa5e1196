import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { WEEKDAYS } from '../../../utils/irrigation';
import { FilterChip, InlineError } from '../../common';

type Props = {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
};

export function WeekdayPicker({ weekdays, onChange, error }: Props) {
  function toggleWeekday(index: number) {
    onChange(
      weekdays.includes(index)
        ? weekdays.filter((weekday) => weekday !== index)
        : [...weekdays, index].sort(),
    );
  }

  return (
    <>
      <View role="group" aria-label="Days" style={styles.grid}>
        {WEEKDAYS.map(({ index, name, abbreviation }) => (
          <View key={index} style={styles.cell}>
            <FilterChip
              role="checkbox"
              label={abbreviation}
              aria-label={name}
              selected={weekdays.includes(index)}
              onPress={() => toggleWeekday(index)}
            />
          </View>
        ))}
      </View>
      {!!error && <InlineError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { minWidth: '25%', padding: spacing.xs },
});
