import { useState } from 'react';

import { UsageChartCards } from '../usage/UsageChartCards';

export function DashboardUsageCharts() {
  const [date, setDate] = useState<string>();
  return <UsageChartCards date={date} onDateChange={setDate} />;
}
