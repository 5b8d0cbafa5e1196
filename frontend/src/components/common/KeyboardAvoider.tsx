import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useIsKeyboardVisible, useTheme } from '../../theme';

/**
 * Ends `children` at the top of the keyboard, which covers the bottom inset. Android needs the
 * padding too, because an edge-to-edge window is not resized.
 */
export function KeyboardAvoider({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <SafeAreaInsetsContext
        value={isKeyboardVisible ? { ...insets, bottom: 0 } : insets}
      >
        {/* An absolutely positioned child would ignore the padding of its parent. */}
        <View style={styles.fill}>{children}</View>
      </SafeAreaInsetsContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
