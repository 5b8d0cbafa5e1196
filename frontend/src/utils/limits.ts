/** The limits of backend/api/openapi.yaml; a test compares them with it. */
export const LIMITS = {
  maxEmailLength: 254,
  minPasswordLength: 8,
  maxPasswordBytes: 72,
  maxNameLength: 60,
  codeLength: 8,
  maxFlowGpm: { min: 0.5, max: 20 },
  maxDurationMin: { min: 5, max: 240 },
  hardnessGrains: { min: 0, max: 99 },
  irrigationDurationMinutes: { min: 5, max: 720 },
  maxIrrigationWindowCount: 14,
  maxDeviceCount: 64,
  maxMemberCount: 20,
};

const AWAY_MAX_DURATION_MIN = 15;

/** The continuous flow limit that the hub applies. */
export function getDurationLimitMin(settings: {
  awayMode: boolean;
  maxDurationMin: number;
}): number {
  return settings.awayMode
    ? Math.min(settings.maxDurationMin, AWAY_MAX_DURATION_MIN)
    : settings.maxDurationMin;
}
