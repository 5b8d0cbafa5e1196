export type Unsubscribe = () => void;

/** The `data` field of a push sent by the server. */
export type PushData = { hubId: string; alertId?: string; eventType?: string };

export type PushMessage = { title: string; body: string; data: PushData };

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** The platform to post with the token. */
  platform: 'ios' | 'android';
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<PushPermission>;
  /** Resolves with the device token; rejects when the build or device cannot obtain one. */
  register(): Promise<string>;
  /** Calls `handler` for each push received in the foreground. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Calls `handler` once per tapped push, including the tap that launched the app. */
  onTap(handler: (data: PushData) => void): Unsubscribe;
}

/** Keys may contain only letters, digits, `.`, `-` and `_`. */
export interface KeystoreService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `wifi` is any connection that may reach a local network, Ethernet and VPN included. */
export type NetworkKind = 'wifi' | 'cellular' | 'none';

export interface NetworkService {
  getKind(): Promise<NetworkKind>;
  onChange(handler: (kind: NetworkKind) => void): Unsubscribe;
  /** Returns a `host:port` for each other host of the phone's /24; empty off Wi-Fi. */
  getCandidateHubAddresses(): Promise<string[]>;
  /** The `fetch` for every request to a hub's local interface. */
  fetchLocal(url: string, init?: RequestInit): Promise<Response>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning' | 'error';

export interface HapticsService {
  play(feedback: HapticFeedback): void;
}

export type SharedFile = { name: string; mimeType: string; content: string };

export interface SharingService {
  /** Opens the share sheet with a UTF-8 text file. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface SystemSettingsService {
  /** Opens this app's page in the system settings. */
  open(): Promise<void>;
}

export interface LinkService {
  /** Calls `handler` for each incoming URL, including the one that launched the app. */
  onOpen(handler: (url: string) => void): Unsubscribe;
}

/** Everything that an entry point supplies to the app. */
export type Services = {
  /** The server's base URL, without a trailing slash. */
  serverUrl: string;
  push: PushService;
  keystore: KeystoreService;
  network: NetworkService;
  haptics: HapticsService;
  sharing: SharingService;
  systemSettings: SystemSettingsService;
  links: LinkService;
};
