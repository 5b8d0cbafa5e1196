import { isSameDay } from 'date-fns/isSameDay';

import { useHomeTime } from '../../hooks/useHomeTime';
import { useTodayUsage } from '../../hooks/useTodayUsage';
import { useUnits } from '../../hooks/useUser';
import { useOpenTab } from '../../navigation/useOpenTab';
import {
  convertFromGallons,
  formatNumber,
  formatVolumeValue,
} from '../../utils/units';
import { StatCard } from './StatCard';

export function TodayUsageCard() {
  const openTab = useOpenTab();
  const units = useUnits();
  const usage = useTodayUsage();
  const { today, toDate, formatTime } = useHomeTime();
  const cardProps = { label: 'Used today', onPress: () => openTab('Usage') };

  if (
    !usage ||
    (usage.staleSince && !isSameDay(toDate(usage.staleSince), today))
  ) {
    return <StatCard {...cardProps} value="–" detail="No reading yet" />;
  }

  const { todayGallons, usualGallonsByNow, staleSince } = usage;
  const comparison =
    usualGallonsByNow === undefined
      ? 'Since midnight'
      : `Usually ${formatNumber(convertFromGallons(usualGallonsByNow, units))} by now`;
  return (
    <StatCard
      {...cardProps}
      value={formatVolumeValue(todayGallons, units)}
      unit={units}
      detail={staleSince ? `As of ${formatTime(staleSince)}` : comparison}
    />
  );
}
