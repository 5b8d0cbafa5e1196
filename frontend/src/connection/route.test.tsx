import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import {
  buildHub,
  buildReportedState,
  getTimeFromNow,
  HUB_ID,
} from '../../test/fixtures';
import { advanceTime, renderApp, restartApp } from '../../test/renderApp';
import { getButton, pressButton } from '../../test/userActions';

const NEW_ADDRESS = '192.168.1.77:8470';

function getCloseButton() {
  return getButton('Close valve');
}

describe('choosing a route', () => {
  it('uses the relay on mobile data and sends nothing to the local network', async () => {
    const { backend } = await renderApp({ network: 'cellular' });

    expect(screen.getByText('Remote')).toBeOnTheScreen();
    expect(backend.requests.filter(({ target }) => target === 'hub')).toEqual(
      [],
    );
  });

  it('falls back to the relay 3 seconds after the hub stops answering a poll', async () => {
    const { backend } = await renderApp();

    backend.hub = 'hanging';
    await advanceTime(5_000 + 3_000);

    expect(screen.getByText('Remote')).toBeOnTheScreen();
  });

  it('becomes Local as soon as the phone joins the home network', async () => {
    const { services } = await renderApp({ network: 'cellular' });

    services.setNetwork('wifi');
    await advanceTime();

    expect(screen.getByText('Local')).toBeOnTheScreen();
  });

  it("adopts the hub's clock when the phone's is an hour off", async () => {
    const { backend } = await renderApp();

    await restartApp(() =>
      Object.assign(backend, { server: 'down', clockOffsetMs: 3_600_000 }),
    );

    expect(screen.getByText('Local')).toBeOnTheScreen();
  });

  it('never sends the bearer token to the hub', async () => {
    const { backend } = await renderApp();

    const actual = backend.requests
      .filter(({ target }) => target === 'hub')
      .map(({ headers }) => headers.has('Authorization'));

    expect(new Set(actual)).toEqual(new Set([false]));
  });
});

describe('offline', () => {
  it('shows a hub that has been silent for 6 minutes as offline', async () => {
    const hubs = [buildHub({ online: false, lastSeenAt: getTimeFromNow(-6) })];

    await renderApp({
      backend: createFakeBackend({ hubs }),
      network: 'cellular',
    });

    expect(screen.getByText('Offline · last seen 9:35 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText('No live flow')).toBeOnTheScreen();
    expect(getCloseButton()).toBeDisabled();
  });

  it('keeps the last position and its time after a 503', async () => {
    const { backend } = await renderApp({ network: 'cellular' });

    backend.on('GET /hubs/:hubId/state', () =>
      createErrorReply(503, 'unavailable'),
    );
    await advanceTime(5_000);

    expect(screen.getByText('Was open')).toBeOnTheScreen();
    expect(screen.getByText('Offline · last seen 9:41 AM')).toBeOnTheScreen();
  });

  it('disables every control when the phone has no network', async () => {
    const { services } = await renderApp();

    services.setNetwork('none');
    await advanceTime();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getCloseButton()).toBeDisabled();
    expect(getButton('Add device')).toBeDisabled();
  });

  it('offers Retry when the hub has never reported', async () => {
    const backend = createFakeBackend({
      hubs: [buildHub({ online: false })],
      serverStateOverrides: { reportedState: null },
    });

    await renderApp({ backend, network: 'cellular' });

    expect(getButton('Retry')).toBeOnTheScreen();
  });

  it('lets the owner turn on remote access from away', async () => {
    const hubs = [buildHub({ remoteEnabled: false })];
    await renderApp({
      backend: createFakeBackend({ hubs }),
      network: 'cellular',
    });
    expect(getCloseButton()).toBeDisabled();

    await pressButton('Turn on remote access');

    expect(screen.getByText('Remote')).toBeOnTheScreen();
  });

  it('tells a member that remote access is off, without the switch', async () => {
    const hubs = [buildHub({ remoteEnabled: false, role: 'member' })];

    await renderApp({
      backend: createFakeBackend({ hubs }),
      network: 'cellular',
    });

    expect(screen.getByText('Remote access is off')).toBeOnTheScreen();
    expect(screen.queryByText('Turn on remote access')).toBeNull();
  });
});

describe('ordering', () => {
  it.each([
    ['sequence', { sequence: 1 }, { sequence: 2 }],
    ['time', { sequence: undefined }, { sequence: undefined }],
  ])(
    'keeps a local reading when a relay reply with an older %s arrives',
    async (_, older, newer) => {
      const backend = createFakeBackend({
        state: buildReportedState({ ...newer, flowGpm: 3.3 }),
        serverStateOverrides: {
          reportedState: buildReportedState({
            ...older,
            ts: getTimeFromNow(-1),
            flowGpm: 1.1,
          }),
        },
      });
      const { services } = await renderApp({ backend });

      services.setNetwork('cellular');
      await advanceTime(5_000);

      expect(screen.getByLabelText('3.3 gallons per minute')).toBeOnTheScreen();
    },
  );
});

describe('a hub that moves while another machine takes its address', () => {
  async function renderAndMoveHub() {
    const { backend } = await renderApp();
    const forgedState = buildReportedState({ sequence: 999, flowGpm: 9.9 });
    backend.otherHosts = {
      [backend.hubAddress]: {
        ...forgedState,
        hubId: HUB_ID,
        serial: 'MS-204817',
      },
    };
    backend.hubAddress = NEW_ADDRESS;
    return backend;
  }

  it('is reached by the relay, and the other machine is not believed', async () => {
    const backend = await renderAndMoveHub();
    backend.hub = 'hanging';

    await advanceTime(5_000);

    expect(screen.getByText('Remote')).toBeOnTheScreen();
    expect(screen.getByLabelText('2.4 gallons per minute')).toBeOnTheScreen();
  });

  it.each(['up', 'down'] as const)(
    'is Local again while the server is %s',
    async (server) => {
      const backend = await renderAndMoveHub();
      backend.server = server;

      await advanceTime(5_500);

      expect(screen.getByText('Local')).toBeOnTheScreen();
    },
  );
});

it('scans less and less often for a hub that stays away', async () => {
  const { backend } = await renderApp();

  backend.hub = 'down';
  await advanceTime(120_000);

  // At 5, 35 and 95 seconds.
  expect(backend.listRequests('/info')).toHaveLength(3);
});
