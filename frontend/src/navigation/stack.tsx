import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashView } from '../components/navigation/CrashView';
import { StackHeader } from '../components/navigation/StackHeader';
import type { StackParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

export function renderStackHeader(props: NativeStackHeaderProps) {
  return <StackHeader {...props} />;
}

/** Confines a crash to one screen, so that its header and the tabs still lead away. */
export function renderInErrorBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={CrashView}>{children}</ErrorBoundary>
  );
}
