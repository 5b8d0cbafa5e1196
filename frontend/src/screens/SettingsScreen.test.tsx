import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { buildHub, buildMember } from '../../test/fixtures';
import { enterText, pressButton } from '../../test/userActions';
import { advanceTime, renderApp, TABLET_WIDTH } from '../../test/renderApp';

const route = { name: 'Settings' } as const;

it('shows the current value of each row', async () => {
  const members = [
    buildMember({ role: 'owner' }),
    buildMember(),
    buildMember({ status: 'pending' }),
  ];
  await renderApp({ backend: createFakeBackend({ members }), route });
  for (const expected of [
    'Protect Mode: On Up to 8 gpm, 60 min',
    'Gallons · Central Time',
    '4 paired',
    '2 people · 1 invited',
    'On for this phone',
    'owner@example.com',
  ]) {
    expect(screen.getByText(expected)).toBeOnTheScreen();
  }
});

it("hides the owner's rows from a member", async () => {
  const backend = createFakeBackend({ hubs: [buildHub({ role: 'member' })] });
  await renderApp({ backend, route });
  expect(screen.getByText('Valve')).toBeOnTheScreen();
  expect(screen.queryByText('Remote access')).toBeNull();
  expect(screen.queryByText('Members')).toBeNull();
});

it('opens a page over the list on a phone', async () => {
  await renderApp({ route });
  await pressButton(/^System/);
  expect(screen.getByText('Water hardness')).toBeOnTheScreen();
  expect(screen.queryByText('Your water')).toBeNull();
});

describe('on a tablet', () => {
  it('opens a page beside the list', async () => {
    await renderApp({ route, width: TABLET_WIDTH });
    await pressButton(/^System/);
    expect(screen.getByText('Water hardness')).toBeOnTheScreen();
    expect(screen.getByText('Your water')).toBeOnTheScreen();
  });

  it('keeps typed limits while another page is shown', async () => {
    await renderApp({ route, width: TABLET_WIDTH });
    await enterText('Maximum flow rate', '12');
    await pressButton(/^System/);
    await pressButton(/^Valve/);
    expect(screen.getByLabelText('Maximum flow rate')).toHaveDisplayValue('12');
  });

  it('polls once per interval for the list and its page', async () => {
    const { backend } = await renderApp({ route, width: TABLET_WIDTH });
    await pressButton(/^System/);
    backend.requests = [];
    await advanceTime(16_000);
    const polls = backend.listRequests('/state');
    expect(polls).toHaveLength(3);
  });
});
