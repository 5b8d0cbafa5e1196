import { create } from 'zustand';

/** A smaller difference is network latency; ignoring it keeps countdowns steady. */
const OFFSET_TOLERANCE_MS = 1_000;

/** Each offset is the other clock minus the phone's. */
type ClockState = {
  /** The server's clock, or the hub's while the server is unreachable. */
  offsetMs: number;
  hubOffsetsMs: Partial<Record<string, number>>;
};

export const useClockStore = create<ClockState>(() => ({
  offsetMs: 0,
  hubOffsetsMs: {},
}));

/** The time against which ages and countdowns are measured, in Unix milliseconds. */
export function getNow(): number {
  return Date.now() + useClockStore.getState().offsetMs;
}

/** The time on the hub's own clock, which signed requests carry. */
export function getHubNow(hubId: string): number {
  const { offsetMs, hubOffsetsMs } = useClockStore.getState();
  return Date.now() + (hubOffsetsMs[hubId] ?? offsetMs);
}

function adoptTime(time: number): void {
  if (Math.abs(time - getNow()) > OFFSET_TOLERANCE_MS) {
    useClockStore.setState({ offsetMs: time - Date.now() });
  }
}

export function recordServerTime(serverTime: string): void {
  adoptTime(Date.parse(serverTime));
}

export function followHubClock(hubId: string): void {
  adoptTime(getHubNow(hubId));
}

export function recordHubTime(hubId: string, hubTime: string): void {
  const offsetMs = Date.parse(hubTime) - Date.now();
  useClockStore.setState(({ hubOffsetsMs }) => ({
    hubOffsetsMs: { ...hubOffsetsMs, [hubId]: offsetMs },
  }));
}
