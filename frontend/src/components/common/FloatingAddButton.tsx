import { FAB } from 'react-native-paper';

import { useTheme } from '../../theme';
import { useScreenPadding } from './useScreenPadding';

type Props = {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

export function FloatingAddButton({ label, onPress, disabled }: Props) {
  const { colors } = useTheme();
  const { paddingRight, paddingBottom } = useScreenPadding();
  return (
    <FAB
      icon="plus"
      color={disabled ? colors.muted : colors.onPrimary}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{
        position: 'absolute',
        right: paddingRight,
        bottom: paddingBottom,
        backgroundColor: disabled ? colors.raised : colors.primary,
      }}
    />
  );
}
