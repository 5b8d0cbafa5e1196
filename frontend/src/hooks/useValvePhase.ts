import { getValvePhase, type ValvePhase } from '../utils/valveText';
import { useReportedState } from './useReportedState';

/** Null when no valve is paired; undefined when the hub has reported nothing. */
export function useValvePhase(): ValvePhase | null | undefined {
  return useReportedState(({ valve }) => valve && getValvePhase(valve));
}
