import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { EmptyState, Screen } from '../common';

export function CrashView({ resetErrorBoundary }: FallbackProps) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="warning"
          title="Something went wrong"
          message="This is a problem in the app. Your hub works on its own and isn't affected."
          action={{
            label: 'Try again',
            icon: 'refresh',
            onPress: resetErrorBoundary,
          }}
        />
      </Screen>
    </View>
  );
}
