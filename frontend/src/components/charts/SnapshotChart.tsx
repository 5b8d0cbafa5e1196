import { subMinutes } from 'date-fns/subMinutes';
import { View } from 'react-native';
import { G, Line, Path } from 'react-native-svg';

import type { Snapshot } from '../../api/types';
import { useUnits } from '../../hooks/useUser';
import { useTheme } from '../../theme';
import { formatTime, toHomeDate } from '../../utils/time';
import { convertFromGallons, formatFlow } from '../../utils/units';
import { getAxisMaximum } from './axis';
import { ChartFrame, type Plot } from './ChartFrame';
import { buildStepPaths, splitAtGaps } from './flowCurve';

type Props = { snapshot: Snapshot; height?: number };

const WINDOW_MINUTES = 30;
const WINDOW_MS = WINDOW_MINUTES * 60_000;
const MARKER_INSET = 6;

/** The flow in the 30 minutes before a shutoff, whose start is marked: the valve may not have closed. */
export function SnapshotChart({ snapshot, height = 88 }: Props) {
  const { colors } = useTheme();
  const units = useUnits();
  const startTime = Date.parse(snapshot.triggeredAt) - WINDOW_MS;
  const points = snapshot.samples.map(({ t, gpm }) => ({
    time: Date.parse(t),
    value: convertFromGallons(gpm, units),
  }));
  const peakGpm = Math.max(0, ...snapshot.samples.map(({ gpm }) => gpm));
  const shutoffDate = toHomeDate(snapshot.triggeredAt);
  const shutoffText = formatTime(shutoffDate);
  const startText = formatTime(subMinutes(shutoffDate, WINDOW_MINUTES));

  function renderCurve({ width, getY }: Plot) {
    const markerX = width - MARKER_INSET;
    const getX = (time: number) => ((time - startTime) / WINDOW_MS) * markerX;
    return (
      <>
        {splitAtGaps(points).map((segment, index) => {
          const { line, area } = buildStepPaths(segment, getX, getY);
          return (
            <G key={index}>
              <Path d={area} fill={colors.accent} fillOpacity={0.18} />
              <Path
                d={line}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </G>
          );
        })}
        <Line
          x1={markerX}
          x2={markerX}
          y2={getY(0)}
          stroke={colors.error}
          strokeWidth={2}
          strokeDasharray="4 3"
        />
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Flow in the ${WINDOW_MINUTES} minutes before the shutoff at ${shutoffText}. It peaked at ${formatFlow(peakGpm, units)}.`}
    >
      <ChartFrame
        height={height}
        axisMaximum={getAxisMaximum(points.map(({ value }) => value))}
        labels={[
          { text: startText, position: 0 },
          { text: `Shutoff began ${shutoffText}`, position: 1, color: 'error' },
        ]}
        renderMarks={renderCurve}
      />
    </View>
  );
}
