const APP_ID = 'app.mainstay.mobile';
const BRAND_COLOR = '#1D63DC';

// Absolute paths let another project extend this config.
function resolveImage(name) {
  return require.resolve(`./assets/images/${name}.png`);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Mainstay',
  slug: 'mainstay',
  version: require('./package.json').version,
  scheme: 'mainstay',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: resolveImage('icon'),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Mainstay finds your hub on your Wi-Fi, and works the valve even when the internet is down.',
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveImage('adaptive-icon'),
      monochromeImage: resolveImage('adaptive-icon'),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // The hub's local interface is signed HTTP at an address that is unknown at build time.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-notifications',
      {
        icon: resolveImage('notification-icon'),
        color: BRAND_COLOR,
        defaultChannel: 'alerts',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolveImage('splash-icon'),
        imageWidth: 112,
        backgroundColor: '#F4F6FA',
        dark: { backgroundColor: '#121418' },
      },
    ],
  ],
};
