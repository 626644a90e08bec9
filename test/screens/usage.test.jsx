import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';

import { LAPTOP } from '@/dev/sample-data';
import { USAGE_RECORDS } from '@/dev/scenarios/usage';
import { RECORD_FORMATS } from '@/store/records';

import { advanceTime, performAction, pressControl, renderApp } from '../support/app';
import { MB, MINUTE_MS, SECOND_MS, setUpPhone, startSharing } from '../support/phone';

jest.mock('react-native-gifted-charts', () => ({ BarChart: jest.fn(() => null) }));

const RECORDS = {
  dailyUsage: [
    { date: '2027-01-02', bytes: 400 * MB, lastSessionId: 'first' },
    { date: '2027-01-08', bytes: 500 * MB, lastSessionId: 'second' },
    { date: '2027-01-10', bytes: 200 * MB, lastSessionId: 'third' },
  ],
  sessionHistory: [
    {
      id: 'failed',
      startedAt: new Date(2027, 0, 11, 8, 0).toISOString(),
      durationMs: 0,
      usedBytes: 0,
      endReason: 'error',
    },
    {
      id: 'third',
      startedAt: new Date(2027, 0, 10, 17, 40).toISOString(),
      durationMs: 65 * MINUTE_MS,
      usedBytes: 200 * MB,
      endReason: 'data',
    },
  ],
};

async function openUsage(setup) {
  const phone = setUpPhone({ records: RECORDS, ...setup });
  await renderApp(phone, 'Usage');
  return phone;
}

async function openUsageWhileSharing(setup) {
  const phone = setUpPhone({ records: RECORDS, ...setup });
  await startSharing(phone);
  await renderApp(phone, 'Usage');
  return phone;
}

function layOutChart(phone) {
  const plot = screen.getByTestId('usage-plot', { includeHiddenElements: true });
  return performAction(phone, () => fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 206 } } }));
}

function getBarValues() {
  return BarChart.mock.lastCall[0].data.map(({ value }) => value);
}

describe('periods', () => {
  test('the last 7 days have their total, average and top day', async () => {
    await openUsage();

    expect(screen.getByLabelText('Total 700 MB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Per day 100 MB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Top day 500 MB')).toBeOnTheScreen();
  });

  test('the billing cycle averages only the days so far', async () => {
    const phone = await openUsage();

    await pressControl(phone, 'Billing cycle', 'radio');

    expect(screen.getByLabelText('Total 1.07 GB')).toBeOnTheScreen();
    expect(screen.getByLabelText('Per day 100 MB')).toBeOnTheScreen();
  });

  test('the week moves on at midnight', async () => {
    const phone = await openUsage({ startTime: new Date(2027, 0, 11, 23, 59) });

    await advanceTime(phone, 2 * MINUTE_MS);
    await performAction(phone, () => jest.advanceTimersByTime(MINUTE_MS));

    expect(screen.getByText('6 Jan – 12 Jan')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  test('has a bar for each of the last 7 days', async () => {
    await layOutChart(await openUsage());

    expect(getBarValues()).toEqual([0, 0, 0, 500 * MB, 0, 200 * MB, 0]);
  });

  test.each([
    [1, 1, 'day'],
    [62, 62, 'day'],
    [63, 9, 'week'],
    [365, 53, 'week'],
  ])('shows a cycle of %i days as %i bars of a %s', async (dayCount, expectedBarCount, expectedUnit) => {
    const planCycle = { kind: 'interval', startDate: '2027-01-01', dayCount };
    const phone = await openUsage({ limits: { planEnabled: true, planCycle } });

    await pressControl(phone, 'Billing cycle', 'radio');
    await layOutChart(phone);

    expect(getBarValues()).toHaveLength(expectedBarCount);
    expect(screen.getByRole('heading', { name: `Data per ${expectedUnit}` })).toBeOnTheScreen();
  });

  test('gives each day’s value through its arrows, and stops at today', async () => {
    const phone = await openUsage();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();

    await pressControl(phone, 'Previous day');

    expect(screen.getByLabelText('Yesterday: 200 MB')).toBeOnTheScreen();
  });

  test('is redrawn once in 20 polls', async () => {
    const phone = await openUsageWhileSharing({
      limits: { dataEnabled: true, dataMb: 25 },
      state: { clients: [LAPTOP], trafficMbps: 8 },
    });
    await layOutChart(phone);
    BarChart.mockClear();

    for (let pollIndex = 0; pollIndex < 20; pollIndex += 1) await advanceTime(phone, 250);

    expect(BarChart).toHaveBeenCalledTimes(1);
  });

  test('is not redrawn while no data flows', async () => {
    const phone = await openUsageWhileSharing();
    await layOutChart(phone);
    BarChart.mockClear();

    await advanceTime(phone, 2 * MINUTE_MS);
    await performAction(phone, () => jest.advanceTimersByTime(2 * MINUTE_MS));

    expect(BarChart).not.toHaveBeenCalled();
  });
});

describe('sessions', () => {
  test('an ended session has its duration, data and end reason', async () => {
    await openUsage();

    expect(
      screen.getByLabelText('Yesterday, 17:40, 1 h 5 min, 200 MB, Data limit reached'),
    ).toBeOnTheScreen();
  });

  test('a failed start has no duration or data', async () => {
    await openUsage();

    expect(screen.getByLabelText('Today, 08:00, Couldn’t start')).toBeOnTheScreen();
  });

  test('the open session is listed and included in the total', async () => {
    const phone = await openUsageWhileSharing();

    phone.counters.addBytes(50 * MB);
    await advanceTime(phone, MINUTE_MS);

    expect(screen.getByLabelText('Today, 09:30, 1 min, 50 MB, In progress')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total 750 MB')).toBeOnTheScreen();
  });

  test('a session that ends is counted once', async () => {
    const phone = await openUsageWhileSharing();
    phone.counters.addBytes(50 * MB);
    await advanceTime(phone, 15 * SECOND_MS);

    await performAction(phone, () => phone.setHotspotOn(false));

    expect(screen.queryByText('In progress')).toBeNull();
    expect(screen.getByLabelText('Total 750 MB')).toBeOnTheScreen();
  });

  test('only a part of 200 sessions is rendered at first', async () => {
    await openUsage({ records: USAGE_RECORDS });

    expect(screen.getAllByLabelText(/, \d\d:\d\d, /).length).toBeLessThan(50);
  });
});

describe('the plan', () => {
  test('shows its progress after it is set through the link', async () => {
    const phone = await openUsage();

    await pressControl(phone, /Set a plan limit/);
    await pressControl(phone, 'Plan limit', 'switch');
    await pressControl(phone, 'Save');

    expect(screen.getByRole('heading', { name: 'Usage' })).toBeOnTheScreen();
    expect(screen.getByText('1.07 GB of 10 GB used')).toBeOnTheScreen();
  });

  test('says when it is used up', async () => {
    await openUsage({ limits: { planEnabled: true, planGb: 1 } });

    expect(screen.getByText('Used up')).toBeOnTheScreen();
  });
});

test('without history, the screen says how to get some', async () => {
  await openUsage({ records: {} });

  expect(screen.getByText('No usage yet')).toBeOnTheScreen();
});

test('unreadable history is not shown as empty, and can be read again', async () => {
  const phone = await openUsage({ state: { unreadableKeys: [RECORD_FORMATS.dailyUsage.key] } });
  expect(screen.getByText('Usage couldn’t be read')).toBeOnTheScreen();

  await performAction(phone, () => phone.updateState({ unreadableKeys: [] }));
  await pressControl(phone, 'Try again');

  expect(screen.getByLabelText('Total 700 MB')).toBeOnTheScreen();
});
