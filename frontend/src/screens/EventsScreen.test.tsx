import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeBackend } from '../../test/fakeBackend';
import { createErrorReply } from '../../test/fakeHttp';
import { buildEvent } from '../../test/fixtures';
import { advanceTime, renderApp, TABLET_WIDTH } from '../../test/renderApp';
import { getButton, pressButton, pressRole } from '../../test/userActions';

const PAGE_SIZE = 2;

function renderEvents(events, options = {}) {
  const backend = createFakeBackend({ events });
  return renderApp({ backend, route: { name: 'Events' }, ...options });
}

/** Pages by the id of the last event, as the server's cursor does. */
function createPagingBackend(deviceNames, failingCursors = []) {
  const events = deviceNames.map((name) =>
    buildEvent({ id: name, deviceName: name }),
  );
  const backend = createFakeBackend({ events });
  backend.on('GET /hubs/:hubId/events', ({ query }) => {
    const cursor = query.get('cursor');
    if (failingCursors.includes(cursor))
      return createErrorReply(500, 'internal');
    const start = backend.events.findIndex(({ id }) => id === cursor) + 1;
    const page = backend.events.slice(start, start + PAGE_SIZE);
    const hasMore = start + PAGE_SIZE < backend.events.length;
    return { events: page, nextCursor: hasMore ? page.at(-1).id : null };
  });
  return backend;
}

function getListedRooms() {
  return screen
    .getAllByText(/^Room \d$/)
    .map(({ props }) => props.children)
    .sort();
}

it("groups events by the day in the hub's zone", async () => {
  await renderEvents([
    buildEvent({ createdAt: '2027-05-24T07:12:00-05:00' }),
    buildEvent({ createdAt: '2027-05-23T23:30:00-05:00' }),
    buildEvent({ createdAt: '2027-05-23T06:00:00-05:00' }),
    buildEvent({ createdAt: '2027-05-18T06:00:00-05:00' }),
  ]);
  const actual = screen
    .getAllByRole('heading')
    .map(({ props }) => props.children);
  expect(actual.sort()).toEqual([
    'Events',
    'Today',
    'Tuesday, May 18',
    'Yesterday',
  ]);
  expect(screen.getByText('11:30 PM')).toBeOnTheScreen();
});

it('lists only the types of the chosen filter', async () => {
  await renderEvents([buildEvent(), buildEvent({ type: 'valve_closed' })]);
  await pressRole('radio', 'Valve');
  expect(screen.getByText('Valve closed')).toBeOnTheScreen();
  expect(screen.queryByText('Leak detected')).toBeNull();
});

it('leads from an empty filter back to all events', async () => {
  await renderEvents([buildEvent()]);
  await pressRole('radio', 'Cycles');
  expect(screen.getByText('No cycles yet')).toBeOnTheScreen();
  await pressButton('Show all events');
  expect(screen.getByText('Leak detected')).toBeOnTheScreen();
});

it('says that there are no events', async () => {
  await renderEvents([]);
  expect(screen.getByText('No events yet')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const backend = createPagingBackend(['Room 3', 'Room 2', 'Room 1']);
  await renderEvents([], { backend });
  await advanceTime(500);
  expect(getListedRooms()).toEqual(['Room 1', 'Room 2', 'Room 3']);
  expect(screen.getByText('No older events')).toBeOnTheScreen();
});

it('lists each event once when a new one shifts the pages', async () => {
  const backend = createPagingBackend(['Room 3', 'Room 2', 'Room 1']);
  await renderEvents([], { backend });
  await advanceTime(500);
  backend.events.unshift(buildEvent({ id: 'Room 4', deviceName: 'Room 4' }));
  await advanceTime(20_000);
  expect(getListedRooms()).toEqual(['Room 1', 'Room 2', 'Room 3', 'Room 4']);
});

it('requests only the first page to refresh a long list', async () => {
  const backend = createPagingBackend(['Room 3', 'Room 2', 'Room 1']);
  await renderEvents([], { backend });
  await advanceTime(500);
  backend.events.unshift(buildEvent({ id: 'Room 4', deviceName: 'Room 4' }));
  backend.requests = [];
  await advanceTime(10_000);
  const actual = backend.requests
    .filter(({ path }) => path.endsWith('/events'))
    .map(({ query }) => query.get('cursor'));
  expect(actual).toEqual([null]);
});

it('leaves no gap when more than a page of events is new', async () => {
  const backend = createPagingBackend(['Room 3', 'Room 2', 'Room 1']);
  await renderEvents([], { backend });
  await advanceTime(500);
  for (const name of ['Room 4', 'Room 5', 'Room 6']) {
    backend.events.unshift(buildEvent({ id: name, deviceName: name }));
  }
  await advanceTime(11_000);
  expect(getListedRooms()).toEqual(
    expect.arrayContaining(['Room 3', 'Room 4', 'Room 5', 'Room 6']),
  );
});

it('lists a backdated event after a pull to refresh', async () => {
  const backend = createPagingBackend(['Room 4', 'Room 3', 'Room 2']);
  await renderEvents([], { backend });
  await advanceTime(500);
  backend.events.push(buildEvent({ id: 'Room 1', deviceName: 'Room 1' }));
  const list = screen.getByTestId('event-list');
  fireEvent(list.findByType(RefreshControl), 'refresh');
  await advanceTime(1000);
  expect(getListedRooms()).toEqual(['Room 1', 'Room 2', 'Room 3', 'Room 4']);
});

it('retries a page that failed to load', async () => {
  const failingCursors = ['Room 2'];
  const backend = createPagingBackend(
    ['Room 3', 'Room 2', 'Room 1'],
    failingCursors,
  );
  await renderEvents([], { backend });
  await advanceTime(500);
  expect(screen.getByText("Couldn't load older events.")).toBeOnTheScreen();
  failingCursors.pop();
  await pressButton('Retry');
  expect(getListedRooms()).toEqual(['Room 1', 'Room 2', 'Room 3']);
});

it('offers Retry when the first page fails', async () => {
  const backend = createPagingBackend(['Room 1'], [null]);
  await renderEvents([], { backend });
  expect(getButton('Retry')).toBeOnTheScreen();
});

it('keeps the events and gives their age while offline', async () => {
  const { backend } = await renderEvents([buildEvent()]);
  backend.server = 'down';
  await advanceTime(10_000);
  expect(screen.getByText('Leak detected')).toBeOnTheScreen();
  expect(screen.getByText('Last updated 9:41 AM')).toBeOnTheScreen();
});

it('opens the detail of a tapped event', async () => {
  await renderEvents([buildEvent()]);
  await pressButton(/Leak detected/);
  expect(screen.getByText('Monday, May 24, 2027 at 7:12 AM')).toBeOnTheScreen();
});

it('shows the detail beside the list on a tablet', async () => {
  const events = [buildEvent(), buildEvent({ type: 'low_battery' })];
  await renderEvents(events, { width: TABLET_WIDTH });
  await pressButton(/Battery low/);
  expect(
    screen.getByRole('heading', { name: 'Battery low' }),
  ).toBeOnTheScreen();
  expect(getButton(/Leak detected/)).toBeOnTheScreen();
});
