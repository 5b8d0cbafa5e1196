import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useTheme } from '../../theme';
import { useSheetStore } from './sheetStore';
import { ToastHost } from './ToastHost';

/**
 * Hosts sheets and toasts, and keeps every screen and sheet above the keyboard.
 * Sheets see only the contexts that enclose this provider.
 */
export function UiProvider({ children }: { children: ReactNode }) {
  const { colors, paper } = useTheme();
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={styles.fill}>
        <PaperProvider theme={paper}>
          <View
            collapsable={false}
            aria-hidden={isSheetOpen}
            style={styles.fill}
          >
            {children}
          </View>
        </PaperProvider>
      </View>
      <ToastHost />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
