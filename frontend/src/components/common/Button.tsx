import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radius, size, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Palette = { label: ColorName; fill?: ColorName; border?: ColorName };

const PALETTES = {
  filled: { label: 'onPrimary', fill: 'primary' },
  tonal: { label: 'primary', fill: 'primaryContainer' },
  outlined: { label: 'text', border: 'outline' },
  danger: { label: 'onError', fill: 'error' },
  dangerOutlined: { label: 'error', border: 'outline' },
  text: { label: 'primary' },
} satisfies Record<string, Palette>;

export type ButtonVariant = keyof typeof PALETTES;

type Props = {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

function getPalette(variant: ButtonVariant, isMuted: boolean): Palette {
  if (!isMuted) return PALETTES[variant];
  return { label: 'muted', fill: variant === 'text' ? undefined : 'raised' };
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  loading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  style,
}: Props) {
  const { colors } = useTheme();
  const palette = getPalette(variant, disabled && !loading);
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        palette.fill && { backgroundColor: colors[palette.fill] },
        palette.border && {
          borderWidth: 1,
          borderColor: colors[palette.border],
        },
        style,
      ]}
    >
      {loading && <Spinner color={palette.label} />}
      {!loading && icon && <Icon name={icon} size={20} color={palette.label} />}
      <Text variant="label" color={palette.label} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
