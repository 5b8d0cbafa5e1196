import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../../test/fakeBackend';
import { buildSettings, buildUser } from '../../../../test/fixtures';
import {
  enterText,
  getButton,
  pressButton,
} from '../../../../test/userActions';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const FLOW_LABEL = 'Maximum flow rate';
const DURATION_LABEL = 'Maximum continuous flow time';

function renderLimits(units: 'gal' | 'L' = 'gal') {
  const backend = createFakeBackend({ user: buildUser({ units }) });
  backend.updateState({ settings: buildSettings({ maxFlowGpm: 5 }) });
  return renderApp({ backend, route: { name: 'ValveSettings' } });
}

async function reportSettings(backend, settings) {
  backend.updateState({ settings: buildSettings(settings) });
  await advanceTime(5_000);
}

const getSaveButton = () => getButton('Save');

it('saves a rate typed with a decimal comma', async () => {
  const { backend } = await renderLimits();
  await enterText(FLOW_LABEL, ' 2,5 ');
  await pressButton('Save');
  expect(backend.state.settings?.maxFlowGpm).toBe(2.5);
  expect(screen.getByLabelText(FLOW_LABEL)).toHaveDisplayValue('2.5');
  expect(getSaveButton()).toBeDisabled();
});

it.each([
  ['gal', FLOW_LABEL, '25', 'Enter a rate from 0.5 to 20 gpm.'],
  ['L', FLOW_LABEL, '1', 'Enter a rate from 1.9 to 75.7 L/min.'],
  ['gal', DURATION_LABEL, '4', 'Enter a whole number from 5 to 240 minutes.'],
] as const)('in %s, rejects %s of %s', async (units, label, text, expected) => {
  await renderLimits(units);
  await enterText(label, text);
  await pressButton('Save');
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

it('shows 5 gpm as 18.9 L/min', async () => {
  await renderLimits('L');
  expect(screen.getByLabelText(FLOW_LABEL)).toHaveDisplayValue('18.9');
});

it.each(['18.9', '18,90'])(
  'keeps exactly 5 gpm when %s L/min is saved',
  async (text) => {
    const { backend } = await renderLimits('L');
    await enterText(FLOW_LABEL, text);
    await enterText(DURATION_LABEL, '45');
    await pressButton('Save');
    expect(backend.state.settings).toMatchObject({
      maxFlowGpm: 5,
      maxDurationMin: 45,
    });
  },
);

it('converts an edited rate in liters to gallons', async () => {
  const { backend } = await renderLimits('L');
  await enterText(FLOW_LABEL, '37.85');
  await pressButton('Save');
  expect(backend.state.settings?.maxFlowGpm).toBeCloseTo(10);
});

it('replaces only the unedited field when a poll reports new limits', async () => {
  const { backend } = await renderLimits();
  await enterText(FLOW_LABEL, '12');
  await reportSettings(backend, { maxFlowGpm: 3, maxDurationMin: 90 });
  expect(screen.getByLabelText(FLOW_LABEL)).toHaveDisplayValue('12');
  expect(screen.getByLabelText(DURATION_LABEL)).toHaveDisplayValue('90');
});

it('follows the hub again after a save', async () => {
  const { backend } = await renderLimits();
  await enterText(FLOW_LABEL, '12');
  await pressButton('Save');
  await reportSettings(backend, { maxFlowGpm: 3 });
  expect(screen.getByLabelText(FLOW_LABEL)).toHaveDisplayValue('3');
});

it('keeps the typed text when the hub does not acknowledge', async () => {
  const { backend } = await renderLimits();
  backend.commandOutcome = 'ignored';
  await enterText(FLOW_LABEL, '12');
  await pressButton('Save');
  expect(screen.queryByText('Limits saved')).toBeNull();
  await advanceTime(31_000);
  expect(screen.getByLabelText(FLOW_LABEL)).toHaveDisplayValue('12');
  expect(getSaveButton()).toBeEnabled();
});

it('asks before discarding typed text', async () => {
  await renderLimits();
  await enterText(FLOW_LABEL, '12');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
