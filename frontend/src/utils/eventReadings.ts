import type { HubEvent, Units } from '../api/types';
import { buildReading, type Reading } from './readings';
import { formatPercent } from './text';
import { formatDuration } from './time';
import { formatFlow, formatTemperature, formatVolume } from './units';

/** Returns the measurements and limits that `event` carries, in the user's units. */
export function getEventReadings(
  { payload }: HubEvent,
  units: Units,
  formatHomeTime: (time: string) => string,
): Reading[] {
  const toFlow = (gpm: number) => formatFlow(gpm, units);
  const toVolume = (gallons: number) => formatVolume(gallons, units);
  return [
    ...buildReading('Flow', payload.flowGpm, toFlow),
    ...buildReading('Flow limit', payload.maxFlowGpm, toFlow),
    ...buildReading('Time limit', payload.maxDurationMin, formatDuration),
    ...buildReading('Shutoff due', payload.shutoffAt, formatHomeTime),
    ...buildReading('Running since', payload.since, formatHomeTime),
    ...buildReading('Estimated per day', payload.gallonsPerDay, toVolume),
    ...buildReading('Water used', payload.gallons, toVolume),
    ...buildReading('Battery', payload.battery, formatPercent),
    ...buildReading('Salt', payload.saltPercent, formatPercent),
    ...buildReading('Temperature', payload.temperatureF, (temperatureF) =>
      formatTemperature(temperatureF, units),
    ),
  ];
}
