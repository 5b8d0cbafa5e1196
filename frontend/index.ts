import { registerApp } from './src/registerApp';
import { haptics } from './src/services/expo/haptics';
import { keystore } from './src/services/expo/keystore';
import { links, systemSettings } from './src/services/expo/linking';
import { network } from './src/services/expo/network';
import { createPushService } from './src/services/expo/push';
import { sharing } from './src/services/expo/sharing';
import { parseServerUrl } from './src/services/serverUrl';

registerApp({
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
  push: createPushService(),
  keystore,
  network,
  haptics,
  sharing,
  systemSettings,
  links,
});
