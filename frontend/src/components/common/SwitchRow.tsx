import { StyleSheet, View } from 'react-native';

import { radius, shadow, spacing, useTheme } from '../../theme';
import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';
import { Spinner } from './Spinner';
import { useAnimatedNumber } from './useAnimatedNumber';

type Props = Omit<RowContentProps, 'trailing' | 'value'> & {
  value: boolean;
  onValueChange: (value: boolean) => unknown;
  loading?: boolean;
  disabled?: boolean;
};

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** A row that is one switch: a press anywhere on it toggles `value`. */
export function SwitchRow({
  value,
  onValueChange,
  loading = false,
  disabled = false,
  ...rowProps
}: Props) {
  const { colors } = useTheme();
  const thumbOffset = useAnimatedNumber(value ? THUMB_TRAVEL : 0, 150);
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={styles.trailing}>
          {loading && <Spinner />}
          <View
            style={[
              styles.track,
              { backgroundColor: value ? colors.accent : colors.outline },
              (disabled || loading) && styles.disabled,
            ]}
          >
            <View
              style={[
                styles.thumb,
                { left: thumbOffset, backgroundColor: colors.switchThumb },
              ]}
            />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    boxShadow: shadow.thumb,
  },
  disabled: { opacity: 0.45 },
});
