import {
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';

import { refreshHubQueries } from '../api/queryClient';
import { Screen, Skeleton } from '../components/common';
import { QueryView } from '../components/connection/QueryView';
import { UsageCards } from '../components/usage/UsageCards';
import { useCurrentHub } from '../hooks/useHubs';
import { useDailyUsage } from '../hooks/useUsage';
import type { RouteOf, TabParamList } from '../navigation/types';

export function UsageScreen() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Usage'>>();
  const { params } = useRoute<RouteOf<'Usage'>>();
  const hub = useCurrentHub();
  return (
    <Screen width="wide" onRefresh={() => refreshHubQueries(hub.id)}>
      <QueryView
        query={useDailyUsage()}
        skeleton={<Skeleton heights={[80, 220, 196]} />}
      >
        {({ buckets }) => (
          <UsageCards
            days={buckets}
            date={params?.date}
            onDateChange={(date) => navigation.setParams({ date })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
