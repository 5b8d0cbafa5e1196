import { useNavigation } from '@react-navigation/native';

import { useCurrentHub, useIsOwner } from '../../hooks/useHubs';
import { usePushStatus } from '../../hooks/usePushStatus';
import { useReportedState } from '../../hooks/useReportedState';
import { useUser } from '../../hooks/useUser';
import { formatTimeZone } from '../../utils/timeZones';
import { ListRow, RowGroup, SectionTitle } from '../common';
import { MembersSummaryRow } from './members/MembersSummaryRow';
import { SETTINGS_PAGE_TITLES, type SettingsPage } from './settingsPages';
import { UNIT_LABELS } from './system/UnitsCard';
import { ValveSummaryRow } from './valve/ValveSummaryRow';

type Props = {
  /** The page shown beside the list, on a tablet. */
  selectedPage?: SettingsPage;
  onSelect: (page: SettingsPage) => void;
};

export function SettingsList({ selectedPage, onSelect }: Props) {
  const navigation = useNavigation();
  const hub = useCurrentHub();
  const isOwner = useIsOwner();
  const user = useUser();
  const pushStatus = usePushStatus();
  const deviceCount = useReportedState((state) => state.devices.length);
  const isPushOff = !!pushStatus && pushStatus !== 'granted';

  const getRowProps = (page: SettingsPage) => ({
    title: SETTINGS_PAGE_TITLES[page],
    selected: page === selectedPage,
    onPress: () => onSelect(page),
  });

  return (
    <>
      <SectionTitle>Your water</SectionTitle>
      <RowGroup>
        <ValveSummaryRow {...getRowProps('ValveSettings')} />
        <ListRow
          {...getRowProps('SystemSettings')}
          icon="tune-variant"
          subtitle={`${UNIT_LABELS[user.units]} · ${formatTimeZone(hub.timezone)}`}
        />
        <ListRow
          icon="access-point"
          title="Devices"
          subtitle={
            deviceCount === undefined
              ? undefined
              : `${deviceCount || 'None'} paired`
          }
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      <SectionTitle>Your home</SectionTitle>
      <RowGroup>
        <ListRow
          {...getRowProps('HomeSettings')}
          icon="home"
          subtitle={hub.name}
        />
        {isOwner && <MembersSummaryRow {...getRowProps('Members')} />}
        {isOwner && (
          <ListRow
            {...getRowProps('RemoteAccess')}
            icon="cloud"
            subtitle={hub.remoteEnabled ? 'On' : 'Off'}
          />
        )}
      </RowGroup>
      <SectionTitle>You</SectionTitle>
      <RowGroup>
        <ListRow
          {...getRowProps('NotificationSettings')}
          icon={isPushOff ? 'bell-off' : 'bell'}
          tone={isPushOff ? 'warning' : 'primary'}
          subtitle={pushStatus && `${isPushOff ? 'Off' : 'On'} for this phone`}
        />
        <ListRow
          {...getRowProps('Account')}
          icon="account"
          subtitle={user.email}
        />
      </RowGroup>
    </>
  );
}
