import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useLayout } from '../../theme';

type Props = { list: ReactNode; detail: ReactNode };

/** Two panes that scroll independently on a tablet; only `list` on a phone. */
export function ListDetail({ list, detail }: Props) {
  const { isTablet } = useLayout();
  return (
    <View style={styles.row}>
      <View style={isTablet ? styles.listPane : styles.fill}>{list}</View>
      {isTablet && <View style={styles.detailPane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: '50%', maxWidth: 460 },
  // Both panes pad their own edges; the overlap leaves one gutter between them.
  detailPane: { flex: 1, marginLeft: -spacing.xl },
});
