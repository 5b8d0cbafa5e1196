import { registerApp } from '@mainstay/frontend/src/registerApp';
import { haptics } from '@mainstay/frontend/src/services/expo/haptics';
import { keystore } from '@mainstay/frontend/src/services/expo/keystore';
import {
  links,
  systemSettings,
} from '@mainstay/frontend/src/services/expo/linking';
import { sharing } from '@mainstay/frontend/src/services/expo/sharing';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import type { DevControls, DevOptions } from './controls';
import { createBrowserServices } from './services/browser';
import { createSimulatedNetwork } from './services/network';
import { createRecordedPush } from './services/push';
import { emulateNativeTextLayout } from './textLayout';

const globals = globalThis as { mainstayDev?: DevOptions };
const options = (globals.mainstayDev ??= {});
const serverUrl =
  options.serverUrl ??
  process.env.EXPO_PUBLIC_SERVER_URL ??
  'http://127.0.0.1:8080';

const { network, setNetwork } = createSimulatedNetwork(serverUrl, options);
const { push, tapPush, getPushToken } = createRecordedPush(serverUrl, options);

function setUpBrowser() {
  const { services, openLink, getSharedFiles } = createBrowserServices();
  const { setFontScale } = emulateNativeTextLayout();
  // Detaches inactive tabs, as is the default on a phone.
  enableScreens();
  Object.assign(options, {
    setNetwork,
    tapPush,
    openLink,
    getPushToken,
    getSharedFiles,
    setFontScale,
  } satisfies DevControls);
  return services;
}

registerApp({
  serverUrl,
  network,
  push,
  ...(Platform.OS === 'web'
    ? setUpBrowser()
    : { keystore, haptics, links, sharing, systemSettings }),
});
