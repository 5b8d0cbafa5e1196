import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '../../theme';
import { clamp } from '../../utils/clamp';
import { Text } from './Text';
import { useAnimatedNumber } from './useAnimatedNumber';

type Props = {
  /** The filled part of the arc, clamped to 0..1. */
  fraction: number;
  value: string;
  caption: string;
  color?: ColorName;
  'aria-label'?: string;
};

const WIDTH = 200;
const HEIGHT = 156;
const STROKE_WIDTH = 14;
const RADIUS = (WIDTH - STROKE_WIDTH) / 2;
const SWEEP_RADIANS = (240 * Math.PI) / 180;

function getArcPoint(fraction: number): string {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  const center = WIDTH / 2;
  return `${center + RADIUS * Math.sin(angle)} ${center - RADIUS * Math.cos(angle)}`;
}

function getArcPath(fraction: number): string {
  const largeArcFlag = fraction * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M ${getArcPoint(0)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${getArcPoint(fraction)}`;
}

function Arc({ fraction, color }: { fraction: number; color: ColorName }) {
  const { colors } = useTheme();
  const drawnFraction = useAnimatedNumber(fraction, 700);
  if (drawnFraction <= 0) return null;
  return (
    <Path
      d={getArcPath(drawnFraction)}
      stroke={colors[color]}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      fill="none"
    />
  );
}

export function ArcGauge({
  fraction,
  value,
  caption,
  color = 'accent',
  'aria-label': ariaLabel = `${value} ${caption}`,
}: Props) {
  return (
    <View accessible role="img" aria-label={ariaLabel} style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Arc fraction={1} color="raised" />
        <Arc fraction={clamp(fraction, 0, 1)} color={color} />
      </Svg>
      <View style={styles.reading}>
        <Text variant="display">{value}</Text>
        <Text
          variant="caption"
          color="muted"
          centered
          maxFontSizeMultiplier={1.2}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { width: WIDTH, height: HEIGHT, alignSelf: 'center' },
  reading: {
    position: 'absolute',
    top: 58,
    left: 2 * STROKE_WIDTH,
    right: 2 * STROKE_WIDTH,
    alignItems: 'center',
  },
});
