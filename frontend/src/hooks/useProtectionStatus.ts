import {
  getProtectionStatus,
  type ProtectionStatus,
} from '../utils/protectionStatus';
import { useCurrentHub } from './useHubs';
import { useNow } from './useNow';
import { useReportedState } from './useReportedState';
import { useUnits } from './useUser';

export function useProtectionStatus(): ProtectionStatus | undefined {
  const { utcOffsetMinutes } = useCurrentHub();
  const units = useUnits();
  const now = useNow(60_000);
  return useReportedState((state) =>
    getProtectionStatus(state, { now, units, utcOffsetMinutes }),
  );
}
