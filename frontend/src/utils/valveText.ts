import type { CloseReason, Valve } from '../api/types';
import type { IconName } from '../components/common';
import type { Tone } from '../theme';

export type ValvePhase =
  'open' | 'opening' | 'closing' | 'moving' | 'closed' | 'fault';

type PhaseStyle = {
  label: string;
  pastLabel: string;
  icon: IconName;
  tone: Tone;
};

export const VALVE_PHASES: Record<ValvePhase, PhaseStyle> = {
  open: {
    label: 'Valve open',
    pastLabel: 'Was open',
    icon: 'valve-open',
    tone: 'success',
  },
  opening: {
    label: 'Valve opening',
    pastLabel: 'Was opening',
    icon: 'valve',
    tone: 'primary',
  },
  closing: {
    label: 'Valve closing',
    pastLabel: 'Was closing',
    icon: 'valve',
    tone: 'warning',
  },
  moving: {
    label: 'Valve moving',
    pastLabel: 'Was moving',
    icon: 'valve',
    tone: 'warning',
  },
  closed: {
    label: 'Valve closed',
    pastLabel: 'Was closed',
    icon: 'valve-closed',
    tone: 'error',
  },
  fault: {
    label: 'Valve fault',
    pastLabel: 'Had a fault',
    icon: 'alert-octagon',
    tone: 'error',
  },
};

export const REOPEN_ADVICE: Record<CloseReason, string> = {
  manual: '',
  leak_detected:
    'It was shut off because of a leak. Make sure the leak is fixed.',
  high_flow:
    'It was shut off because the flow was too high. Check for a burst pipe first.',
  long_flow:
    'It was shut off because it ran too long. Check that no tap was left on.',
};

/** The position, with the direction of a moving valve unless the hub omits `closeCount`. */
export function getValvePhase({
  position,
  closeReason,
  closeCount,
}: Valve): ValvePhase {
  if (position !== 'moving') return position;
  if (closeReason) return 'closing';
  return closeCount === undefined ? 'moving' : 'opening';
}
