import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Text } from '../common';

type Props = {
  text: string;
  /** 0 at the left edge of the plot and 1 at the right. */
  position: number;
};

/** A readout above the plot that follows `position` without leaving the plot's width. */
export function ChartTooltip({ text, position }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.track}>
      <View style={{ flex: position }} />
      <View style={[styles.bubble, { backgroundColor: colors.text }]}>
        <Text variant="captionStrong" color="card">
          {text}
        </Text>
      </View>
      <View style={{ flex: 1 - position }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    flexDirection: 'row',
  },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
});
