import { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import type { Plot } from './ChartFrame';

type Props = {
  plot: Plot;
  values: (number | null)[];
  selectedIndex: number | undefined;
};

const BAR_WIDTH_RATIO = 0.68;
const MAX_CORNER_RADIUS = 3;
/** Distinguishes a recorded zero from a gap. */
const MIN_BAR_HEIGHT = 2;
const MIN_HIGHLIGHT_WIDTH = 9;

export function Bars({ plot, values, selectedIndex }: Props) {
  const { colors } = useTheme();
  const slotWidth = plot.width / values.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const highlightWidth = Math.max(slotWidth, MIN_HIGHLIGHT_WIDTH);
  const baseline = plot.getY(0);
  const getCenter = (index: number) => (index + 0.5) * slotWidth;

  return (
    <>
      {selectedIndex !== undefined && (
        <Rect
          x={getCenter(selectedIndex) - highlightWidth / 2}
          width={highlightWidth}
          height={baseline}
          rx={MAX_CORNER_RADIUS}
          fill={colors.pressed}
        />
      )}
      {values.map((value, index) => {
        if (value === null) return null;
        const height = Math.max(baseline - plot.getY(value), MIN_BAR_HEIGHT);
        return (
          <Rect
            key={index}
            testID="bar"
            x={getCenter(index) - barWidth / 2}
            y={baseline - height}
            width={barWidth}
            height={height}
            rx={Math.min(barWidth / 2, height / 2, MAX_CORNER_RADIUS)}
            fill={index === selectedIndex ? colors.text : colors.accent}
            fillOpacity={value === 0 ? 0.45 : 1}
          />
        );
      })}
    </>
  );
}
