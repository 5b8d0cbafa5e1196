import { StyleSheet, View } from 'react-native';

import { radius, useTheme, type ColorName } from '../../theme';
import { clamp } from '../../utils/clamp';
import { useAnimatedNumber } from './useAnimatedNumber';

type Props = {
  /** Clamped to 0..1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
};

export function ProgressBar({ fraction, label, color = 'accent' }: Props) {
  const { colors } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  const drawnPercent = useAnimatedNumber(percent, 700);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.raised }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${drawnPercent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radius.full, overflow: 'hidden' },
});
