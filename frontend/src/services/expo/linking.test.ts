import { Linking } from 'react-native';

import { links, systemSettings } from './linking';

const LINK = 'mainstay://join?code=7K4M92QD';

async function subscribeToLinks(initialUrl) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const handler = jest.fn();
  links.onOpen(handler);
  await Promise.resolve();
  return handler;
}

it('delivers the link that launched the app', async () => {
  const handler = await subscribeToLinks(LINK);
  expect(handler.mock.calls).toEqual([[LINK]]);
});

it('delivers a link that is opened while the app runs', async () => {
  const handler = await subscribeToLinks(null);
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: LINK });
  expect(handler.mock.calls).toEqual([[LINK]]);
});

it("opens the app's page in the system settings", async () => {
  await systemSettings.open();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
