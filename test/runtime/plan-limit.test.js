import { LAPTOP } from '@/dev/sample-data';
import { DEFAULT_LIMITS } from '@/domain/limits';

import {
  CONTROL_MODES,
  getNotificationTexts,
  getSession,
  MB,
  MINUTE_MS,
  runCommand,
  SECOND_MS,
  setUpPhone,
  startSharing,
} from '../support/phone';

const ONE_GB_PLAN = { planEnabled: true, planGb: 1, planCycle: { kind: 'monthly', startDay: 5 } };

function setUpPlan(usedMb, mode) {
  const dailyUsage = [
    { date: '2027-01-04', bytes: 5000 * MB, lastSessionId: 'previous-cycle' },
    { date: '2027-01-05', bytes: usedMb * MB, lastSessionId: 'current-cycle' },
  ];
  return setUpPhone({ mode, limits: ONE_GB_PLAN, records: { dailyUsage }, state: { clients: [LAPTOP] } });
}

test.each(CONTROL_MODES)(
  'the plan limit acts on the cycle’s total with no screen, in %s mode',
  async (mode) => {
    const phone = setUpPlan(1000, mode);
    await startSharing(phone);
    await phone.leaveApp();

    phone.counters.addBytes(24 * MB);
    await phone.advanceTime(SECOND_MS);

    expect(getNotificationTexts(phone).at(-1)).toContain('Your 1 GB plan limit was reached');
    expect(phone.getState().wifiState).toBe(mode === 'manual' ? 'on' : 'off');
  },
);

test('usage of an earlier cycle does not count', async () => {
  const phone = setUpPlan(0);

  await startSharing(phone);

  expect(getSession(phone).state).toBe('on');
});

test('the warning at 80% comes once per cycle', async () => {
  const phone = setUpPlan(800);
  await startSharing(phone);
  phone.counters.addBytes(20 * MB);
  await phone.advanceTime(10 * SECOND_MS);
  await phone.setHotspotOn(false);
  phone.killProcess();

  await startSharing(phone);
  await phone.advanceTime(MINUTE_MS);

  expect(phone.notificationLog.filter(({ title }) => title.startsWith('80%'))).toHaveLength(1);
});

describe('once the plan is used up', () => {
  async function attemptStart(prepare) {
    const phone = setUpPlan(1024);
    await phone.openApp();
    await prepare(phone);
    await startSharing(phone);
    return phone.getState().wifiState;
  }

  test('the hotspot does not start', async () => {
    expect(await attemptStart(() => undefined)).toBe('off');
  });

  test('clearing the usage history does not reset it', async () => {
    expect(await attemptStart((phone) => runCommand(phone, 'clearHistory', ['dailyUsage', 'sessions']))).toBe(
      'off',
    );
  });

  test('a higher limit allows a start', async () => {
    const limits = { ...DEFAULT_LIMITS, ...ONE_GB_PLAN, planGb: 1.5 };

    expect(await attemptStart((phone) => runCommand(phone, 'saveLimits', limits))).toBe('on');
  });

  test('the next cycle allows a start', async () => {
    expect(await attemptStart((phone) => phone.setWallClock(new Date(2027, 1, 5)))).toBe('on');
  });

  test('a hotspot turned on elsewhere is stopped', async () => {
    const phone = setUpPlan(1024);
    await phone.openApp();

    await phone.setHotspotOn(true);

    expect(getSession(phone).stopReason).toBe('plan');
  });
});
