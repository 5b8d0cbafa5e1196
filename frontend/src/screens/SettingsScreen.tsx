import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListDetail, Screen } from '../components/common';
import { HubOfflineBanner } from '../components/connection/HubOfflineBanner';
import { SettingsList } from '../components/settings/SettingsList';
import type { SettingsPage } from '../components/settings/settingsPages';
import { SettingsPane } from '../components/settings/SettingsPane';
import { useHubPolling } from '../hooks/useHubPolling';
import { useLayout } from '../theme';
import { AccountScreen } from './AccountScreen';
import { HomeSettingsScreen } from './HomeSettingsScreen';
import { MembersScreen } from './MembersScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { RemoteAccessScreen } from './RemoteAccessScreen';
import { SystemSettingsScreen } from './SystemSettingsScreen';
import { ValveSettingsScreen } from './ValveSettingsScreen';

const PAGE_SCREENS = {
  ValveSettings: ValveSettingsScreen,
  SystemSettings: SystemSettingsScreen,
  NotificationSettings: NotificationSettingsScreen,
  RemoteAccess: RemoteAccessScreen,
  Members: MembersScreen,
  HomeSettings: HomeSettingsScreen,
  Account: AccountScreen,
};

export function SettingsScreen() {
  const navigation = useNavigation();
  const refreshHub = useHubPolling();
  const { isTablet } = useLayout();
  const [selectedPage, selectPage] = useState<SettingsPage>('ValveSettings');

  // ValveSettings stays mounted, so that selecting another page keeps typed limits.
  const mountedPages = new Set<SettingsPage>(['ValveSettings', selectedPage]);
  return (
    <ListDetail
      list={
        <Screen onRefresh={refreshHub}>
          {!isTablet && <HubOfflineBanner />}
          <SettingsList
            selectedPage={isTablet ? selectedPage : undefined}
            onSelect={(page) =>
              isTablet ? selectPage(page) : navigation.navigate(page)
            }
          />
        </Screen>
      }
      detail={[...mountedPages].map((page) => {
        const PageScreen = PAGE_SCREENS[page];
        return (
          <SettingsPane key={page} page={page} hidden={page !== selectedPage}>
            <PageScreen />
          </SettingsPane>
        );
      })}
    />
  );
}
