import { execFileSync } from 'node:child_process';

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: __dirname,
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

describe('iOS config', () => {
  it('gives the reason for local network access', () => {
    expect(infoPlist.NSLocalNetworkUsageDescription).toContain('hub');
  });

  it('allows plain HTTP on the local network only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('declares no other protected resource', () => {
    const actual = Object.keys(infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(actual).toEqual(['NSLocalNetworkUsageDescription']);
  });

  it('is entitled to time-sensitive pushes', () => {
    expect(entitlements).toEqual({
      'aps-environment': expect.any(String),
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('supports tablets in every orientation', () => {
    expect(config.ios.supportsTablet).toBe(true);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('follows the system appearance', () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('opens mainstay:// links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      'mainstay',
    );
  });
});

describe('Android config', () => {
  it('requests no permission beyond network and vibration', () => {
    const actual = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);
    expect(actual.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  it("allows cleartext traffic for the hub's local interface", () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
  });

  it('keeps the cache out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('sets the notification icon, color and default channel', () => {
    const actual = application['meta-data'].map(({ $ }) => $['android:name']);
    expect(actual).toEqual(
      expect.arrayContaining([
        'com.google.firebase.messaging.default_notification_icon',
        'com.google.firebase.messaging.default_notification_color',
        'com.google.firebase.messaging.default_notification_channel_id',
      ]),
    );
  });

  it('opens mainstay:// links', () => {
    const actual = application.activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:scheme']);
    expect(actual).toContain('mainstay');
  });
});
