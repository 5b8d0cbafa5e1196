import { StyleSheet } from 'react-native';

import { radius, size, spacing, useTheme } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for an independent choice. */
  role?: 'radio' | 'checkbox';
  'aria-label'?: string;
  disabled?: boolean;
};

export function FilterChip({
  label,
  selected,
  role = 'radio',
  ...touchableProps
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={selected}
      style={[
        styles.chip,
        { borderColor: selected ? colors.primary : colors.outline },
        selected && { backgroundColor: colors.primary },
      ]}
    >
      <Text variant="captionStrong" color={selected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.full,
  },
});
