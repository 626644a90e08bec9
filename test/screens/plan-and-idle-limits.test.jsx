import { screen } from '@testing-library/react-native';

import { LAPTOP } from '@/dev/sample-data';
import { RECORD_FORMATS } from '@/store/records';

import { advanceTime, enterText, performAction, pressControl, renderApp } from '../support/app';
import { enableLimit, expectStillOnAlert, expectStopped, turnHotspotOn } from '../support/limits';
import { MB, MINUTE_MS, SECOND_MS, setUpPhone, TOGGLING_MODES } from '../support/phone';

const DAILY_USAGE = [
  { date: '2026-12-30', bytes: 2048 * MB, lastSessionId: 'december' },
  { date: '2027-01-05', bytes: 1408 * MB, lastSessionId: 'january' },
];

async function enablePlanLimit(setup) {
  const phone = setUpPhone({ records: { dailyUsage: DAILY_USAGE }, ...setup });
  await renderApp(phone);
  await enableLimit(phone, 'Plan limit');
  return phone;
}

describe('the plan limit', () => {
  /** 128 MB of 1.5 GB are left when the session begins. */
  async function sharePastPlanLimit(mode) {
    const phone = await enablePlanLimit({ mode, state: { clients: [LAPTOP], trafficMbps: 40 } });
    await enterText(phone, 'Data per cycle', '1,5');
    await pressControl(phone, 'Save');
    await turnHotspotOn(phone);
    await advanceTime(phone, 30 * SECOND_MS);
    return phone;
  }

  test('shows what is left, the projected total and the renewal', async () => {
    await enablePlanLimit();

    expect(screen.getByText('8.62 GB left')).toBeOnTheScreen();
    expect(screen.getByText('Projected total: 3.87 GB')).toBeOnTheScreen();
    expect(screen.getByText('Renews Mon 1 Feb')).toBeOnTheScreen();
  });

  test('counts the days of the cycle that is being entered', async () => {
    const phone = await enablePlanLimit();

    await enterText(phone, 'Starts on day', '20');

    expect(screen.getByText('3.37 GB of 10 GB used')).toBeOnTheScreen();
  });

  test('says when the projected total is over the limit', async () => {
    const phone = await enablePlanLimit();

    await enterText(phone, 'Data per cycle', '2');

    expect(screen.getByText('Projected total: 3.87 GB, over the limit')).toBeOnTheScreen();
  });

  test('shows no amount left while the usage history is unreadable', async () => {
    await enablePlanLimit({ state: { unreadableKeys: [RECORD_FORMATS.dailyUsage.key] } });

    expect(screen.getByText(/what’s left isn’t known/)).toBeOnTheScreen();
    expect(screen.queryByText(/GB left/)).toBeNull();
  });

  test('saves a cycle of 28 days from a picked date', async () => {
    const phone = await enablePlanLimit();

    await pressControl(phone, 'Other length', 'radio');
    await enterText(phone, 'Renews every', '28');
    await pressControl(phone, /First day of a cycle/);
    await performAction(phone, () => phone.answerPicker(new Date(2026, 11, 21, 23, 30)));
    await pressControl(phone, 'Save');

    expect(JSON.parse(phone.storage.get(RECORD_FORMATS.limits.key)).planCycle).toEqual({
      kind: 'interval',
      startDate: '2026-12-21',
      dayCount: 28,
    });
  });

  test('keeps the date when the picker is dismissed', async () => {
    const phone = await enablePlanLimit();
    await pressControl(phone, 'Other length', 'radio');
    await pressControl(phone, /First day of a cycle/);

    await performAction(phone, () => phone.answerPicker(null));

    expect(screen.getByText('Mon 11 Jan 2027')).toBeOnTheScreen();
  });

  test('opens a stored amount with three decimals as valid', async () => {
    await renderApp(setUpPhone({ limits: { planEnabled: true, planGb: 1.024 } }), 'Limits');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test.each(TOGGLING_MODES)('stops the hotspot and blocks the next start in %s mode', async (mode) => {
    const phone = await sharePastPlanLimit(mode);

    expectStopped(phone, 'plan');
    expect(screen.getByRole('switch', { name: 'Hotspot' })).toBeDisabled();
  });

  test('alerts in manual mode', async () => {
    const phone = await sharePastPlanLimit('manual');

    expectStillOnAlert(phone, '1.5 GB plan limit');
  });
});

describe('idle shut-off', () => {
  async function shareWithoutClientsForSixMinutes(mode) {
    const phone = setUpPhone({ mode });
    await renderApp(phone);
    await enableLimit(phone, 'Idle shut-off');
    await pressControl(phone, '5 min', 'radio');
    await pressControl(phone, 'Save');
    await turnHotspotOn(phone);
    await advanceTime(phone, 4 * MINUTE_MS);
    expect(phone.getState()).toMatchObject({ wifiState: 'on', notifications: [] });
    await advanceTime(phone, 2 * MINUTE_MS);
    return phone;
  }

  test.each(TOGGLING_MODES)('stops the hotspot in %s mode', async (mode) => {
    expectStopped(await shareWithoutClientsForSixMinutes(mode), 'idle');
  });

  test('alerts in manual mode', async () => {
    expectStillOnAlert(await shareWithoutClientsForSixMinutes('manual'), 'No device was connected for 5 min');
  });

  test('says that an unavailable client list does not count as idle', async () => {
    const phone = setUpPhone({ state: { isClientListUnavailable: true } });
    await renderApp(phone);
    await turnHotspotOn(phone);

    await enableLimit(phone, 'Idle shut-off');

    expect(screen.getByText(/doesn’t count as idle/)).toBeOnTheScreen();
  });
});
