import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../../theme';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children: ReactNode;
};

/** A pressable area, by default a button, with a ripple on Android and a highlight on iOS. */
export function Touchable({ children, ...rippleProps }: Props) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      // Clips the ripple to the corner radius.
      borderless
      role="button"
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...rippleProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
