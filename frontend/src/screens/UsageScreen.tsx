import {
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';

import { refreshHubQueries } from '../api/queryClient';
import { Screen, Skeleton, TwoColumns } from '../components/common';
import { QueryView } from '../components/connection/QueryView';
import { LastShutoffCard } from '../components/usage/LastShutoffCard';
import { UsageChartCards } from '../components/usage/UsageChartCards';
import { UsageExportCard } from '../components/usage/UsageExportCard';
import { UsageTotalsCard } from '../components/usage/UsageTotalsCard';
import { useCurrentHub } from '../hooks/useHubs';
import { useDailyUsage } from '../hooks/useUsage';
import type { RouteOf, TabParamList } from '../navigation/types';
import { useLayout } from '../theme';
import { isRecorded } from '../utils/usage';

export function UsageScreen() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Usage'>>();
  const { params } = useRoute<RouteOf<'Usage'>>();
  const hub = useCurrentHub();
  const { isTablet } = useLayout();
  return (
    <Screen width="wide" onRefresh={() => refreshHubQueries(hub.id)}>
      <QueryView
        query={useDailyUsage()}
        skeleton={<Skeleton heights={[80, 220, 196]} />}
      >
        {({ buckets }) => (
          <TwoColumns
            rightRatio={0.62}
            left={
              <>
                {!isTablet && <UsageTotalsCard />}
                <UsageChartCards
                  date={params?.date}
                  onDateChange={(date) => navigation.setParams({ date })}
                />
              </>
            }
            right={
              <>
                {isTablet && <UsageTotalsCard />}
                <LastShutoffCard />
                {buckets.some(isRecorded) && <UsageExportCard />}
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
