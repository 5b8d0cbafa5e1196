import type { DeviceStatus, Units } from '../api/types';
import type { IconName } from '../components/common';
import { describeAbnormalUsage } from './abnormalUsageText';
import { CYCLE_FAILURE_TEXT, CYCLE_KIND_LABELS } from './cycleText';
import type { HomeAlert } from './derivedAlerts';
import { formatIfPresent } from './text';
import type { Instant } from './time';
import { formatFlow, formatTemperature } from './units';

type AlertContext = {
  units: Units;
  /** The present status of the alert's device; undefined if it is gone or the state is not live. */
  deviceStatus: DeviceStatus | undefined;
  formatInstant: (time: Instant) => string;
};

type AlertText = {
  title: string;
  /** A few words beside the alert's time. */
  reading?: string;
  /** The line under the title in a banner. */
  summary?: string;
  explanation?: string;
  icon?: IconName;
};

const DETECTOR_READINGS: Record<DeviceStatus, string> = {
  ok: 'detector is dry again',
  alarm: 'detector is still wet',
  offline: 'detector is offline',
  fault: 'detector has a fault',
};

function describeFlowAlert(
  { type, payload }: HomeAlert['event'],
  { units, formatInstant }: AlertContext,
): AlertText {
  const flow = formatIfPresent(payload.flowGpm, (gpm) =>
    formatFlow(gpm, units),
  );
  const limit = formatIfPresent(payload.maxFlowGpm, (gpm) =>
    formatFlow(gpm, units),
  );
  const duration = formatIfPresent(
    payload.maxDurationMin,
    (minutes) => `${minutes} min`,
  );
  if (type === 'high_flow') {
    return {
      title: 'Water was flowing too fast',
      reading: flow,
      explanation: `The flow stayed above your ${limit ? `${limit} ` : ''}limit for a minute. That can mean a burst pipe.`,
    };
  }
  if (type === 'long_flow') {
    return {
      title: 'Water ran too long',
      reading: flow,
      explanation: `It ran without a break for longer than your ${duration ? `${duration} ` : ''}limit.`,
    };
  }
  const shutoffTime =
    formatIfPresent(payload.shutoffAt, (time) => `at ${formatInstant(time)}`) ??
    'soon';
  return {
    title: 'Water is still running',
    reading: flow,
    summary: `It will be shut off ${shutoffTime}`,
    explanation: `It is close to your ${duration ? `${duration} ` : ''}limit and will be shut off ${shutoffTime}. If it's you, the timer starts over.`,
  };
}

export function describeAlert(
  { event }: HomeAlert,
  context: AlertContext,
): AlertText {
  const { payload, deviceName } = event;
  const { units, deviceStatus, formatInstant } = context;
  const name = deviceName ?? 'A device';
  switch (event.type) {
    case 'leak_detected':
      return {
        title: deviceName ? `Leak in ${deviceName}` : 'Leak detected',
        reading: deviceStatus && DETECTOR_READINGS[deviceStatus],
      };
    case 'high_flow':
    case 'long_flow':
    case 'long_flow_warning':
      return describeFlowAlert(event, context);
    case 'shutoff_failed':
      return {
        title: "The valve didn't close",
        explanation:
          'Mainstay tried to shut off the water, but the valve did not finish closing.',
      };
    case 'abnormal_usage':
      return describeAbnormalUsage(
        payload,
        units,
        formatIfPresent(payload.since, formatInstant),
      );
    case 'freeze_risk':
      return {
        title: `${name} is near freezing`,
        reading: formatIfPresent(payload.temperatureF, (fahrenheit) =>
          formatTemperature(fahrenheit, units),
        ),
        summary: 'Pipes there could freeze and burst',
        explanation:
          'Pipes there could freeze and burst. Warm the room, or let a tap drip.',
      };
    case 'device_offline':
      return event.deviceId === null
        ? {
            title: 'Your hub went offline',
            summary: 'Check its power and internet connection',
            explanation:
              "It can't send you alerts until it is back. Check its power and Wi-Fi.",
          }
        : {
            title: `${name} is offline`,
            summary: 'Check its power or battery',
            explanation:
              'Check its power or battery, and that it is in range of the hub.',
          };
    case 'low_battery':
      return {
        title: `${name} has a low battery`,
        reading: formatIfPresent(
          payload.battery,
          (percent) => `${percent}% left`,
        ),
      };
    case 'salt_low':
      return {
        title: `${name} is low on salt`,
        reading: formatIfPresent(
          payload.saltPercent,
          (percent) => `${percent}% left`,
        ),
      };
    case 'cycle_failed':
      return {
        title: `${payload.cycleKind ? CYCLE_KIND_LABELS[payload.cycleKind] : 'Cycle'} failed`,
        reading: deviceName ?? undefined,
        explanation: formatIfPresent(
          payload.failureReason,
          (reason) => `${CYCLE_FAILURE_TEXT[reason]}.`,
        ),
      };
    case 'device_fault':
      return {
        title: `${name} has a fault`,
        summary: 'Check the device',
        explanation: 'Check the device, and restart it if you can.',
      };
    default:
      return {
        title: 'Something needs your attention',
        reading: deviceName ?? undefined,
        explanation: 'Update Mainstay to see the details.',
      };
  }
}
