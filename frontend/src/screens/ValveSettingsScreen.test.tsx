import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { buildHub, buildSettings } from '../../test/fixtures';
import { pressButton, pressRole } from '../../test/userActions';
import { advanceTime, renderApp } from '../../test/renderApp';

const route = { name: 'ValveSettings' } as const;
const SCHEDULE = [{ weekdays: [1], startTime: '06:00', durationMinutes: 30 }];

function renderWithSettings(settings = {}) {
  const backend = createFakeBackend();
  backend.updateState({ settings: buildSettings(settings) });
  return renderApp({ backend, route });
}

const getSwitch = (name) => screen.getByRole('switch', { name });
const getSentArgs = (backend) => backend.commands.map(({ args }) => args);

describe('Protect Mode', () => {
  it('turns off after confirmation', async () => {
    const { backend } = await renderWithSettings();
    await pressRole('switch', /Protect Mode/);
    await pressButton('Turn off');
    expect(getSentArgs(backend)).toEqual([{ protectMode: false }]);
    expect(getSwitch(/^Protect Mode/)).not.toBeChecked();
  });

  it('stays on when the confirmation is declined', async () => {
    const { backend } = await renderWithSettings();
    await pressRole('switch', /Protect Mode/);
    await pressButton('Keep it on');
    expect(backend.commands).toEqual([]);
  });

  it('turns on without confirmation', async () => {
    await renderWithSettings({ protectMode: false });
    await pressRole('switch', /^Protect Mode/);
    expect(getSwitch(/^Protect Mode/)).toBeChecked();
  });

  it('keeps the reported position when the hub does not respond', async () => {
    const { backend } = await renderWithSettings({ protectMode: false });
    backend.commandOutcome = 'ignored';
    await pressRole('switch', /^Protect Mode/);
    await advanceTime(31_000);
    expect(screen.getByText("Hub didn't respond")).toBeOnTheScreen();
    expect(getSwitch(/^Protect Mode/)).not.toBeChecked();
  });
});

describe('Away Mode', () => {
  it('turns on at once without an irrigation schedule', async () => {
    const { backend } = await renderWithSettings();
    await pressRole('switch', /Away Mode/);
    expect(getSentArgs(backend)).toEqual([{ awayMode: true }]);
  });

  it.each([
    ['Keep the schedule', { awayMode: true }],
    ['Clear the schedule', { awayMode: true, irrigationSchedule: [] }],
  ])('sends the choice "%s"', async (choice, expectedArgs) => {
    const { backend } = await renderWithSettings({
      irrigationSchedule: SCHEDULE,
    });
    await pressRole('switch', /Away Mode/);
    await pressButton(choice);
    expect(getSentArgs(backend)).toEqual([expectedArgs]);
  });

  it('states a duration limit that is below 15 minutes', async () => {
    await renderWithSettings({ maxDurationMin: 10 });
    expect(getSwitch(/Shuts off after 10 minutes of flow/)).toBeOnTheScreen();
  });

  it('is disabled while Protect Mode is off', async () => {
    await renderWithSettings({ protectMode: false });
    expect(getSwitch(/Away Mode/)).toBeDisabled();
  });
});

describe('pausing the flow limits', () => {
  it.each([
    ['1 hour', 60],
    ['2 hours', 120],
    ['8 hours', 480],
  ])('pauses for %s', async (label, durationMinutes) => {
    const { backend } = await renderWithSettings();
    await pressRole('radio', label);
    expect(backend.commands).toMatchObject([
      { kind: 'pause_flow_limits', args: { durationMinutes } },
    ]);
  });

  it("counts down to the end in the home's zone", async () => {
    await renderWithSettings();
    await pressRole('radio', '2 hours');
    await advanceTime(10_500);
    expect(screen.getByText(/^1:59:5[01]$/)).toBeOnTheScreen();
    expect(screen.getByText(/^Until 11:41 AM/)).toBeOnTheScreen();
  });

  it('resumes', async () => {
    const { backend } = await renderWithSettings();
    await pressRole('radio', '1 hour');
    await pressButton('Resume now');
    expect(getSentArgs(backend).at(-1)).toEqual({ durationMinutes: 0 });
    expect(screen.getByText('Pause the flow limits')).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('disables every control while the phone is offline', async () => {
    const { services } = await renderWithSettings();
    act(() => services.setNetwork('none'));
    await advanceTime();
    expect(screen.getByText(/Showing readings from 9:41 AM/)).toBeOnTheScreen();
    expect(getSwitch(/Protect Mode/)).toBeDisabled();
    expect(getSwitch(/Away Mode/)).toBeDisabled();
    expect(screen.getByRole('radio', { name: '1 hour' })).toBeDisabled();
  });

  it.each([
    ['owner', 1],
    ['member', 0],
  ] as const)(
    'warns the %s of a missing valve with %i actions',
    async (role, expectedCount) => {
      const backend = createFakeBackend({ hubs: [buildHub({ role })] });
      backend.updateState({ valve: null });
      await renderApp({ backend, route });
      expect(screen.getByText('Not protected yet')).toBeOnTheScreen();
      expect(screen.queryAllByText('Add a valve')).toHaveLength(expectedCount);
    },
  );

  it('waits for a hub that has reported no settings', async () => {
    const backend = createFakeBackend();
    backend.updateState({ settings: null });
    await renderApp({ backend, route });
    expect(screen.getByText('Waiting for your hub')).toBeOnTheScreen();
  });
});
