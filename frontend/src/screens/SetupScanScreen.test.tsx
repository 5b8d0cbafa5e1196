import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { advanceTime, renderApp, setAppState } from '../../test/renderApp';
import { enterText, getButton, pressButton } from '../../test/userActions';

const PROBE_TIMEOUT_MS = 1_500;

async function startScan({ backendFields = {}, ...options } = {}) {
  const backend = createFakeBackend({ hubs: [], ...backendFields });
  const app = await renderApp({ backend, ...options });
  await pressButton('Find my hub');
  return app;
}

function denyLocalNetwork(services) {
  services.isLocalNetworkDenied = true;
}

it('sends nothing on the local network before explaining the permission', async () => {
  const { backend } = await renderApp({
    backend: createFakeBackend({ hubs: [] }),
  });
  expect(screen.getByText('Allow local network access')).toBeOnTheScreen();
  expect(backend.requests.filter(({ target }) => target === 'hub')).toEqual([]);
});

it('lists an unclaimed hub', async () => {
  await startScan();
  expect(getButton(/Hub MS-204817/)).toBeOnTheScreen();
});

it('finds a hub on a retry after "No hub found"', async () => {
  const { backend } = await startScan({ backendFields: { hub: 'hanging' } });
  await advanceTime(PROBE_TIMEOUT_MS);
  expect(screen.getByText('No hub found')).toBeOnTheScreen();

  backend.hub = 'up';
  await pressButton('Try again');
  expect(screen.getByText('Hub MS-204817')).toBeOnTheScreen();
});

it('asks for Wi-Fi on mobile data', async () => {
  await startScan({ network: 'cellular' });
  expect(screen.getByText('Connect to Wi-Fi')).toBeOnTheScreen();
});

it('leads to the system settings when the permission is denied', async () => {
  const { services } = await startScan({ beforeLaunch: denyLocalNetwork });
  await pressButton(/Open Settings/);
  expect(services.systemSettingsOpenCount).toBe(1);
});

it('scans again on returning from the system settings', async () => {
  const { services } = await startScan({ beforeLaunch: denyLocalNetwork });
  services.isLocalNetworkDenied = false;
  await setAppState('active');
  expect(screen.getByText('Hub MS-204817')).toBeOnTheScreen();
});

it('offers to join the home of a hub that is already set up', async () => {
  const claimedHub = {
    hubId: 'hub-9',
    serial: 'MS-999999',
    claimed: true,
    firmware: '1.4.2',
    hubTime: '2027-05-24T14:41:00Z',
  };
  await startScan({
    backendFields: { otherHosts: { '192.168.1.9:8470': claimedHub } },
  });
  await pressButton(/Hub MS-999999/);
  await pressButton('Join a home');
  expect(screen.getByLabelText('Invitation code')).toBeOnTheScreen();
});

it('takes a typed serial number when the scan cannot work', async () => {
  await startScan({ network: 'cellular' });
  await pressButton('Enter the serial number');
  await enterText('Serial number', ' ms-204817 ');
  await pressButton('Continue');
  expect(screen.getByText(/printed on hub MS-204817/)).toBeOnTheScreen();
});

it('lets a user without a home reach Account', async () => {
  await renderApp({ backend: createFakeBackend({ hubs: [] }) });
  await pressButton('Account');
  expect(getButton(/Sign out/)).toBeOnTheScreen();
});
