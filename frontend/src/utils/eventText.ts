import type { HubEvent, Units } from '../api/types';
import { CYCLE_FAILURE_TEXT, CYCLE_KIND_LABELS } from './cycleText';
import { getEventStyle } from './eventTypes';
import { describeSettingsChanges } from './settingsText';
import { formatIfPresent, formatPercent, joinParts } from './text';
import { formatFlow, formatTemperature, formatVolume } from './units';

type Viewer = { units: Units; userId: string };

/** Completes "by …": `you`, an address, `a former member` or `Protect Mode`. */
export function getEventActor(
  { payload, actorEmail }: HubEvent,
  userId: string,
): string | undefined {
  if (payload.userId === userId) return 'you';
  if (payload.userId) return actorEmail ?? 'a former member';
  const isAutomatic = payload.reason && payload.reason !== 'manual';
  return isAutomatic ? 'Protect Mode' : undefined;
}

function getTitle({ type, payload, deviceId }: HubEvent, label: string) {
  if (type === 'device_offline' && deviceId === null) return 'Hub offline';
  const kindLabel = payload.cycleKind && CYCLE_KIND_LABELS[payload.cycleKind];
  return kindLabel ? label.replace('Cycle', kindLabel) : label;
}

function getDetail(event: HubEvent, { units, userId }: Viewer) {
  const { payload } = event;
  switch (event.type) {
    case 'high_flow':
    case 'long_flow_warning':
      return formatIfPresent(payload.flowGpm, (gpm) => formatFlow(gpm, units));
    case 'long_flow':
      return formatIfPresent(
        payload.maxDurationMin,
        (limit) => `over ${limit} min`,
      );
    case 'abnormal_usage':
      return formatIfPresent(
        payload.gallonsPerDay,
        (gallons) => `about ${formatVolume(gallons, units)} a day`,
      );
    case 'freeze_risk':
      return formatIfPresent(payload.temperatureF, (fahrenheit) =>
        formatTemperature(fahrenheit, units),
      );
    case 'low_battery':
      return formatIfPresent(payload.battery, formatPercent);
    case 'salt_low':
      return formatIfPresent(payload.saltPercent, formatPercent);
    case 'cycle_finished':
      return formatIfPresent(
        payload.gallons,
        (gallons) => `used ${formatVolume(gallons, units)}`,
      );
    case 'cycle_failed':
      return (
        payload.failureReason &&
        CYCLE_FAILURE_TEXT[payload.failureReason]?.toLowerCase()
      );
    case 'settings_changed':
      return describeSettingsChanges(payload, units).join(', ');
    default:
      return formatIfPresent(
        getEventActor(event, userId),
        (actor) => `by ${actor.split('@')[0]}`,
      );
  }
}

/** An event as a row of a list: "Valve closed", "Main valve · by Protect Mode". */
export function describeEvent(event: HubEvent, viewer: Viewer) {
  const { label, icon, tone } = getEventStyle(event);
  const detail = getDetail(event, viewer) ?? '';
  const subtitle = event.deviceName
    ? joinParts(event.deviceName, detail)
    : detail.charAt(0).toUpperCase() + detail.slice(1);
  return { title: getTitle(event, label), subtitle, icon, tone };
}
