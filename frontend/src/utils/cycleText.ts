import type { CycleFailureReason, CycleKind } from '../api/types';

export const CYCLE_KIND_LABELS: Record<CycleKind, string> = {
  regeneration: 'Regeneration',
  backwash: 'Backwash',
};

export const CYCLE_FAILURE_TEXT: Record<CycleFailureReason, string> = {
  device_error: 'The device reported an error',
  overrun: 'It ran much longer than expected',
  valve_closed: 'The water was shut off',
  leak_alert_active: 'A leak alert was active',
};
