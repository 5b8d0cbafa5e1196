import { Button, ErrorState, Screen, Skeleton } from '../components/common';
import { signOut } from '../connection/session';
import { useHubs } from '../hooks/useHubs';
import { getErrorText } from '../utils/errorText';

/** Shown after signing in, until the list of homes has loaded once. */
export function HomesLoadingScreen() {
  const { error, isRetrying, refetch } = useHubs();

  if (!error) {
    return (
      <Screen>
        <Skeleton heights={[282, 100, 64]} />
      </Screen>
    );
  }
  return (
    <Screen
      width="form"
      footer={<Button label="Sign out" variant="text" onPress={signOut} />}
    >
      <ErrorState
        title="Couldn't load your homes"
        message={getErrorText(error)}
        onRetry={refetch}
        isRetrying={isRetrying}
      />
    </Screen>
  );
}
