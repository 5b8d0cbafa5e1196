import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/images/splash-icon.png';
import { spacing } from '../../theme';
import { Text } from '../common';

export function Brand() {
  return (
    <View style={styles.brand}>
      <Image aria-hidden source={appIcon} style={styles.icon} />
      <Text role="heading" variant="brand" maxFontSizeMultiplier={1.5}>
        Mainstay
      </Text>
      <Text variant="bodyLarge" color="muted">
        See your home&apos;s water, and stop a leak from anywhere.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { gap: spacing.sm },
  icon: { width: 64, height: 64, marginBottom: spacing.xs },
});
