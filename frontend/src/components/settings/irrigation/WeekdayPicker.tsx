import { StyleSheet, View } from 'react-native';

import { WEEKDAYS } from '../../../utils/irrigation';
import { FilterChip, InlineError } from '../../common';

/** The most that leaves room for four chips on a 320-point screen. */
const CELL_PADDING = 2;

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
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { minWidth: '25%', padding: CELL_PADDING },
});
