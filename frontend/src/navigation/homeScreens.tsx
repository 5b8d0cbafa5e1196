import { AddDeviceScreen } from '../screens/AddDeviceScreen';
import { AlertsScreen } from '../screens/AlertsScreen';
import { DeviceDetailScreen } from '../screens/DeviceDetailScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { EventDetailScreen } from '../screens/EventDetailScreen';
import { HomeSettingsScreen } from '../screens/HomeSettingsScreen';
import { IrrigationScheduleScreen } from '../screens/IrrigationScheduleScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';
import { RemoteAccessScreen } from '../screens/RemoteAccessScreen';
import { SystemSettingsScreen } from '../screens/SystemSettingsScreen';
import { TimeZoneScreen } from '../screens/TimeZoneScreen';
import { ValveSettingsScreen } from '../screens/ValveSettingsScreen';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of the selected home. All but the tabs close when `hubId` changes. */
export function renderHomeScreens(hubId: string) {
  return (
    <>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{ headerShown: false }}
      />
      <Stack.Group navigationKey={hubId}>
        <Stack.Screen
          name="Alerts"
          component={AlertsScreen}
          options={{ title: 'Alerts' }}
        />
        <Stack.Screen
          name="EventDetail"
          component={EventDetailScreen}
          options={{ title: 'Event' }}
        />
        <Stack.Screen
          name="Devices"
          component={DevicesScreen}
          options={{ title: 'Devices' }}
        />
        <Stack.Screen
          name="DeviceDetail"
          component={DeviceDetailScreen}
          options={{ title: 'Device' }}
        />
        <Stack.Screen
          name="AddDevice"
          component={AddDeviceScreen}
          options={{ title: 'Add Device' }}
        />
        <Stack.Screen
          name="ValveSettings"
          component={ValveSettingsScreen}
          options={{ title: 'Valve' }}
        />
        <Stack.Screen
          name="IrrigationSchedule"
          component={IrrigationScheduleScreen}
          options={{ title: 'Irrigation schedule' }}
        />
        <Stack.Screen
          name="SystemSettings"
          component={SystemSettingsScreen}
          options={{ title: 'System' }}
        />
        <Stack.Screen
          name="TimeZone"
          component={TimeZoneScreen}
          options={{ title: 'Time zone' }}
        />
        <Stack.Screen
          name="NotificationSettings"
          component={NotificationSettingsScreen}
          options={{ title: 'Notifications' }}
        />
        <Stack.Screen
          name="RemoteAccess"
          component={RemoteAccessScreen}
          options={{ title: 'Remote access' }}
        />
        <Stack.Screen
          name="Members"
          component={MembersScreen}
          options={{ title: 'Members' }}
        />
        <Stack.Screen
          name="HomeSettings"
          component={HomeSettingsScreen}
          options={{ title: 'Home' }}
        />
      </Stack.Group>
    </>
  );
}
