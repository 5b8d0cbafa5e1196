import { ListRow, RowGroup, Screen, Skeleton } from '../components/common';
import { QueryView } from '../components/connection/QueryView';
import { PushStatusBanner } from '../components/push/PushStatusBanner';
import { Footnote } from '../components/settings/Footnote';
import { PreferenceList } from '../components/settings/notifications/PreferenceList';
import { useCurrentHub } from '../hooks/useHubs';
import { useNotificationPreferences } from '../hooks/useNotificationPreferences';
import { usePushStatus } from '../hooks/usePushStatus';

export function NotificationSettingsScreen() {
  const { name } = useCurrentHub();
  const pushStatus = usePushStatus();
  const query = useNotificationPreferences();
  return (
    <Screen onRefresh={query.refetch}>
      <PushStatusBanner />
      {pushStatus === 'granted' && (
        <RowGroup>
          <ListRow
            icon="bell-check"
            tone="success"
            title="Notifications are on"
            subtitle="This phone allows them from Mainstay"
          />
        </RowGroup>
      )}
      <QueryView
        query={query}
        skeleton={<Skeleton heights={[130, 260, 260]} />}
      >
        {(preferences) => (
          <>
            <PreferenceList preferences={preferences} />
            <Footnote>
              {`These choices are just for you, at ${name}. Every alert still appears in the app.`}
            </Footnote>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
