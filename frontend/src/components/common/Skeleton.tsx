import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Card } from './Card';
import { Pulse } from './Pulse';

type Props = {
  /** The height of each card that the loaded screen will show. */
  heights: readonly number[];
};

const MIN_HEIGHT_WITH_BODY = 140;

export function Skeleton({ heights }: Props) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.raised };
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.stack}
    >
      {heights.map((height, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, styles.title, fill]} />
          <View style={[styles.line, fill]} />
          {height >= MIN_HEIGHT_WITH_BODY && (
            <View style={[styles.body, fill]} />
          )}
        </Card>
      ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  card: { gap: spacing.sm, overflow: 'hidden' },
  line: { width: '65%', height: 12, borderRadius: radius.full },
  title: { width: '40%' },
  body: { flex: 1, marginTop: spacing.sm, borderRadius: radius.control },
});
