import { expect, MEMBER_EMAIL, OWNER_EMAIL, test } from '../support/fixtures';
import { captureLoadingAndError } from '../support/steps/queryStates';
import { ON_MOBILE_DATA } from '../support/steps/routes';
import { causeLeak, closeValve } from '../support/steps/valve';

test('shows an open valve, a leak and the confirmations', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome({
    usageDays: 100,
    settings: { maxFlowGpm: 8 },
    flow: { gpm: 2.4 },
  });
  await phone.signIn();
  await expect(phone.getText('Local')).toBeVisible();
  await expect(phone.getText('2.4')).toBeVisible();
  await captureScreen('dashboard');

  await phone.tapButton('Close valve');
  await expect(phone.getText('Shut off the water?')).toBeVisible();
  await captureScreen('dashboard-confirm-close');
  await phone.tapSheetButton('Cancel');

  await phone.setNetwork('cellular');
  await causeLeak(simulator, hub);
  await expect(phone.getText(/^Water was shut off at/)).toBeVisible();
  await captureScreen('dashboard-leak');

  await phone.tapButton('Open valve');
  await expect(phone.getText('Turn the water back on?')).toBeVisible();
  await captureScreen('dashboard-confirm-open');
  await phone.tapSheetButton('Open valve');
  await expect(phone.getText('Laundry room is still wet')).toBeVisible();
  await captureScreen('dashboard-confirm-wet');
});

test('shows a valve that moves and stalls', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome({ flow: { gpm: 1.1 } });
  await hub.updateDevice('Main valve', { stalled: true });
  await phone.signIn();

  await closeValve(phone);
  await expect(phone.getText('Valve closing')).toBeVisible();
  await captureScreen('dashboard-moving');

  await simulator.advanceClock({ seconds: 35 });
  await expect(phone.getText('Valve fault')).toBeVisible();
  await captureScreen('dashboard-fault');
});

test('shows why there is no route to the hub', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const hub = await simulator.createHome({
    usageDays: 10,
    remoteEnabled: false,
  });
  await phone.signIn(OWNER_EMAIL, ON_MOBILE_DATA);
  await expect(phone.getText('Remote access is off')).toBeVisible();
  await captureScreen('dashboard-remote-off');

  await hub.setFaults({ unplugged: true });
  await simulator.advanceClock({ minutes: 6 });
  await expect(phone.getText("Can't reach your hub")).toBeVisible();
  await captureScreen('dashboard-hub-offline');

  await phone.setNetwork('none');
  await expect(phone.getText("You're offline").first()).toBeVisible();
  await captureScreen('dashboard-phone-offline');
});

test('shows the loading and error states', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome();
  await phone.holdRequests('**/state');
  await phone.signIn(OWNER_EMAIL, ON_MOBILE_DATA);
  await captureLoadingAndError(phone, captureScreen, 'dashboard');
});

test('shows a home with no devices', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome({ devices: [] });
  await phone.signIn();
  await expect(phone.getButton('Add a valve')).toBeEnabled();
  await captureScreen('dashboard-empty');
});

test('shows a member a home with no devices', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  await simulator.createHome({ devices: [], members: [MEMBER_EMAIL] });
  await phone.signIn(MEMBER_EMAIL);
  await expect(phone.getText('Not protected yet')).toBeVisible();
  await captureScreen('dashboard-empty-member');
});

test('shows irrigation, a pause and Away Mode', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const irrigationSchedule = [
    { weekdays: [1], startTime: '09:30', durationMinutes: 120 },
  ];
  const hub = await simulator.createHome({
    settings: { irrigationSchedule },
    flow: { gpm: 14 },
  });
  const sendCommand = (kind: string, args: object) =>
    hub.callAsOwner('POST', '/commands', {
      id: crypto.randomUUID(),
      kind,
      args,
    });
  await phone.signIn();
  await expect(phone.getText('Watering')).toBeVisible();
  await captureScreen('dashboard-watering');

  await sendCommand('pause_flow_limits', { durationMinutes: 120 });
  await expect(phone.getButton('Resume now')).toBeVisible();
  await captureScreen('dashboard-paused');

  await hub.setFlow(0);
  await sendCommand('update_settings', {
    awayMode: true,
    irrigationSchedule: [],
  });
  await expect(phone.getText('Away')).toBeVisible();
  await captureScreen('dashboard-away');
});

test('shows 64 devices with long names, in liters', async ({
  simulator,
  phone,
  captureScreen,
}) => {
  const detectorNames = Array.from(
    { length: 63 },
    (_, index) =>
      `Guest bathroom ${index + 1}, under the sink behind the radiator`,
  );
  const hub = await simulator.createHome({
    name: "Grandmother's summer house on the far side of Lake Superior",
    usageDays: 30,
    flow: { gpm: 4.4 },
    devices: [
      { type: 'valve', name: 'Main valve' },
      ...detectorNames.map((name) => ({
        type: 'leak_detector' as const,
        name,
      })),
    ],
  });
  await simulator.setOwnerUnits('L');
  await hub.updateDevice(detectorNames[40]!, { status: 'offline' });
  await hub.updateDevice(detectorNames[50]!, { battery: 9, rssi: -88 });
  await hub.updateDevice(detectorNames[0]!, { battery: 100, rssi: -75 });
  await phone.signIn();

  await expect(phone.getButton('Show all 64 devices')).toBeVisible();
  await expect(phone.getText('liters per minute')).toBeVisible();
  await captureScreen('dashboard-64-devices');
});
