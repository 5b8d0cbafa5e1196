import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { buildHub } from '../../test/fixtures';
import { renderApp, restartApp } from '../../test/renderApp';
import {
  enterText,
  getButton,
  pressButton,
  pressRole,
} from '../../test/userActions';

jest.mock('../screens/CycleScreen', () => ({
  CycleScreen() {
    throw new Error('render failed');
  },
}));

const SECOND_HUB = buildHub({
  id: 'hub-2',
  serial: 'MS-300000',
  name: 'Lake house',
});

async function switchToSecondHome() {
  await renderApp({
    backend: createFakeBackend({ hubs: [buildHub(), SECOND_HUB] }),
  });
  await pressButton('Maple Street');
  await pressRole('radio', /Lake house/);
}

it('marks the open tab as selected', async () => {
  await renderApp();
  await pressRole('tab', 'Usage');
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Usage',
  );
});

it('opens Alerts from the bell', async () => {
  await renderApp();
  await pressButton('Alerts');
  expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
});

it('switches the home from the header', async () => {
  await switchToSecondHome();
  expect(screen.getByRole('heading', { name: 'Lake house' })).toBeOnTheScreen();
});

it('remembers the selected home after a restart', async () => {
  await switchToSecondHome();
  await restartApp();
  expect(screen.getByRole('heading', { name: 'Lake house' })).toBeOnTheScreen();
});

it('adds another home and shows it', async () => {
  const { backend } = await renderApp();
  backend.on('POST /hubs/claim', () => {
    backend.hubs = [...backend.hubs, SECOND_HUB];
    return SECOND_HUB;
  });
  await pressButton('More options');
  await pressButton(/Add another home/);
  await pressButton('Find my hub');
  await pressButton('Enter the serial number');
  await enterText('Serial number', SECOND_HUB.serial);
  await pressButton('Continue');
  await enterText('Claim code', '7K4M92QD');
  await pressButton('Continue');
  await enterText('Home name', 'Cabin');
  await pressButton('Finish');
  expect(screen.getByRole('heading', { name: 'Cabin' })).toBeOnTheScreen();
});

it('keeps the valve reachable when another tab crashes', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp();
  await pressRole('tab', 'Cycle');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressRole('tab', 'Home');
  expect(getButton('Close valve')).toBeEnabled();
  consoleError.mockRestore();
});
