import { useIsHubReachable } from '../../hooks/useConnection';
import { useReportedState } from '../../hooks/useReportedState';
import { useUnits } from '../../hooks/useUser';
import { formatFlowValue } from '../../utils/units';
import { ArcGauge } from '../common';

const DEFAULT_FULL_SCALE_GPM = 10;

/** The live flow, on an arc that is full at the flow limit. */
export function FlowGauge() {
  const units = useUnits();
  const isHubReachable = useIsHubReachable();
  const flowGpm = useReportedState((state) => state.flowGpm) ?? 0;
  const fullScaleGpm =
    useReportedState(({ settings }) => settings?.maxFlowGpm) ??
    DEFAULT_FULL_SCALE_GPM;

  if (!isHubReachable) {
    return (
      <ArcGauge
        fraction={0}
        value="–"
        caption="no live flow"
        aria-label="No live flow"
      />
    );
  }
  return (
    <ArcGauge
      fraction={flowGpm / fullScaleGpm}
      value={formatFlowValue(flowGpm, units)}
      caption={`${units === 'L' ? 'liters' : 'gallons'} per minute`}
    />
  );
}
