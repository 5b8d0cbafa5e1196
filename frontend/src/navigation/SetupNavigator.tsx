import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { SetupClaimScreen } from '../screens/SetupClaimScreen';
import { SetupIntroScreen } from '../screens/SetupIntroScreen';
import { SetupNameScreen } from '../screens/SetupNameScreen';
import { SetupScanScreen } from '../screens/SetupScanScreen';
import { SetupSerialScreen } from '../screens/SetupSerialScreen';
import { setFirstSetupPending } from '../stores/pendingNavigation';
import { renderStackHeader } from './stack';
import type { SetupParamList } from './types';

const Setup = createNativeStackNavigator<SetupParamList>();

export function SetupNavigator() {
  useEffect(() => () => setFirstSetupPending(false), []);
  return (
    <Setup.Navigator
      screenOptions={{ header: renderStackHeader, title: 'Set up your hub' }}
    >
      <Setup.Screen name="SetupIntro" component={SetupIntroScreen} />
      <Setup.Screen name="SetupScan" component={SetupScanScreen} />
      <Setup.Screen name="SetupSerial" component={SetupSerialScreen} />
      <Setup.Screen name="SetupClaim" component={SetupClaimScreen} />
      <Setup.Screen name="SetupName" component={SetupNameScreen} />
    </Setup.Navigator>
  );
}
