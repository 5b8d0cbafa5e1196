// The JSON of the control routes, for the control page and the browser tests.
import type {
  DeviceType,
  ReportedState,
  Session,
  Settings,
} from '../../../../frontend/src/api/types';
import type { PushData } from '../../../../frontend/src/services/types';

export type FlowConfig = {
  kind?: 'fixed' | 'household' | 'trace';
  gpm?: number;
  seed?: number;
};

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
  flow?: FlowConfig;
  usageDays?: number;
  events?: boolean;
};

export type HubView = {
  hubId: string;
  serial: string;
  claimCode: string;
  address: string;
  claimed: boolean;
  faults: Required<HubFaults>;
  flow: FlowConfig;
  devices: DeviceView[];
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

export type DeviceView = Required<DevicePatch & DeviceSpec> & { id: string };

export type RecordedPush = {
  token: string;
  title: string;
  body: string;
  critical: boolean;
  data: PushData;
  sentAt: string;
};

export type RecordedMail = {
  to: string;
  subject: string;
  text: string;
  html: string;
  code?: string;
  sentAt: string;
};
