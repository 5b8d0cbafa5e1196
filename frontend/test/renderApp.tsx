import type { InitialState } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../src/App';
import type { StackParamList, TabParamList } from '../src/navigation/types';
import type { NetworkKind, PushPermission } from '../src/services';
import { HUBS_QUERY_KEY, queryClient } from '../src/api/queryClient';
import { writeSecret } from '../src/stores/keystore';
import { advanceTime, installEnvironment, resetAppMemory } from './environment';
import type { FakeBackend } from './fakeBackend';
import type { FakeServices } from './fakeServices';

export { advanceTime, setAppState } from './environment';

const TAB_NAMES = ['Dashboard', 'Usage', 'Cycle', 'Events', 'Settings'];

export const TABLET_WIDTH = 1180;

type Route = {
  name: keyof StackParamList | keyof TabParamList;
  params?: object;
};

type Options = {
  backend?: FakeBackend;
  route?: Route;
  signedIn?: boolean;
  network?: NetworkKind;
  pushPermission?: PushPermission;
  width?: number;
  /** Runs before the first render, for example to deliver the push that launches the app. */
  beforeLaunch?: (services: FakeServices) => void;
};

function buildInitialState(route: Route, hasTabs: boolean): InitialState {
  if (TAB_NAMES.includes(route.name)) {
    return { routes: [{ name: 'Tabs', state: { routes: [route] } }] };
  }
  return { routes: hasTabs ? [{ name: 'Tabs' }, route] : [route] };
}

/** Renders the real app against `backend` and waits for its first responses. */
export async function renderApp(options: Options = {}) {
  const { route, signedIn = true, width = 390 } = options;
  const { backend, services } = await installEnvironment(options.backend);
  services.networkKind = options.network ?? 'wifi';
  services.pushPermission = options.pushPermission ?? 'granted';
  const window = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });

  if (signedIn) {
    await writeSecret('session', {
      token: 'session-token',
      user: backend.user,
    });
  }
  const hasTabs = signedIn && backend.hubs.length > 0;
  // A route inside a home exists only once the homes are known, as after an earlier launch.
  if (route && signedIn) {
    queryClient.setQueryData(HUBS_QUERY_KEY, [...backend.hubs], {
      updatedAt: 1,
    });
  }
  options.beforeLaunch?.(services);

  render(<App initialState={route && buildInitialState(route, hasTabs)} />);
  await advanceTime();
  return { backend, services };
}

/** Saves the cache, ends the app, runs `whileStopped`, and starts the app cold. */
export async function restartApp(whileStopped?: () => void): Promise<void> {
  await advanceTime(1_000);
  screen.unmount();
  resetAppMemory();
  whileStopped?.();
  render(<App />);
  await advanceTime();
}
