import type { CommandRequest, ReportedState } from '../src/api/types';
import { buildSettings, buildValve } from './fixtures';

/** The change that an acknowledged command makes. The valve moves at once. */
export function getCommandEffect(
  state: ReportedState,
  { kind, args = {} }: CommandRequest,
  now: number,
): Partial<ReportedState> {
  const { closeCount = 0, protectMode } = state.valve ?? buildValve();
  const changedAt = new Date(now).toISOString();
  switch (kind) {
    case 'close_valve':
      return {
        flowGpm: 0,
        valve: {
          position: 'closed',
          protectMode,
          closeCount: closeCount + 1,
          closeReason: 'manual',
          changedAt,
        },
      };
    case 'open_valve':
      return {
        valve: { position: 'open', protectMode, closeCount, changedAt },
        devices: state.devices.map((device) =>
          args.ignoreLeakAlarm && device.status === 'alarm'
            ? {
                ...device,
                alarmIgnoredUntil: new Date(now + 86_400_000).toISOString(),
              }
            : device,
        ),
      };
    case 'update_settings':
      return {
        settings: buildSettings({ ...state.settings, ...args }),
        valve: state.valve && {
          ...state.valve,
          protectMode: args.protectMode ?? protectMode,
        },
      };
    case 'pause_flow_limits':
      return {
        flowLimits: args.durationMinutes
          ? {
              pausedUntil: new Date(
                now + args.durationMinutes * 60_000,
              ).toISOString(),
            }
          : {},
      };
    case 'rename_device':
      return {
        devices: state.devices.map((device) =>
          device.id === args.deviceId
            ? { ...device, name: args.name! }
            : device,
        ),
      };
    case 'remove_device':
      return {
        devices: state.devices.filter(({ id }) => id !== args.deviceId),
      };
    default:
      return {};
  }
}
