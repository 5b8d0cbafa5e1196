import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, shadow, spacing, useTheme } from '../../theme';
import { Touchable } from './Touchable';

type Props = ViewProps & { onPress?: () => void };

export function Card({ onPress, style, children, ...viewProps }: Props) {
  const { colors } = useTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.card }, style];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
});
