import { useHubs, useOptionalCurrentHub } from '../hooks/useHubs';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { HomesLoadingScreen } from '../screens/HomesLoadingScreen';
import { usePendingNavigationStore } from '../stores/pendingNavigation';
import { useIsSignedIn } from '../stores/session';
import { renderAccountScreens } from './accountScreens';
import { renderHomeScreens } from './homeScreens';
import { renderSignedOutScreens } from './signedOutScreens';
import { renderInErrorBoundary, renderStackHeader, Stack } from './stack';
import { useInvitationLinks } from './useInvitationLinks';
import { usePushTaps } from './usePushTaps';

/** Offers the screens of the user's state: signed out, homes not loaded, no home, or a home. */
export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  const { hubs } = useHubs();
  const currentHub = useOptionalCurrentHub();
  const isFirstSetupPending = usePendingNavigationStore(
    (state) => state.isFirstSetupPending,
  );
  const areHomesLoaded = isSignedIn && hubs !== undefined;
  const hubId =
    areHomesLoaded && !isFirstSetupPending ? currentHub?.id : undefined;

  usePushRegistration(isSignedIn);
  usePushTaps(hubId);
  useInvitationLinks(areHomesLoaded);

  return (
    <Stack.Navigator
      screenLayout={renderInErrorBoundary}
      screenOptions={{ header: renderStackHeader }}
    >
      {!isSignedIn && renderSignedOutScreens()}
      {isSignedIn && !areHomesLoaded && (
        <Stack.Screen
          name="HomesLoading"
          component={HomesLoadingScreen}
          options={{ title: 'Mainstay' }}
        />
      )}
      {hubId !== undefined && renderHomeScreens(hubId)}
      {areHomesLoaded && renderAccountScreens(hubId !== undefined)}
    </Stack.Navigator>
  );
}
