import type {
  DeviceType,
  ReportedState,
  Session,
  Settings,
} from '../../frontend/src/api/types';
import type { PushData } from '../../frontend/src/services/types';

export type DeviceSpec = { type: DeviceType; name?: string };

export type HubSpec = {
  serial?: string;
  owner?: string;
  members?: string[];
  name?: string;
  timezone?: string;
  remoteEnabled?: boolean;
  devices?: DeviceSpec[];
  settings?: Partial<Settings>;
  flow?: { kind?: 'fixed' | 'household'; gpm?: number; seed?: number };
  usageDays?: number;
  events?: boolean;
};

export type HubView = {
  hubId: string;
  serial: string;
  claimCode: string;
  address: string;
  devices: { id: string; name: string }[];
  state: ReportedState;
  /** The owner first. Present only in the response that creates the hub. */
  accounts?: Session[];
};

export type HubFaults = {
  unplugged?: boolean;
  internetCut?: boolean;
  refusesLocal?: boolean;
  hangsLocal?: boolean;
  ignoresCommands?: boolean;
};

export type DevicePatch = {
  status?: 'ok' | 'offline' | 'fault';
  wet?: boolean;
  battery?: number | null;
  rssi?: number;
  temperatureF?: number | null;
  saltPercent?: number | null;
  stalled?: boolean;
  travelSeconds?: number;
};

export type RecordedPush = {
  token: string;
  title: string;
  body: string;
  critical: boolean;
  data: PushData;
};

export type RecordedMail = {
  to: string;
  subject: string;
  text: string;
  html: string;
  code?: string;
};
