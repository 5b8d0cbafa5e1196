import { setFirstSetupPending } from '../stores/pendingNavigation';
import { navigationRef } from './navigationRef';

/** Leaves Hub Setup or Join a home for the Dashboard of the selected home. */
export function showAddedHome(): void {
  // For a first home the tabs do not exist yet, and RootNavigator switches to them.
  setFirstSetupPending(false);
  if (navigationRef.getRootState()?.routeNames.includes('Tabs')) {
    navigationRef.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
  }
}
