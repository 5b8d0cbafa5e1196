import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/images/splash-icon.png';
import { spacing, useIsHeightCompact } from '../../theme';
import { Text } from '../common';

export function Brand() {
  const isCompact = useIsHeightCompact();
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <Image
        aria-hidden
        source={appIcon}
        style={isCompact ? styles.smallIcon : styles.icon}
      />
      <Text role="heading" variant="brand">
        Mainstay
      </Text>
      {!isCompact && (
        <Text variant="bodyLarge" color="muted">
          See your home&apos;s water, and stop a leak from anywhere.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: 64, height: 64, marginBottom: spacing.xs },
  smallIcon: { width: 48, height: 48 },
});
