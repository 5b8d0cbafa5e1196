import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../theme';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A pressable area, by default a button, with Material's pressed state layer. */
export function Touchable({ style, children, ...pressableProps }: Props) {
  const { colors } = useTheme();
  const { borderRadius } = StyleSheet.flatten(style) ?? {};
  return (
    <Pressable role="button" {...pressableProps} style={style}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && !pressableProps.disabled && (
            <View
              style={[
                styles.stateLayer,
                { borderRadius, backgroundColor: colors.pressed },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  stateLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
