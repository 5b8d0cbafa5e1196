import { useNow } from './useNow';
import { useReportedState } from './useReportedState';

/** The pause of the flow limits that is in progress, or null. Updates every second. */
export function usePauseCountdown() {
  const pausedUntil = useReportedState(
    (state) => state.flowLimits?.pausedUntil,
  );
  const now = useNow();
  if (!pausedUntil) return null;
  const remainingMs = Date.parse(pausedUntil) - now;
  return remainingMs > 0 ? { pausedUntil, remainingMs } : null;
}
