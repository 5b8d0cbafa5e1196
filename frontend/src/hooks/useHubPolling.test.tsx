import { screen } from '@testing-library/react-native';

import { createErrorReply } from '../../test/fakeHttp';
import { DETECTOR_ID, HUB_ID } from '../../test/fixtures';
import {
  advanceTime,
  renderApp,
  setAppState,
  TABLET_WIDTH,
} from '../../test/renderApp';
import { updateDevice } from '../../test/scenarios';
import type { ComponentProps } from 'react';
import type { Text } from '../components/common/Text';

const mockRenderedTexts: unknown[] = [];

// Every visible string passes through Text, so its renders show what a poll rendered.
jest.mock('../components/common/Text', () => {
  const actual = jest.requireActual('../components/common/Text');
  return {
    ...actual,
    Text: (props: ComponentProps<typeof Text>) => {
      mockRenderedTexts.push(props.children);
      return <actual.Text {...props} />;
    },
  };
});

/** Lets the navigator finish its first transition. */
async function renderIdleApp(width?: number) {
  const { backend } = await renderApp({ width });
  await advanceTime(1_000);
  return backend;
}

async function getTextsRenderedByPoll() {
  mockRenderedTexts.length = 0;
  await advanceTime(5_000);
  return [...mockRenderedTexts];
}

describe('rendering', () => {
  it.each([390, TABLET_WIDTH])(
    'renders nothing for a poll that changes nothing, at %i points',
    async (width) => {
      const backend = await renderIdleApp(width);

      backend.updateState({});

      expect(await getTextsRenderedByPoll()).toEqual([]);
    },
  );

  it('renders only the gauge for a new flow', async () => {
    const backend = await renderIdleApp();

    backend.updateState({ flowGpm: 3.1 });

    expect(await getTextsRenderedByPoll()).toEqual([
      '3.1',
      'gallons per minute',
    ]);
  });

  it("renders only one device's card for its new battery level", async () => {
    const backend = await renderIdleApp();

    updateDevice(backend, DETECTOR_ID, { battery: 85 });

    expect(await getTextsRenderedByPoll()).toEqual([
      [85, '%'],
      'Laundry room',
      'Dry',
    ]);
  });

  it('renders nothing for a signal change within one bar', async () => {
    const backend = await renderIdleApp();

    updateDevice(backend, DETECTOR_ID, { rssi: -60 });

    expect(await getTextsRenderedByPoll()).toEqual([]);
  });
});

describe('requests', () => {
  it('asks each route and the alerts once every 5 seconds', async () => {
    const { backend } = await renderApp();
    backend.requests = [];

    await advanceTime(5_000);

    expect(backend.requests.map(({ path }) => path).sort()).toEqual([
      `/hubs/${HUB_ID}/alerts`,
      `/hubs/${HUB_ID}/state`,
      '/state',
    ]);
  });

  it('sends none from the Dashboard while another screen covers it', async () => {
    const { backend } = await renderApp({ route: { name: 'Account' } });
    backend.requests = [];

    await advanceTime(40_000);

    expect(backend.requests).toEqual([]);
  });

  it.each([
    [20, 20_000],
    [3_600, 60_000],
  ])(
    'after a Retry-After of %i s, polls again in %i ms',
    async (retryAfterSeconds, expectedDelayMs) => {
      const { backend } = await renderApp({ network: 'cellular' });
      backend.on('GET /hubs.*', () =>
        createErrorReply(503, 'unavailable', { retryAfterSeconds }),
      );
      await advanceTime(5_000);
      backend.requests = [];
      const countPolls = () =>
        backend.requests.filter(({ path }) => path.endsWith('/state')).length;

      await advanceTime(expectedDelayMs - 1_000);
      const earlyCount = countPolls();
      await advanceTime(2_000);

      expect([earlyCount, countPolls()]).toEqual([0, 1]);
    },
  );

  it('sends none in the background', async () => {
    const { backend } = await renderApp();
    await setAppState('background');
    backend.requests = [];

    await advanceTime(40_000);

    expect(backend.requests).toEqual([]);
  });

  it('does not show the reading from before the background as live', async () => {
    const { backend } = await renderApp();
    await setAppState('background');
    await advanceTime(40_000);

    Object.assign(backend, { server: 'hanging', hub: 'hanging' });
    await setAppState('active');

    expect(screen.getByLabelText('No live flow')).toBeOnTheScreen();
  });

  it('polls at once on returning to the foreground', async () => {
    const { backend } = await renderApp();
    await setAppState('background');
    await advanceTime(12_000);

    backend.updateState({ flowGpm: 4.1 });
    await setAppState('active');

    expect(screen.getByLabelText('4.1 gallons per minute')).toBeOnTheScreen();
  });
});
