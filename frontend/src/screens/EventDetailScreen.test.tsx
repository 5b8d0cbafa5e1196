import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { buildEvent, buildSnapshot, buildUser } from '../../test/fixtures';
import { advanceTime, renderApp } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';

function renderEvent(overrides, backendFields = {}) {
  return renderApp({
    backend: createFakeBackend(backendFields),
    route: { name: 'EventDetail', params: { event: buildEvent(overrides) } },
  });
}

it('leads to the device involved', async () => {
  await renderEvent({});
  await pressButton(/Laundry room/);
  expect(screen.getByLabelText('Battery: 86%')).toBeOnTheScreen();
});

it('keeps the old name of a removed device, without a link', async () => {
  await renderEvent({ deviceId: 'removed-device', deviceName: 'Old boiler' });
  expect(screen.getByText('Old boiler')).toBeOnTheScreen();
  expect(screen.getByText('Leak detector · removed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Old boiler/ })).toBeNull();
});

it('gives the present name of a renamed device', async () => {
  await renderEvent({ deviceName: 'Utility room' });
  expect(screen.getByText(/now called Laundry room/)).toBeOnTheScreen();
});

it.each([
  ['By member@example.com', { userId: 'user-2' }, 'member@example.com'],
  ['By Protect Mode', { reason: 'high_flow' }, undefined],
])('says who acted: %s', async (expectedText, payload, actorEmail) => {
  await renderEvent({ type: 'valve_closed', payload, actorEmail });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a limit of 5 gpm as 18.9 L/min', async () => {
  await renderEvent(
    { type: 'high_flow', payload: { flowGpm: 6, maxFlowGpm: 5 } },
    { user: buildUser({ units: 'L' }) },
  );
  expect(screen.getByLabelText('Flow limit: 18.9 L/min')).toBeOnTheScreen();
});

it('gives the reason of a failed cycle', async () => {
  await renderEvent({
    type: 'cycle_failed',
    payload: { failureReason: 'overrun' },
  });
  expect(
    screen.getByText('It ran much longer than expected'),
  ).toBeOnTheScreen();
});

it('shows a snapshot that the hub uploads after the event', async () => {
  const { backend } = await renderEvent({
    payload: { snapshotId: 'snapshot-1' },
  });
  expect(screen.getByText(/hasn't arrived/)).toBeOnTheScreen();
  backend.snapshot = buildSnapshot();
  await advanceTime(5_000);
  expect(screen.getByText('Shutoff began 7:12 AM')).toBeOnTheScreen();
});
