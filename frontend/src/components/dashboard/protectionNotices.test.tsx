import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../test/fakeBackend';
import {
  buildAlert,
  buildEvent,
  buildHub,
  buildReportedState,
  buildSettings,
  buildValve,
  getTimeFromNow,
} from '../../../test/fixtures';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { pressRole } from '../../../test/userActions';

function renderWithBackend(fields, options = {}) {
  return renderApp({ backend: createFakeBackend(fields), ...options });
}

describe('the health card', () => {
  it.each(['active', 'acknowledged'])(
    'counts an %s shutoff alert',
    async (state) => {
      const event = buildEvent({ type: 'high_flow' });

      await renderWithBackend({ alerts: [buildAlert({ event, state })] });

      expect(screen.getByText('1 alert needs attention')).toBeOnTheScreen();
      expect(screen.queryByText('Everything is working')).toBeNull();
    },
  );
});

describe('with remote access off', () => {
  const hubs = [buildHub({ remoteEnabled: false })];

  it('lets the owner turn it on at home', async () => {
    const { backend } = await renderWithBackend({ hubs });

    await pressRole('switch', /Remote access is off/);

    expect(backend.hubs[0].remoteEnabled).toBe(true);
    expect(screen.queryByText('Remote access is off')).toBeNull();
  });

  it('tells a member at home, without the switch', async () => {
    await renderWithBackend({
      hubs: [buildHub({ remoteEnabled: false, role: 'member' })],
    });

    expect(screen.getByText('Remote access is off')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('offers it to an owner who is away and has no readings', async () => {
    await renderWithBackend(
      { hubs, serverStateOverrides: { reportedState: null } },
      { network: 'cellular' },
    );

    expect(
      screen.getByRole('button', { name: 'Turn on remote access' }),
    ).toBeEnabled();
  });
});

describe('a pause of the flow limits', () => {
  const flowLimits = { pausedUntil: getTimeFromNow(60) };

  it('is hidden while Protect Mode is off', async () => {
    const state = buildReportedState({
      flowLimits,
      valve: buildValve({ protectMode: false }),
      settings: buildSettings({ protectMode: false }),
    });

    await renderWithBackend({ state });

    expect(screen.queryByText('Flow limits paused')).toBeNull();
  });

  it.each([
    ['promises', 'open', 1],
    ['does not promise', 'fault', 0],
  ])(
    '%s a shutoff on a leak with the valve at %s',
    async (_verb, position, expectedCount) => {
      await renderWithBackend({
        state: buildReportedState({
          flowLimits,
          valve: buildValve({ position }),
        }),
      });

      expect(screen.queryAllByText(/still shut off the water/)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('a hub that sends only the required fields', () => {
  const state = buildReportedState({
    valve: { position: 'moving', protectMode: true },
    devices: [],
    settings: null,
  });

  it('shows a moving valve without a direction', async () => {
    await renderWithBackend({ state });

    expect(screen.getByText('Valve moving')).toBeOnTheScreen();
  });

  it('still has the Protect Mode switch', async () => {
    await renderWithBackend({ state }, { route: { name: 'ValveSettings' } });

    expect(screen.getByRole('switch', { name: /Protect Mode/ })).toBeChecked();
  });
});

describe('a lost connection', () => {
  it('warns that a shutoff in progress may not have finished', async () => {
    const valve = buildValve({
      position: 'moving',
      closeReason: 'leak_detected',
    });

    await renderWithBackend({
      state: buildReportedState({ valve }),
      alerts: [buildAlert()],
      hubs: [buildHub({ online: false })],
      hub: 'down',
    });

    expect(screen.getByText(/^Water may still be on/)).toBeOnTheScreen();
  });

  it('does not call the phone offline when only the server is down', async () => {
    const { backend } = await renderApp({ route: { name: 'Alerts' } });

    backend.server = 'down';
    await advanceTime(5_000);

    expect(screen.getByText("Couldn't refresh")).toBeOnTheScreen();
  });
});
