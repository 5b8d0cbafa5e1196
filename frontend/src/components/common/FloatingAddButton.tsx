import { StyleSheet } from 'react-native';

import { radius, shadow, size, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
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
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        {
          right: paddingRight,
          bottom: paddingBottom,
          backgroundColor: disabled ? colors.raised : colors.primary,
        },
      ]}
    >
      <Icon name="plus" size={28} color={disabled ? 'muted' : 'onPrimary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    width: size.field,
    height: size.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    boxShadow: shadow.floating,
  },
});
