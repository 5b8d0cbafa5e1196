import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useTheme } from '../../theme';
import { PaperIcon } from './Icon';
import { KeyboardAvoider } from './KeyboardAvoider';
import { useSheetStore } from './sheetStore';
import { ToastHost } from './ToastHost';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: (props) => <PaperIcon {...props} />,
};

/**
 * Hosts sheets and toasts, and keeps every screen and sheet above the keyboard.
 * Sheets see only the contexts that enclose this provider.
 */
export function UiProvider({ children }: { children: ReactNode }) {
  const { paper } = useTheme();
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  return (
    <KeyboardAvoider>
      <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
        <View collapsable={false} aria-hidden={isSheetOpen} style={{ flex: 1 }}>
          {children}
        </View>
      </PaperProvider>
      <ToastHost />
    </KeyboardAvoider>
  );
}
