import type {
  NetworkKind,
  PushData,
  PushPermission,
  SharedFile,
} from '@mainstay/frontend/src/services';

/** What a browser test may assign to `globalThis.mainstayDev` before the page loads. */
export type DevOptions = {
  serverUrl?: string;
  network?: NetworkKind;
  /** Defaults to `granted`. The prompt turns `undetermined` into `granted`. */
  pushPermission?: PushPermission;
  localNetworkDenied?: boolean;
};

/** What the dev app adds to `globalThis.mainstayDev` in a browser. */
export type DevControls = {
  setNetwork: (kind: NetworkKind) => void;
  tapPush: (data: PushData) => void;
  openLink: (url: string) => void;
  getPushToken: () => Promise<string>;
  getSharedFiles: () => SharedFile[];
  /** Simulates the system's text size; 2 is 200%. */
  setFontScale: (scale: number) => void;
};
