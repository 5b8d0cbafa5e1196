/** The limits of the server and the hub. A test compares the field limits with openapi.yaml. */
export const LIMITS = {
  maxEmailLength: 254,
  minPasswordLength: 8,
  maxPasswordBytes: 72,
  maxNameLength: 60,
  maxFlowGpm: { min: 0.5, max: 20 },
  maxDurationMin: { min: 5, max: 240 },
  hardnessGrains: { min: 0, max: 99 },
  irrigationDurationMinutes: { min: 5, max: 720 },
  maxIrrigationWindowCount: 14,
  awayMaxDurationMin: 15,
  maxDeviceCount: 64,
  maxMemberCount: 20,
};

/** The server raises an alert for a device reading at or below its threshold. */
export const ALERT_THRESHOLDS = {
  battery: 20,
  saltPercent: 20,
  temperatureF: 38,
};

/** The continuous flow limit that the hub applies. */
export function getDurationLimitMin(settings: {
  awayMode: boolean;
  maxDurationMin: number;
}): number {
  return settings.awayMode
    ? Math.min(settings.maxDurationMin, LIMITS.awayMaxDurationMin)
    : settings.maxDurationMin;
}
