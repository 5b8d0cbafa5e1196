import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useCurrentHub } from '../../hooks/useHubs';
import { useLayout } from '../../theme';
import { CrashView } from './CrashView';

/** Removes the inset that the tab bar covers, and remounts the tab when the home changes. */
export function TabScene({ children }: { children: ReactNode }) {
  const hub = useCurrentHub();
  const insets = useSafeAreaInsets();
  const coveredEdge = useLayout().isTablet ? 'left' : 'bottom';
  return (
    <SafeAreaInsetsContext value={{ ...insets, [coveredEdge]: 0 }}>
      <ErrorBoundary key={hub.id} FallbackComponent={CrashView}>
        {children}
      </ErrorBoundary>
    </SafeAreaInsetsContext>
  );
}
