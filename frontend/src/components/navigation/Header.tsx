import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, spacing, useLayout, useTheme } from '../../theme';
import { Text } from '../common';

type Props = { leading?: ReactNode; children: ReactNode; trailing?: ReactNode };

/** Centers `children` between the two sides for as long as they fit. */
export function Header({ leading, children, trailing }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const edge = useLayout().isTablet ? spacing.md : spacing.xs;
  const sideWidth = size.touchTarget * (trailing ? 2 : 1);
  return (
    <View
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left + edge,
        paddingRight: insets.right + edge,
        backgroundColor: colors.background,
      }}
    >
      <View style={styles.row}>
        <View style={[styles.leading, { flexBasis: sideWidth }]}>
          {leading}
        </View>
        <View style={styles.title}>{children}</View>
        <View style={[styles.trailing, { flexBasis: sideWidth }]}>
          {trailing}
        </View>
      </View>
    </View>
  );
}

export function HeaderTitle({ children }: { children: ReactNode }) {
  return (
    <Text
      role="heading"
      variant="title"
      numberOfLines={1}
      maxFontSizeMultiplier={1.4}
      style={styles.title}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.header, flexDirection: 'row', alignItems: 'center' },
  // The leading side gives up its spare width before the title is truncated.
  leading: { flexGrow: 1, flexShrink: 1000, minWidth: size.touchTarget },
  title: { flexShrink: 1 },
  trailing: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
