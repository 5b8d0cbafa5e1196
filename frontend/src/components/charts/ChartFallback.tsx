import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { useLastError } from '../../hooks/useLastError';
import { radius, spacing, typography, useTheme } from '../../theme';
import { Button, Pulse, Text } from '../common';

type Props = {
  query: Pick<
    UseQueryResult,
    'data' | 'error' | 'errorUpdateCount' | 'refetch'
  >;
  /** The `height` of the chart that it replaces. */
  height: number;
};

const HORIZONTAL_AXIS_HEIGHT = spacing.xs + typography.small.lineHeight;

/** Keeps a chart's space while its data is loading or has failed to load. */
export function ChartFallback({ query, height }: Props) {
  const { colors } = useTheme();
  const error = useLastError(query);
  const boxStyle = [styles.box, { minHeight: height + HORIZONTAL_AXIS_HEIGHT }];
  if (error) {
    return (
      <View style={boxStyle}>
        <Text color="muted" centered>
          Couldn't load this chart.
        </Text>
        <Button
          label="Retry"
          icon="refresh"
          variant="text"
          onPress={query.refetch}
        />
      </View>
    );
  }
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[boxStyle, { backgroundColor: colors.raised }]}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
