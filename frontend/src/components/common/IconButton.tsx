import { StyleSheet, View } from 'react-native';
import { Badge, IconButton as PaperIconButton } from 'react-native-paper';

import {
  size,
  spacing,
  typography,
  useTheme,
  type ColorName,
} from '../../theme';
import type { IconName } from './Icon';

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
const BADGE_SIZE = 18;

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
    <View>
      <PaperIconButton
        icon={icon}
        iconColor={colors[color]}
        accessibilityLabel={label}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.button}
      />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badgeAnchor}>
          <Badge
            size={BADGE_SIZE}
            allowFontScaling={false}
            style={styles.badge}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Badge>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    margin: 0,
    borderRadius: size.touchTarget / 2,
  },
  badgeAnchor: {
    position: 'absolute',
    top: spacing.xs,
    left: size.touchTarget / 2,
    pointerEvents: 'none',
  },
  badge: { ...typography.small, lineHeight: BADGE_SIZE },
});
