import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, TONES, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Makes the whole banner a button; not combined with `action`. */
  onPress?: () => void;
  action?: {
    label: string;
    onPress: () => unknown;
    loading?: boolean;
    disabled?: boolean;
  };
};

export function Banner({ tone, icon, title, message, onPress, action }: Props) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'error' ? title : undefined);
  const { foreground, container } = TONES[tone];
  const bannerStyle = [styles.banner, { backgroundColor: colors[container] }];
  const content = (
    <>
      <Icon name={icon} size={26} color={foreground} />
      <View style={styles.texts}>
        <Text variant="section" color={foreground} numberOfLines={onPress && 2}>
          {title}
        </Text>
        {!!message && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable
            disabled={action.disabled || action.loading}
            onPress={() => action.onPress()}
            style={[
              styles.action,
              { backgroundColor: colors.card },
              action.disabled && styles.disabled,
            ]}
          >
            {action.loading && <Spinner color={foreground} />}
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  ) : (
    <View role="alert" style={[bannerStyle, action && styles.topAligned]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1 },
  action: {
    minHeight: size.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  actionLabel: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
