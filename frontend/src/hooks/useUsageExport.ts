import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { getUsage } from '../api/usage';
import { getServices } from '../services';
import { getErrorText } from '../utils/errorText';
import { showToast } from '../utils/toast';
import { buildUsageCsv } from '../utils/usageCsv';
import { useHomeTime } from './useHomeTime';
import { useCurrentHub } from './useHubs';
import { useUnits } from './useUser';

/** Opens the share sheet with the last 90 days of hourly usage as a CSV file. */
export function useUsageExport() {
  const hub = useCurrentHub();
  const units = useUnits();
  const { today } = useHomeTime();
  return useMutation({
    async mutationFn() {
      const { buckets } = await getUsage(hub.id, { granularity: 'hour' });
      await getServices().sharing.shareFile({
        name: `mainstay-usage-${format(today, 'yyyy-MM-dd')}.csv`,
        mimeType: 'text/csv',
        content: buildUsageCsv(buckets, units),
      });
    },
    onError: (error) =>
      showToast('error', "Couldn't export your usage", getErrorText(error)),
  });
}
