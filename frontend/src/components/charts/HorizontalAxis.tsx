import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme';
import { AxisText } from './AxisText';

export type AxisLabel = {
  text: string;
  /** 0 at the start of the axis and 1 at its end. */
  position: number;
  color?: ColorName;
};

const INNER_LABEL_WIDTH = 64;

/** Aligns the first and last of `labels` to the edges and centers the rest on their positions. */
export function HorizontalAxis({ labels }: { labels: AxisLabel[] }) {
  return (
    <View style={styles.axis}>
      {labels.map(({ text, position, color = 'muted' }, index) => (
        <AxisText
          key={index}
          color={color}
          style={
            index > 0 &&
            index < labels.length - 1 && [
              styles.innerLabel,
              { left: `${position * 100}%` },
            ]
          }
        >
          {text}
        </AxisText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  innerLabel: {
    position: 'absolute',
    width: INNER_LABEL_WIDTH,
    marginLeft: -INNER_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
