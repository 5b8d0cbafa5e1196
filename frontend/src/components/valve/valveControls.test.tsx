import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../test/fakeBackend';
import { createErrorReply } from '../../../test/fakeHttp';
import { buildValve } from '../../../test/fixtures';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { createLeakBackend } from '../../../test/scenarios';
import { getButton, pressButton } from '../../../test/userActions';

async function closeValve() {
  await pressButton('Close valve');
  await pressButton('Close valve');
}

async function openValve() {
  await pressButton('Open valve');
  await pressButton('Open valve');
}

describe('closing', () => {
  it('sends nothing before the confirmation', async () => {
    const { backend } = await renderApp();

    await pressButton('Close valve');

    expect(screen.getByText('Shut off the water?')).toBeOnTheScreen();
    expect(backend.commands).toEqual([]);
  });

  it.each(['wifi', 'cellular'] as const)(
    'takes two taps on %s',
    async (network) => {
      await renderApp({ network });

      await closeValve();

      expect(screen.getByText('Valve closed')).toBeOnTheScreen();
    },
  );

  it('plays haptics for the confirmation and the result', async () => {
    const { services } = await renderApp();

    await closeValve();

    expect(services.playedHaptics).toEqual(['warning', 'success']);
  });

  it('says after 30 seconds that the hub did not respond, and keeps the valve open', async () => {
    await renderApp({
      backend: createFakeBackend({ commandOutcome: 'ignored' }),
    });

    await closeValve();
    await advanceTime(29_000);
    expect(screen.queryByText("Hub didn't respond")).toBeNull();
    await advanceTime(1_500);

    expect(screen.getByText("Hub didn't respond")).toBeOnTheScreen();
    expect(screen.getByText('Valve open')).toBeOnTheScreen();
  });

  it('shows a stalled valve as closing, then as a fault, never as closed', async () => {
    const { backend } = await renderApp();

    backend.updateState({
      valve: buildValve({ position: 'moving', closeReason: 'manual' }),
    });
    await advanceTime(5_000);
    expect(screen.getByText('Valve closing')).toBeOnTheScreen();
    backend.updateState({
      valve: buildValve({ position: 'fault', closeReason: 'manual' }),
    });
    await advanceTime(1_000);

    expect(screen.getByText('Valve fault')).toBeOnTheScreen();
    expect(screen.getByText(/shut it off by hand/)).toBeOnTheScreen();
  });

  it('opens Sign in and says that the command was not sent when the token is revoked', async () => {
    const { backend } = await renderApp({ network: 'cellular' });
    backend.on('POST /hubs/:hubId/commands', () =>
      createErrorReply(401, 'unauthenticated'),
    );

    await closeValve();

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
    expect(screen.getByText(/the command was not sent/)).toBeOnTheScreen();
  });

  it.each([
    [429, 'rate_limited'],
    [503, 'unavailable'],
  ] as const)(
    'stays signed in and tries again after a %i',
    async (status, code) => {
      const { backend } = await renderApp({ network: 'cellular' });
      backend.on('POST /hubs/:hubId/commands', () =>
        createErrorReply(status, code),
      );

      await closeValve();
      backend.on('POST /hubs/:hubId/commands', ({ body }) =>
        backend.runCommand(body),
      );
      await advanceTime(1_000);

      expect(screen.getByText('Valve closed')).toBeOnTheScreen();
    },
  );
});

describe('opening', () => {
  it('takes one confirmation when the detector is dry', async () => {
    const { backend } = await renderApp({
      backend: createLeakBackend({ isStillWet: false }),
    });

    await openValve();

    expect(backend.commands.map(({ args }) => args)).toEqual([
      { closeCount: 1 },
    ]);
  });

  it('asks a second time past a wet detector', async () => {
    const { backend } = await renderApp({ backend: createLeakBackend() });

    await openValve();
    expect(screen.getByText('Laundry room is still wet')).toBeOnTheScreen();
    expect(backend.commands).toEqual([]);
    await pressButton('Open anyway');

    expect(backend.commands[0]?.args).toEqual({
      closeCount: 1,
      ignoreLeakAlarm: true,
    });
  });

  it('keeps the valve closed after a double tap on the first confirmation', async () => {
    const { backend } = await renderApp({ backend: createLeakBackend() });
    await openValve();

    // The first button of each sheet is at the same position.
    const [firstButton] = screen.getAllByRole('button', {
      name: /^(Open anyway|Keep it closed)$/,
    });
    fireEvent.press(firstButton);
    await advanceTime();

    expect(backend.commands).toEqual([]);
  });

  it('shows the ignored alarm on the card of the detector', async () => {
    await renderApp({ backend: createLeakBackend() });

    await openValve();
    await pressButton('Open anyway');

    expect(screen.getByText('Wet · alarm ignored')).toBeOnTheScreen();
  });

  it('asks a second time when only the hub knows that a detector is wet', async () => {
    const backend = createLeakBackend({ isStillWet: false });
    backend.commandOutcome = 'detector_wet';
    await renderApp({ backend });

    await openValve();

    expect(getButton('Open anyway')).toBeOnTheScreen();
  });

  it('sends the close count from before a shutoff that happened during the confirmation', async () => {
    const { backend } = await renderApp({
      backend: createLeakBackend({ isStillWet: false }),
    });

    await pressButton('Open valve');
    backend.updateState({ valve: { ...backend.state.valve!, closeCount: 2 } });
    await advanceTime(5_000);
    await pressButton('Open valve');

    expect(backend.commands[0]?.args.closeCount).toBe(1);
  });
});
