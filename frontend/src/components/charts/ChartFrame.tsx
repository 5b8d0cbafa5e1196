import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { spacing, typography, useTheme } from '../../theme';
import { formatNumber } from '../../utils/units';
import { AxisText, MAX_AXIS_FONT_SCALE } from './AxisText';
import { HorizontalAxis, type AxisLabel } from './HorizontalAxis';

export type Plot = {
  width: number;
  height: number;
  /** Maps a value to its distance from the top of the plot. */
  getY: (value: number) => number;
};

type Props = {
  height: number;
  axisMaximum: number;
  labels: AxisLabel[];
  /** Returns the SVG elements to draw over the grid. */
  renderMarks: (plot: Plot) => ReactNode;
  /** Returns the views to lay over the plot. */
  renderOverlay?: (plot: Plot) => ReactNode;
};

const TOP_INSET = 10;
const BOTTOM_INSET = 2;

/** The grid and both axes of a chart, as wide as its parent. */
export function ChartFrame({
  height,
  axisMaximum,
  labels,
  renderMarks,
  renderOverlay,
}: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const textScale = Math.min(fontScale, MAX_AXIS_FONT_SCALE);
  const valueHeight = height - TOP_INSET - BOTTOM_INSET;
  const getY = (value: number) =>
    TOP_INSET + valueHeight * (1 - value / axisMaximum);
  const plot = { width, height, getY };
  const ticks = [axisMaximum, axisMaximum / 2, 0];
  const tickHeight = typography.small.lineHeight * textScale;

  return (
    <View style={styles.row}>
      <View
        testID="plot"
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={height}>
          {ticks.map((tick) => (
            <Line
              key={tick}
              x2={width}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.outline}
            />
          ))}
          {renderMarks(plot)}
        </Svg>
        <HorizontalAxis labels={labels} />
        {renderOverlay?.(plot)}
      </View>
      <View
        style={[
          styles.verticalAxis,
          {
            marginTop: TOP_INSET - tickHeight / 2,
            height: valueHeight + tickHeight,
          },
        ]}
      >
        {ticks.map((tick) => (
          <AxisText key={tick}>{formatNumber(tick)}</AxisText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  plot: { flex: 1, gap: spacing.xs },
  verticalAxis: {
    minWidth: spacing.xl,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
});
