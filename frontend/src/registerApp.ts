import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { setServices, type Services } from './services';

/** Starts the app with the services that an entry point supplies. */
export function registerApp(services: Services): void {
  setServices(services);
  void preventAutoHideAsync();
  registerRootComponent(App);
}
