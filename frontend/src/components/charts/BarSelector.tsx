import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '../../utils/clamp';

type Props = {
  width: number;
  barCount: number;
  /** Receives the index under the finger, and undefined when the drag ends. */
  onDrag: (index: number | undefined) => void;
  onSelect: (index: number) => void;
};

const TOUCH_SLOP = 8;

/**
 * Covers the plot and selects a bar by tap or horizontal drag. A touch that moves vertically
 * first is left to the enclosing scroll view.
 */
export function BarSelector({ width, barCount, onDrag, onSelect }: Props) {
  const getIndex = (x: number) =>
    clamp(Math.floor((x / width) * barCount), 0, barCount - 1);

  const drag = Gesture.Pan()
    .withTestId(`drag-${barCount}-bars`)
    .runOnJS(true)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onUpdate(({ x }) => onDrag(getIndex(x)))
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) onSelect(getIndex(x));
    })
    .onFinalize(() => onDrag(undefined));
  const tap = Gesture.Tap()
    .withTestId(`tap-${barCount}-bars`)
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) onSelect(getIndex(x));
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
