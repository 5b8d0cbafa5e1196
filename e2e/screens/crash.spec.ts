import { expect, test } from '../support/fixtures';

test('shows a screen that fails to render', async ({
  simulator,
  phone,
  page,
  captureScreen,
}) => {
  await simulator.createHome({ events: true });
  // The server never sends an event without fields, and the list throws on one.
  await page.route('**/events', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { events: [{}] } }),
  );
  await phone.signIn();
  await phone.openTab('Events');
  await expect(phone.getText('Something went wrong')).toBeVisible();
  await captureScreen('crash');

  await phone.openTab('Home');
  await expect(phone.getButton('Close valve')).toBeEnabled();
});
