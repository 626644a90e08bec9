import { screen } from '@testing-library/react-native';

import { CAR } from '@/dev/sample-data';
import { createSampleResults, SAMPLE_SERVER_URL } from '@/dev/scenarios/speed';

import { advanceTime, enterText, pressControl, renderApp } from '../support/app';
import { getNotificationTexts, MINUTE_MS, setUpPhone, startSharing } from '../support/phone';

async function openSettings(setup) {
  const phone = setUpPhone(setup);
  await renderApp(phone, 'Settings');
  return phone;
}

function getRow(title) {
  return screen.getByRole('button', { name: title });
}

function readRecord(phone, key) {
  return JSON.parse(phone.storage.get(key));
}

describe('the status rows', () => {
  test.each([
    ['Control mode', /Full control/, { mode: 'privileged' }],
    ['Control mode', /Standard/, { mode: 'standard' }],
    ['Control mode', /Alerts only/, { mode: 'manual' }],
    ['Control mode', /Checking…/, { state: { binderDelayMs: 3000 } }],
    ['Permissions', /Everything needed is allowed/, {}],
    [
      'Permissions',
      /2 permissions missing/,
      { state: { deniedPermissions: ['nearbyDevices', 'exactAlarms'] } },
    ],
    ['Automation', /Off/, { settings: { bluetoothTriggerDevices: [CAR] } }],
    [
      'Automation',
      /On with 1 Bluetooth device/,
      { settings: { isBluetoothTriggerEnabled: true, bluetoothTriggerDevices: [CAR] } },
    ],
    ['Automation', /Limits always apply/, { settings: { isMonitoringEnabled: true } }],
  ])('%s shows %s', async (title, expectedText, setup) => {
    await openSettings(setup);

    expect(getRow(title)).toHaveTextContent(expectedText);
  });

  test.each(['Control mode', 'Permissions', 'Automation', 'About'])('%s opens its screen', async (title) => {
    const phone = await openSettings();

    await pressControl(phone, title);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});

describe('with routine notices switched off', () => {
  async function reachTimerMuted(mode) {
    const phone = setUpPhone({ mode, limits: { timerEnabled: true, timerMinutes: 1 } });
    await startSharing(phone);
    await renderApp(phone, 'Settings');
    await pressControl(phone, 'Routine notices', 'switch');
    await advanceTime(phone, 1.5 * MINUTE_MS);
    return phone;
  }

  test('an automatic stop posts nothing', async () => {
    const phone = await reachTimerMuted('privileged');

    expect(phone.getState().wifiState).toBe('off');
    expect(getNotificationTexts(phone)).toEqual([]);
  });

  test('the alert for a hotspot that is still on is posted', async () => {
    const phone = await reachTimerMuted('manual');

    expect(phone.getState().notifications).toMatchObject([{ kind: 'alert' }]);
  });
});

test('notifications that Android blocks link to its settings', async () => {
  const phone = await openSettings({ state: { deniedPermissions: ['notifications'] } });

  await pressControl(phone, 'Open settings');

  expect(phone.getState().openedPages).toEqual(['permission:notifications']);
});

describe('the speed test server', () => {
  test('is saved in normalized form', async () => {
    const phone = await openSettings();
    await pressControl(phone, 'Speed test server');

    await enterText(phone, 'Server address', 'SPEED.example.com:8443/');
    await pressControl(phone, 'Save');

    expect(readRecord(phone, 'settings.v1').speedTestUrl).toBe('https://speed.example.com:8443');
    expect(getRow('Speed test server')).toHaveTextContent(/speed\.example\.com:8443/);
  });

  test('can be removed', async () => {
    const phone = await openSettings({ settings: { speedTestUrl: SAMPLE_SERVER_URL } });
    await pressControl(phone, 'Speed test server');

    await pressControl(phone, 'Remove server');

    expect(getRow('Speed test server')).toHaveTextContent(/Not set/);
  });

  test('stays in its open form after a failed write', async () => {
    const phone = await openSettings({ state: { unwritableKeys: ['settings'] } });
    await pressControl(phone, 'Speed test server');

    await enterText(phone, 'Server address', 'speed.example.com');
    await pressControl(phone, 'Save');

    expect(screen.getByLabelText('Server address')).toHaveDisplayValue('speed.example.com');
  });
});

describe('Clear history', () => {
  const EARLIER_DAY = { date: '2026-12-20', bytes: 1000, lastSessionId: 'earlier' };
  const CURRENT_DAY = { date: '2027-01-10', bytes: 2000, lastSessionId: 'current' };
  const SEEN_AT = '2027-01-10T08:00:00.000Z';
  const DEVICE = { ip: null, hostname: null, firstSeen: SEEN_AT, lastSeen: SEEN_AT, connected: false };
  const NAMED_DEVICE = { ...DEVICE, mac: '3c:22:fb:10:8a:4e', customName: 'Work laptop' };
  const RECORDS = {
    speedResults: createSampleResults(3),
    sessionHistory: [
      { id: 'current', startedAt: SEEN_AT, durationMs: 1, usedBytes: 2000, endReason: 'user' },
    ],
    dailyUsage: [EARLIER_DAY, CURRENT_DAY],
    devices: [NAMED_DEVICE, { ...DEVICE, mac: 'da:a1:19:6b:02:c7', customName: null }],
  };

  async function openClearHistory(setup) {
    const phone = await openSettings({ records: RECORDS, ...setup });
    await pressControl(phone, 'Clear history');
    return phone;
  }

  test('is disabled until something is selected', async () => {
    await openClearHistory();

    expect(screen.getByRole('button', { name: 'Clear selected' })).toBeDisabled();
  });

  test('names the selection before it clears anything', async () => {
    const phone = await openClearHistory();

    await pressControl(phone, /^Speed test results/, 'checkbox');
    await pressControl(phone, /^Past sessions/, 'checkbox');

    expect(screen.getByText(/This deletes speed test results and past sessions/)).toBeOnTheScreen();
    expect(readRecord(phone, 'speed-results.v1')).toHaveLength(3);
  });

  test.each([
    [/^Speed test results/, { speedResults: [] }],
    [/^Past sessions/, { sessionHistory: [] }],
    [/^Daily usage/, { dailyUsage: [] }],
    [/^Unnamed devices/, { devices: [NAMED_DEVICE] }],
  ])('clears only %s', async (optionName, expectedChanges) => {
    const phone = await openClearHistory();

    await pressControl(phone, optionName, 'checkbox');
    await pressControl(phone, 'Clear selected');

    expect({
      speedResults: readRecord(phone, 'speed-results.v1'),
      sessionHistory: readRecord(phone, 'session-history.v1'),
      dailyUsage: readRecord(phone, 'daily-usage.v1'),
      devices: readRecord(phone, 'devices.v1'),
    }).toEqual({ ...RECORDS, ...expectedChanges });
  });

  test('keeps the current cycle while the plan limit is on, and says so', async () => {
    const phone = await openClearHistory({ limits: { planEnabled: true } });

    await pressControl(phone, /This cycle’s usage is kept while your plan limit is on/, 'checkbox');
    await pressControl(phone, 'Clear selected');

    expect(readRecord(phone, 'daily-usage.v1')).toEqual([CURRENT_DAY]);
    expect(screen.getByText('Cleared daily usage from earlier cycles')).toBeOnTheScreen();
  });

  test('reports a failed write instead of success', async () => {
    const phone = await openClearHistory({ state: { unwritableKeys: ['speed-results'] } });

    await pressControl(phone, /^Speed test results/, 'checkbox');
    await pressControl(phone, 'Clear selected');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Clear selected' })).toBeEnabled();
  });
});
