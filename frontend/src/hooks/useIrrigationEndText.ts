import { useIsHubReachable } from './useConnection';
import { useHomeTime } from './useHomeTime';
import { useReportedState } from './useReportedState';

/** The end time of the irrigation window in progress. Null without one, or without live state. */
export function useIrrigationEndText() {
  const isHubReachable = useIsHubReachable();
  const { formatTime } = useHomeTime();
  const irrigationUntil = useReportedState(
    (state) => state.flowLimits?.irrigationUntil,
  );
  return isHubReachable && irrigationUntil ? formatTime(irrigationUntil) : null;
}
