import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl, renderApp } from '../support/app';
import { enableLimit, expectStillOnAlert, expectStopped, turnHotspotOn } from '../support/limits';
import { getNotificationTexts, MINUTE_MS, SECOND_MS, setUpPhone, TOGGLING_MODES } from '../support/phone';

async function startWithOneMinuteTimer(mode) {
  const phone = setUpPhone({ mode });
  await renderApp(phone);
  await enableLimit(phone, 'Timer');
  await pressControl(phone, 'Custom timer', 'radio');
  await enterText(phone, 'Timer in minutes', '1');
  await pressControl(phone, 'Save');
  await turnHotspotOn(phone);
  return phone;
}

/** Runs until 59 s after the start, with the screen off and the process killed at 30 s. */
async function runHeadlessWithRestart(phone) {
  screen.unmount();
  await phone.leaveApp();
  await phone.updateState({ isScreenOn: false });
  await phone.advanceTime(30 * SECOND_MS);
  phone.killProcess();
  await phone.advanceTime(29 * SECOND_MS);
}

test.each(TOGGLING_MODES)('check 3: in %s mode, a 1 minute timer stops the hotspot at 60 s', async (mode) => {
  const phone = await startWithOneMinuteTimer(mode);
  await advanceTime(phone, 59 * SECOND_MS);
  expect(phone.getState().wifiState).toBe('on');

  await advanceTime(phone, 2 * SECOND_MS);

  expectStopped(phone, 'timer');
  expect(screen.getByText('Off')).toBeOnTheScreen();
  expect(getNotificationTexts(phone)).toEqual([expect.stringContaining('timer')]);
});

test.each(TOGGLING_MODES)(
  'check 3: in %s mode, the timer holds with no screen mounted and a process restart',
  async (mode) => {
    const phone = await startWithOneMinuteTimer(mode);
    await runHeadlessWithRestart(phone);
    expect(phone.getState().wifiState).toBe('on');

    await phone.advanceTime(2 * SECOND_MS);

    expectStopped(phone, 'timer');
    expect(getNotificationTexts(phone)).toEqual([expect.stringContaining('timer')]);
  },
);

test('check 3: in manual mode, the timer alerts at 60 s and Home stays On', async () => {
  const phone = await startWithOneMinuteTimer('manual');
  await advanceTime(phone, 59 * SECOND_MS);
  expect(getNotificationTexts(phone)).toEqual([]);

  await advanceTime(phone, 2 * SECOND_MS);

  expectStillOnAlert(phone, 'timer');
  expect(screen.getByText('On')).toBeOnTheScreen();
});

test('check 3: in manual mode, the alert repeats each minute', async () => {
  const phone = await startWithOneMinuteTimer('manual');

  await advanceTime(phone, 3 * MINUTE_MS + 15 * SECOND_MS);

  expect(phone.notificationLog.filter(({ kind }) => kind === 'alert')).toHaveLength(3);
});

test('check 3: in manual mode, the timer alerts with no screen mounted and a process restart', async () => {
  const phone = await startWithOneMinuteTimer('manual');
  await runHeadlessWithRestart(phone);
  expect(getNotificationTexts(phone)).toEqual([]);

  await phone.advanceTime(2 * SECOND_MS);

  expectStillOnAlert(phone, 'timer');
});
