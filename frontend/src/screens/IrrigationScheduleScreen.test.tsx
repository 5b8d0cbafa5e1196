import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { buildSettings } from '../../test/fixtures';
import {
  enterText,
  getButton,
  pressButton,
  pressRole,
} from '../../test/userActions';
import { advanceTime, renderApp } from '../../test/renderApp';

const MORNING = { weekdays: [1, 3], startTime: '06:00', durationMinutes: 45 };
const EVENING = { weekdays: [6], startTime: '19:00', durationMinutes: 20 };

function renderSchedule(irrigationSchedule) {
  const backend = createFakeBackend();
  backend.updateState({ settings: buildSettings({ irrigationSchedule }) });
  return renderApp({ backend, route: { name: 'IrrigationSchedule' } });
}

const getSchedule = (backend) => backend.state.settings.irrigationSchedule;

it('adds a window from the empty state', async () => {
  const { backend } = await renderSchedule([]);
  await pressButton('Add a watering time');
  await pressRole('checkbox', 'Saturday');
  await enterText('Start time', '7pm');
  await enterText('Duration', '20');
  await pressButton('Save');
  expect(getSchedule(backend)).toEqual([EVENING]);
  expect(screen.getByText('7:00 PM to 7:20 PM')).toBeOnTheScreen();
});

it('shows the error of each invalid field and sends nothing', async () => {
  const { backend } = await renderSchedule([]);
  await pressButton('Add a watering time');
  await enterText('Start time', '25:00');
  await enterText('Duration', '721');
  await pressButton('Save');
  expect(screen.getByText('Pick at least one day.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter a time/)).toBeOnTheScreen();
  expect(screen.getByText(/from 5 to 720 minutes/)).toBeOnTheScreen();
  expect(backend.commands).toEqual([]);
});

it('edits a window', async () => {
  const { backend } = await renderSchedule([MORNING, EVENING]);
  await pressButton(/6:00 AM/);
  await pressRole('checkbox', 'Monday');
  await pressButton('Save');
  expect(getSchedule(backend)).toEqual([
    { ...MORNING, weekdays: [3] },
    EVENING,
  ]);
});

it('removes the opened window after another member has added one', async () => {
  const { backend } = await renderSchedule([EVENING]);
  await pressButton(/7:00 PM/);
  const irrigationSchedule = [MORNING, EVENING];
  backend.updateState({ settings: buildSettings({ irrigationSchedule }) });
  await advanceTime(5_000);
  await pressButton('Remove');
  expect(getSchedule(backend)).toEqual([MORNING]);
});

it('keeps the form open when the hub refuses', async () => {
  const { backend } = await renderSchedule([MORNING]);
  backend.commandOutcome = 'invalid_argument';
  await pressButton(/6:00 AM/);
  await enterText('Duration', '50');
  await pressButton('Save');
  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('50');
});

it('disables adding at 14 windows', async () => {
  await renderSchedule(
    Array.from({ length: 14 }, (_, index) => ({
      ...MORNING,
      durationMinutes: 5 + index,
    })),
  );
  expect(getButton('Add a watering time')).toBeDisabled();
});
