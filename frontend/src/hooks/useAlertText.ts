import type { Valve } from '../api/types';
import { describeAlert } from '../utils/alertText';
import type { HomeAlert } from '../utils/derivedAlerts';
import { getEventStyle } from '../utils/eventTypes';
import { joinParts } from '../utils/text';
import { formatDayAndTime, toHomeDate } from '../utils/time';
import { getValvePhase } from '../utils/valveText';
import { useIsHubReachable } from './useConnection';
import { useHomeTime, type HomeTime } from './useHomeTime';
import { useReportedState } from './useReportedState';
import { useUnits } from './useUser';

function describeWaterSupply(
  valve: Valve | null,
  isLive: boolean,
  time: HomeTime,
): string {
  if (!valve) return 'Shut off the water by hand';
  switch (getValvePhase(valve)) {
    case 'closed':
      if (valve.changedAt) {
        return `Water was shut off ${time.formatOccurrence(valve.changedAt)}`;
      }
      return isLive ? 'The water is off' : 'The water was off when last seen';
    case 'closing':
      return isLive
        ? 'Shutting off the water…'
        : 'Water may still be on – the valve was closing when last seen';
    case 'fault':
      return 'Water may still be on – shut it off by hand';
    default:
      return isLive ? 'The water is on' : 'The water was on when last seen';
  }
}

/** An alert in the user's words. The summary of a critical alert says whether the water is off. */
export function useAlertText(alert: HomeAlert) {
  const { event } = alert;
  const units = useUnits();
  const time = useHomeTime();
  const isHubReachable = useIsHubReachable();
  const valve = useReportedState((state) => state.valve);
  const deviceStatus = useReportedState(
    ({ devices }) => devices.find(({ id }) => id === event.deviceId)?.status,
  );

  const text = describeAlert(alert, {
    units,
    deviceStatus: isHubReachable ? deviceStatus : undefined,
    formatInstant: time.formatInlineDayAndTime,
  });
  const subtitle = joinParts(
    alert.isDerived
      ? 'From your hub'
      : formatDayAndTime(toHomeDate(alert.event.createdAt), time.today),
    text.reading,
  );
  const style = getEventStyle(event);
  const isSupplyKnown = event.severity === 'critical' && valve !== undefined;
  return {
    title: text.title,
    subtitle,
    summary: isSupplyKnown
      ? describeWaterSupply(valve, isHubReachable, time)
      : (text.summary ?? subtitle),
    explanation: text.explanation,
    icon: text.icon ?? style.icon,
    tone: style.tone,
  };
}
