import type { Usage } from '../../frontend/src/api/types';
import { expect, test } from '../support/fixtures';
import {
  getBarCenter,
  getDailyChart,
  getHourlyChart,
  tapBar,
} from '../support/steps/charts';

test.describe('with 100 days of usage', () => {
  test.beforeEach(async ({ simulator, phone }) => {
    await simulator.createHome({ usageDays: 100 });
    await phone.signIn();
    await phone.openTab('Usage');
  });

  test(
    'shows 90 daily bars and nothing older',
    { tag: '@acceptance' },
    async ({ phone }) => {
      await expect(getDailyChart(phone).getByTestId('bar')).toHaveCount(90);
      await tapBar(getDailyChart(phone), 0);
      await expect(getHourlyChart(phone)).toHaveAccessibleName(
        /Wednesday, Feb 24/,
      );
      await expect(phone.getButton('Previous day')).toBeDisabled();
    },
  );

  test('selects the day on which a drag ends', async ({ phone, page }) => {
    const start = await getBarCenter(getDailyChart(phone), 40);
    const end = await getBarCenter(getDailyChart(phone), 83);
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(end.x, start.y, { steps: 10 });
    await expect(phone.getText(/^May 18 · \d+ gal$/)).toBeVisible();
    await page.mouse.up();
    await expect(getHourlyChart(phone)).toHaveAccessibleName(/Tuesday, May 18/);
  });

  test('selects no day on a vertical drag', async ({ phone, page }) => {
    const { x, y } = await getBarCenter(getDailyChart(phone), 40);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + 20, y - 80, { steps: 10 });
    await page.mouse.up();
    await phone.tapButton('Previous day');
    await expect(getHourlyChart(phone)).toHaveAccessibleName(/Yesterday/);
  });

  test('shows 23 hours on the day that the clocks go forward', async ({
    phone,
  }) => {
    await tapBar(getDailyChart(phone), 18);
    await expect(getHourlyChart(phone)).toHaveAccessibleName(/Sunday, Mar 14/);
    await expect(getHourlyChart(phone).getByTestId('bar')).toHaveCount(23);
  });
});

test("counts an evening on the hub's day, not the phone's", async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome();
  for (const [idleMinutes, flowMinutes] of [
    [379, 10],
    [110, 5],
  ]) {
    await simulator.advanceClock({ minutes: idleMinutes });
    await hub.setFlow(1);
    await simulator.advanceClock({ minutes: flowMinutes });
    await hub.setFlow(0);
  }
  await simulator.advanceClock({ minutes: 3 });
  await phone.signIn();
  await phone.openTab('Usage');
  await expect(getHourlyChart(phone)).toHaveAccessibleName(
    'Hourly usage, Today. 15 gal · most at 4 PM.',
  );
});

test('shows the flow before a high-flow shutoff', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome({ settings: { maxFlowGpm: 5 } });
  await hub.setFlow(6);
  await simulator.advanceClock({ seconds: 70 });
  await phone.signIn();
  await phone.openTab('Usage');
  await expect(phone.getText('May 24 · high flow · in gpm')).toBeVisible();
  await expect(
    phone.page.getByRole('img', { name: /peaked at 6 gpm/ }),
  ).toBeVisible();
});

test('exports hours that add up to the daily usage, in liters', async ({
  simulator,
  phone,
}) => {
  const hub = await simulator.createHome({ usageDays: 100 });
  await simulator.setOwnerUnits('L');
  await phone.signIn();
  await phone.openTab('Usage');
  await phone.tapButton(/Export hourly usage/);
  await expect.poll(() => phone.getSharedFiles()).toHaveLength(1);

  const [file] = await phone.getSharedFiles();
  const [header, ...rows] = file!.content.split('\r\n');
  const { buckets } = await hub.callAsOwner<Usage>('GET', '/usage');
  const actualLiters = rows.reduce(
    (sum, row) => sum + Number(row.split(',')[3]),
    0,
  );
  const expectedLiters = buckets.reduce(
    (sum, day) => sum + day.gallons! * 3.785,
    0,
  );
  expect(header).toBe('Date,Hour,Time zone,Usage (L),Peak flow (L/min)');
  expect(actualLiters).toBeCloseTo(expectedLiters, 0);
});
