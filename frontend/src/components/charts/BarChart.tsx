import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';

import { getAxisMaximum } from './axis';
import { Bars } from './Bars';
import { BarSelector } from './BarSelector';
import { ChartFrame } from './ChartFrame';
import { ChartTooltip } from './ChartTooltip';
import type { AxisLabel } from './HorizontalAxis';

type Props = {
  /** One value per bar, in display units. Null leaves a gap. */
  values: (number | null)[];
  labels: AxisLabel[];
  height: number;
  /** The accessible name. */
  summary: string;
  /** Returns the text that is spoken for a bar, and shown while dragging over it. */
  describeBar: (index: number) => string;
  selectedIndex: number | undefined;
  onSelect: (index: number) => void;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function BarChart({
  values,
  labels,
  height,
  summary,
  describeBar,
  selectedIndex,
  onSelect,
}: Props) {
  const [draggedIndex, setDraggedIndex] = useState<number>();

  function adjustSelection({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const index = selectedIndex === undefined ? 0 : selectedIndex + step;
    if (index >= 0 && index < values.length) onSelect(index);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={values.length - 1}
      aria-valuenow={selectedIndex ?? 0}
      aria-valuetext={describeBar(selectedIndex ?? 0)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustSelection}
    >
      <ChartFrame
        height={height}
        axisMaximum={getAxisMaximum(values)}
        labels={labels}
        renderMarks={(plot) => (
          <Bars
            plot={plot}
            values={values}
            selectedIndex={draggedIndex ?? selectedIndex}
          />
        )}
        renderOverlay={({ width }) => (
          <>
            {draggedIndex !== undefined && (
              <ChartTooltip
                text={describeBar(draggedIndex)}
                position={(draggedIndex + 0.5) / values.length}
              />
            )}
            <BarSelector
              width={width}
              barCount={values.length}
              onDrag={setDraggedIndex}
              onSelect={onSelect}
            />
          </>
        )}
      />
    </View>
  );
}
