import { expect, MEMBER_EMAIL, test } from '../support/fixtures';
import { buildDeviceSpecs } from '../support/steps/devices';

test('pages to the oldest event while a new one arrives', async ({
  simulator,
  phone,
  page,
}) => {
  const hub = await simulator.createHome({
    devices: buildDeviceSpecs(64),
    usageDays: 1,
  });
  await phone.signIn();
  await phone.openTab('Events');
  await phone.getText('Detector 63').hover();
  await hub.updateDevice('Detector 1', { status: 'offline' });

  const addedNames = new Set<string>();
  await expect(async () => {
    const names = await phone
      .getText(/^(Detector \d+|Main valve)$/)
      .allTextContents();
    names.forEach((name) => addedNames.add(name));
    await page.mouse.wheel(0, 400);
    expect(addedNames.size).toBe(64);
  }).toPass({ intervals: [100] });
  await expect(phone.getText('No older events')).toBeVisible();

  await page.mouse.wheel(0, -10_000);
  await expect(phone.getText('Device offline')).toBeInViewport();
});

test('filters to the leak and shows its flow curve', async ({
  simulator,
  phone,
}) => {
  await simulator.createHome({ events: true });
  await phone.signIn();
  await phone.openTab('Events');
  await phone.page.getByRole('radio', { name: 'Leaks' }).click();
  await expect(phone.getButton(/Valve closed/)).toHaveCount(0);
  await phone.tapButton(/Leak detected/);
  await expect(phone.getText(/^Shutoff began 7:\d\d PM$/)).toBeVisible();
});

test('names the member who closed the valve', async ({ simulator, phone }) => {
  await simulator.createHome({ events: true, members: [MEMBER_EMAIL] });
  await phone.signIn();
  await phone.openTab('Events');
  await phone.tapButton(/Valve closed .*by member/);
  await expect(phone.getText('By member@example.com')).toBeVisible();
});
