import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '../components/navigation/TabBar';
import { TabHeader } from '../components/navigation/TabHeader';
import { TabScene } from '../components/navigation/TabScene';
import { PushOfferSheet } from '../components/push/PushOfferSheet';
import { CycleScreen } from '../screens/CycleScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { EventsScreen } from '../screens/EventsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { UsageScreen } from '../screens/UsageScreen';
import { useLayout } from '../theme';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { isTablet } = useLayout();
  return (
    <>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        screenOptions={{
          header: (props) => <TabHeader {...props} />,
          tabBarPosition: isTablet ? 'left' : 'bottom',
        }}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
        <Tab.Screen name="Usage" component={UsageScreen} />
        <Tab.Screen name="Cycle" component={CycleScreen} />
        <Tab.Screen name="Events" component={EventsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <PushOfferSheet />
    </>
  );
}
