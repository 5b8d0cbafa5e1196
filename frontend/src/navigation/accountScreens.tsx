import { AccountScreen } from '../screens/AccountScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { JoinHomeScreen } from '../screens/JoinHomeScreen';
import { SetupNavigator } from './SetupNavigator';
import { Stack } from './stack';

/** The screens that need no home. They close when the user gains a first or loses the last one. */
export function renderAccountScreens(hasHome: boolean) {
  return (
    <Stack.Group navigationKey={hasHome ? 'withHome' : 'withoutHome'}>
      <Stack.Screen
        name="HubSetup"
        component={SetupNavigator}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="JoinHome"
        component={JoinHomeScreen}
        options={{ title: 'Join a home' }}
      />
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        options={{ title: 'Account' }}
      />
      <Stack.Screen
        name="ChangePassword"
        component={ChangePasswordScreen}
        options={{ title: 'Change password' }}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: 'Delete account' }}
      />
    </Stack.Group>
  );
}
