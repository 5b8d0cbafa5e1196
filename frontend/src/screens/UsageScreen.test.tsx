import { fireEvent, screen, within } from '@testing-library/react-native';

import { createErrorReply } from '../../test/fakeHttp';
import { buildHub, buildSnapshot, buildUser } from '../../test/fixtures';
import { advanceTime, renderApp, restartApp } from '../../test/renderApp';
import {
  buildDays,
  buildHours,
  createUsageBackend,
} from '../../test/usageFixtures';
import { getButton, pressButton, pressRole } from '../../test/userActions';

function renderUsage(backend = createUsageBackend(), date?: string) {
  return renderApp({ backend, route: { name: 'Usage', params: { date } } });
}

const getDailyChart = () => screen.getByLabelText(/^Daily usage/);
const getHourlyChart = () => screen.getByLabelText(/^Hourly usage/);
const countBars = (chart) => within(chart).queryAllByTestId('bar').length;

describe('daily usage', () => {
  it('shows the totals of the day, week and month', async () => {
    await renderUsage();
    expect(screen.getByLabelText('Today: 86 gal')).toBeOnTheScreen();
    expect(screen.getByLabelText('This week: 912 gal')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month: 3,406 gal')).toBeOnTheScreen();
  });

  it("does not present yesterday's total as today's", async () => {
    const days = buildDays(undefined, { lastDate: '2027-05-23' });
    await renderUsage(createUsageBackend({ days }));
    expect(screen.getByLabelText('Yesterday: 86 gal')).toBeOnTheScreen();
  });

  it("does not present last month's total as this month's", async () => {
    const days = buildDays(undefined, { lastDate: '2027-04-30' });
    await renderUsage(createUsageBackend({ days }));
    expect(
      screen.getByLabelText('Month to Apr 30: 3,406 gal'),
    ).toBeOnTheScreen();
  });

  it('calls a day that has just begun on the server today', async () => {
    const days = buildDays(undefined, { lastDate: '2027-05-25' });
    await renderUsage(createUsageBackend({ days }));
    expect(screen.getByLabelText(/^Hourly usage, Today/)).toBeOnTheScreen();
  });

  it('shows 90 bars', async () => {
    await renderUsage();
    expect(countBars(getDailyChart())).toBe(90);
  });

  it('averages neither the days without data nor today', async () => {
    const gallonsByDate = {
      '2027-05-20': 100,
      '2027-05-22': 200,
      '2027-05-24': 3,
    };
    const days = buildDays((date) => gallonsByDate[date] ?? null);
    await renderUsage(createUsageBackend({ days }));
    expect(screen.getByText('Average 150 gal a day')).toBeOnTheScreen();
  });

  it('names the highest day', async () => {
    const days = buildDays((date) => (date === '2027-05-18' ? 290 : 140));
    await renderUsage(createUsageBackend({ days }));
    expect(screen.getByText('Tuesday, May 18')).toBeOnTheScreen();
    expect(screen.getByText('290 gal')).toBeOnTheScreen();
  });

  it('shows 67 gallons as 253.6 liters', async () => {
    const user = buildUser({ units: 'L' });
    await renderUsage(createUsageBackend({ dayTotal: 67 }, { user }));
    expect(screen.getByLabelText('Today: 253.6 L')).toBeOnTheScreen();
  });

  it('rounds the axis in liters', async () => {
    const user = buildUser({ units: 'L' });
    await renderUsage(createUsageBackend({}, { user }));
    expect(within(getDailyChart()).getByText('600')).toBeOnTheScreen();
  });
});

describe('hourly usage', () => {
  it('starts on today, with no next day', async () => {
    await renderUsage();
    expect(getHourlyChart()).toHaveAccessibleName(
      'Hourly usage, Today. 140 gal · most at 7 AM.',
    );
    expect(getButton('Next day')).toBeDisabled();
  });

  it('steps to the previous day', async () => {
    const { backend } = await renderUsage();
    await pressButton('Previous day');
    expect(getHourlyChart()).toHaveAccessibleName(/Yesterday/);
    expect(backend.requests.at(-1).query.get('from')).toBe('2027-05-23');
  });

  it('offers no day before the first of the 90', async () => {
    await renderUsage(createUsageBackend(), '2027-02-24');
    expect(getButton('Previous day')).toBeDisabled();
  });

  it('says that a day without data was not recorded', async () => {
    const days = buildDays((date) => (date === '2027-05-18' ? null : 140));
    await renderUsage(createUsageBackend({ days }), '2027-05-18');
    expect(screen.getByText('Nothing was recorded')).toBeOnTheScreen();
  });

  it('shows the volume and peak of the selected hour', async () => {
    await renderUsage();
    fireEvent(getHourlyChart(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByText('12 AM · 2 gal · peak 2.4 gpm')).toBeOnTheScreen();
  });

  it("keeps an evening on the hub's day when it is the next day on the phone", async () => {
    const offset = '-07:00';
    const gallonsByHour = { 16: 5, 18: 10 };
    const backend = createUsageBackend(
      {
        days: buildDays(() => 15, { offset }),
        getHours: (date) =>
          buildHours(date, (hour) => gallonsByHour[hour] ?? 0, { offset }),
      },
      { hubs: [buildHub({ utcOffsetMinutes: -420 })] },
    );
    await renderUsage(backend, '2027-05-18');
    expect(getHourlyChart()).toHaveAccessibleName(
      'Hourly usage, Tuesday, May 18. 15 gal · most at 6 PM.',
    );
  });

  it.each([
    {
      barCount: 23,
      date: '2027-03-14',
      firstHour: 3,
      offsets: ['-05:00', '-04:00'],
    },
    {
      barCount: 25,
      date: '2026-11-01',
      firstHour: 1,
      offsets: ['-04:00', '-05:00'],
    },
  ])(
    'shows $barCount bars on the clock change of $date',
    async ({ barCount, date, firstHour, offsets: [before, after] }) => {
      const backend = createUsageBackend({
        days: buildDays(() => barCount, { lastDate: date, offset: before }),
        getHours: () => [
          ...buildHours(date, () => 1, { lastHour: 1, offset: before }),
          ...buildHours(date, () => 1, { firstHour, offset: after }),
        ],
      });
      await renderUsage(backend);
      expect(countBars(getHourlyChart())).toBe(barCount);
      expect(getHourlyChart()).toHaveAccessibleName(RegExp(`${barCount} gal`));
    },
  );
});

describe('last shutoff', () => {
  it('marks the shutoff on the flow curve', async () => {
    const snapshot = buildSnapshot({ reason: 'high_flow' });
    await renderUsage(createUsageBackend({}, { snapshot }));
    expect(screen.getByText('May 24 · high flow · in gpm')).toBeOnTheScreen();
    expect(screen.getByText('Shutoff began 7:12 AM')).toBeOnTheScreen();
    expect(screen.getByLabelText(/It peaked at 6 gpm/)).toBeOnTheScreen();
  });

  it('says that there has been none', async () => {
    await renderUsage();
    expect(screen.getByText('No shutoff recorded')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it("shares a CSV file in the user's units", async () => {
    const user = buildUser({ units: 'L' });
    const { services } = await renderUsage(createUsageBackend({}, { user }));
    await pressButton(/Export hourly usage/);
    expect(services.sharedFiles).toEqual([
      {
        name: 'mainstay-usage-2027-05-24.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('2027-05-24,07:00,UTC-05:00,117.335'),
      },
    ]);
  });

  it('reports a failure', async () => {
    const { backend } = await renderUsage();
    backend.on('GET /hubs/:hubId/usage', () =>
      createErrorReply(500, 'internal'),
    );
    await pressButton(/Export hourly usage/);
    expect(screen.getByText("Couldn't export your usage")).toBeOnTheScreen();
  });
});

describe('states', () => {
  it('says that no usage has been recorded', async () => {
    await renderUsage(createUsageBackend({ days: buildDays(() => null) }));
    expect(screen.getByText('No usage recorded yet.')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderUsage(createUsageBackend({}, { server: 'hanging' }));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const { backend } = await renderUsage(
      createUsageBackend({}, { server: 'down' }),
    );
    backend.server = 'up';
    await pressButton('Retry');
    expect(screen.getByText('Last 90 days')).toBeOnTheScreen();
  });

  it('shows the saved charts with their age after an offline start', async () => {
    const { services } = await renderUsage();
    await restartApp(() => (services.networkKind = 'none'));
    await pressRole('tab', /Usage/);
    await advanceTime();
    expect(countBars(getDailyChart())).toBe(90);
    expect(screen.getByText('Last updated 9:41 AM')).toBeOnTheScreen();
    expect(getButton(/Export/)).toBeDisabled();
  });
});
