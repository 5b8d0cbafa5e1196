import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, useLayout, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
};

export function SegmentedSwitch<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
}: Props<Value>) {
  const { colors } = useTheme();
  const isStacked = useLayout().isLargeText && options.length > 2;
  // Without a selected option beside them, muted labels would look disabled.
  const unselectedColor = value === undefined ? 'text' : 'muted';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isStacked && styles.row,
        { backgroundColor: colors.raised },
        disabled && styles.disabled,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isStacked && styles.rowSegment,
              { borderColor: colors.raised },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : unselectedColor}
              centered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.control },
  row: { flexDirection: 'row' },
  rowSegment: { flex: 1 },
  segment: {
    minHeight: size.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.55 },
});
