import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  /** The accessible name. It should include `badgeCount`, which is not spoken. */
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
};

const MAX_BADGE_COUNT = 9;

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  badgeCount = 0,
  disabled,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <View
          aria-hidden
          style={[styles.badge, { backgroundColor: colors.error }]}
        >
          <Text variant="small" color="onError" maxFontSizeMultiplier={1}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disabled: { opacity: 0.38 },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: size.touchTarget / 2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
});
