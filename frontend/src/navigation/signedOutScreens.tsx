import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { Stack } from './stack';

export function renderSignedOutScreens() {
  return (
    <>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ title: 'Mainstay', headerShown: false }}
      />
      <Stack.Screen
        name="ForgotPassword"
        component={ForgotPasswordScreen}
        options={{ title: 'Forgot password' }}
      />
      <Stack.Screen
        name="ResetPassword"
        component={ResetPasswordScreen}
        options={{ title: 'Forgot password' }}
      />
    </>
  );
}
