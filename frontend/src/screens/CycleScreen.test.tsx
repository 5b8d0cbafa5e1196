import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import {
  buildAlert,
  buildCycle,
  buildDevice,
  buildHub,
  buildReportedState,
  FILTER_ID,
  getTimeFromNow,
  SOFTENER_ID,
} from '../../test/fixtures';
import { advanceTime, renderApp } from '../../test/renderApp';
import { getButton, pressButton } from '../../test/userActions';

function renderCycle(stateOverrides = {}, backendFields = {}) {
  const state = buildReportedState(stateOverrides);
  const backend = createFakeBackend({ state, ...backendFields });
  return renderApp({ backend, route: { name: 'Cycle' } });
}

it('shows the salt level only of the device that reports one', async () => {
  await renderCycle();
  expect(screen.getAllByLabelText(/^Salt: /)).toHaveLength(1);
  expect(screen.getByLabelText('Salt: 70%')).toBeOnTheScreen();
});

describe('starting', () => {
  it.each([
    ['Start now', 'now'],
    ['Tonight at 2:00 AM', 'tonight'],
  ])('sends the choice "%s"', async (label, startMode) => {
    const { backend } = await renderCycle();
    await pressButton('Start Regeneration');
    await pressButton(label);
    expect(backend.commands).toMatchObject([
      { kind: 'start_cycle', args: { deviceId: SOFTENER_ID, startMode } },
    ]);
  });

  it('lets a member start a backwash', async () => {
    await renderCycle({}, { hubs: [buildHub({ role: 'member' })] });
    expect(getButton('Start Backwash')).toBeEnabled();
  });

  it('is not offered for an offline device', async () => {
    const softener = buildDevice({ type: 'softener', status: 'offline' });
    await renderCycle({ devices: [softener] });
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(getButton('Start Regeneration')).toBeDisabled();
  });

  it('is refused during a leak alert, with a link to it', async () => {
    const { backend } = await renderCycle({}, { alerts: [buildAlert()] });
    await pressButton('Start Regeneration');
    expect(screen.getByText('Clear the leak alert first')).toBeOnTheScreen();
    await pressButton('See the alert');
    expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
    expect(backend.commands).toEqual([]);
  });

  it('explains a refusal for a leak that the phone does not know yet', async () => {
    await renderCycle({}, { commandOutcome: 'leak_alert_active' });
    await pressButton('Start Regeneration');
    await pressButton('Start now');
    expect(screen.getByText('Clear the leak alert first')).toBeOnTheScreen();
    expect(getButton('See the alert')).toBeOnTheScreen();
  });
});

describe('progress', () => {
  it('shows the time left, the bar and each step', async () => {
    await renderCycle({ cycles: [buildCycle()] });
    expect(screen.getByText('52 min')).toBeOnTheScreen();
    expect(screen.getByText('left · done at 10:33 AM')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Regeneration progress'),
    ).toHaveAccessibilityValue({ now: 33 });
    expect(screen.getByLabelText('Backwash, done, 10 min')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Brine draw, in progress, 16 of 50 min'),
    ).toBeOnTheScreen();
  });

  it("measures the time left on the hub's clock", async () => {
    await renderCycle({ cycles: [buildCycle()] }, { clockOffsetMs: 630_000 });
    expect(screen.getByText('42 min')).toBeOnTheScreen();
  });

  it('shows no more than the whole duration just after the start', async () => {
    const cycle = buildCycle({
      startedAt: getTimeFromNow(0.1),
      estEndAt: getTimeFromNow(27.1),
    });
    await renderCycle({ cycles: [cycle] });
    expect(screen.getByText('27 min')).toBeOnTheScreen();
  });

  it('shows no negative time for a cycle that runs late', async () => {
    await renderCycle({
      cycles: [buildCycle({ estEndAt: getTimeFromNow(-5) })],
    });
    expect(screen.getByText('expected at 9:36 AM')).toBeOnTheScreen();
  });

  it('stops at the last report and disables the controls while offline', async () => {
    const { services } = await renderCycle({ cycles: [buildCycle()] });
    services.setNetwork('none');
    await advanceTime(65_000);
    expect(screen.getByText('Was running')).toBeOnTheScreen();
    expect(screen.getByText('52 min')).toBeOnTheScreen();
    expect(getButton('Cancel')).toBeDisabled();
    expect(getButton('Start Backwash')).toBeDisabled();
  });

  it('gives the reason of a failure', async () => {
    const cycle = buildCycle({
      state: 'failed',
      failureReason: 'device_error',
    });
    await renderCycle({ cycles: [cycle] });
    expect(screen.getByText('Regeneration failed')).toBeOnTheScreen();
    expect(screen.getByText('The device reported an error')).toBeOnTheScreen();
  });
});

describe('canceling', () => {
  const backwash = { deviceId: FILTER_ID, kind: 'backwash' };

  it('stops a running cycle after a confirmation', async () => {
    const cycle = buildCycle();
    const { backend } = await renderCycle({ cycles: [cycle] });
    await pressButton('Cancel');
    expect(backend.commands).toEqual([]);
    await pressButton('Stop regeneration');
    expect(backend.commands).toMatchObject([
      { kind: 'cancel_cycle', args: { cycleId: cycle.id } },
    ]);
  });

  it('is not offered where the device cannot stop', async () => {
    await renderCycle({ cycles: [buildCycle(backwash)] });
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    expect(screen.getByText(/can't stop a cycle/)).toBeOnTheScreen();
  });

  it('is always offered for a scheduled cycle', async () => {
    const scheduledFor = '2027-05-25T07:00:00Z';
    const cycle = buildCycle({ ...backwash, state: 'scheduled', scheduledFor });
    const { backend } = await renderCycle({ cycles: [cycle] });
    expect(screen.getByText('Starts at 2:00 AM')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(backend.commands).toMatchObject([{ kind: 'cancel_cycle' }]);
  });
});

describe('without a softener or filter', () => {
  it('offers the owner to add one', async () => {
    await renderCycle({ devices: [buildDevice()] });
    await pressButton('Add a device');
    expect(screen.getByText('What are you adding?')).toBeOnTheScreen();
  });

  it('refers a member to the owner', async () => {
    await renderCycle(
      { devices: [] },
      { hubs: [buildHub({ role: 'member' })] },
    );
    expect(screen.getByText(/Ask the home's owner/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a device' })).toBeNull();
  });
});
