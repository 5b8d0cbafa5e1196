import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

type Props = { children: string; trailing?: ReactNode };

export function SectionTitle({ children, trailing }: Props) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {children}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
});
