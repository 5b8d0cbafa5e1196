import { Linking } from 'react-native';

import type { LinkService, SystemSettingsService } from '../types';

export const systemSettings: SystemSettingsService = {
  open: () => Linking.openSettings(),
};

export const links: LinkService = {
  onOpen(handler) {
    void Linking.getInitialURL().then((url) => url && handler(url));
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handler(url),
    );
    return () => subscription.remove();
  },
};
