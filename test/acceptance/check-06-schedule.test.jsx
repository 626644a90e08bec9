import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, performAction, pressControl, renderApp } from '../support/app';
import { getSession, MINUTE_MS, SECOND_MS, setUpPhone, TOGGLING_MODES } from '../support/phone';
import { advanceTo, saveAndExit } from '../support/schedules';

// The phone starts on a Monday at 09:30.
const NEXT_MINUTE = new Date(2027, 0, 11, 9, 31);
const DRAFT = { action: 'on', time: '09:31', weekdays: [1] };
const START_WAIT_MS = 10 * SECOND_MS;

async function addScheduleOnScreen(mode) {
  const phone = setUpPhone({ mode });
  await renderApp(phone, 'Schedules');
  await pressControl(phone, 'Add');
  await performAction(phone, () => void fireEvent.press(screen.getByRole('button', { name: /^Time/ })));
  await performAction(phone, () => phone.answerPicker(NEXT_MINUTE));
  await pressControl(phone, 'Save');
  return phone;
}

async function expectAlertToOpenSystemPage(phone) {
  const { wifiState, notifications } = phone.getState();
  expect(wifiState).toBe('off');
  expect(notifications).toMatchObject([{ title: 'Turn on your hotspot' }]);
  await performAction(phone, () => phone.tapNotification(notifications[0].id));
  expect(phone.getState().openedPages).toEqual(['tetherSettings']);
}

test.each(TOGGLING_MODES)(
  'check 6: a schedule for the next minute turns the hotspot on in %s mode',
  async (mode) => {
    const phone = await addScheduleOnScreen(mode);
    await advanceTime(phone, MINUTE_MS - 1);
    expect(phone.getState().wifiState).toBe('off');

    await advanceTime(phone, START_WAIT_MS);

    expect(phone.getState().wifiState).toBe('on');
    expect(getSession(phone).state).toBe('on');
  },
);

test('check 6: a schedule for the next minute posts an alert that opens the system page in manual mode', async () => {
  const phone = await addScheduleOnScreen('manual');

  await advanceTime(phone, MINUTE_MS);

  await expectAlertToOpenSystemPage(phone);
});

describe('from a cold start, with no screen mounted and a binder that takes 3 s', () => {
  async function runFromColdStart(mode) {
    const phone = setUpPhone({ mode, state: { binderDelayMs: 3 * SECOND_MS, isScreenOn: false } });
    await saveAndExit(phone, DRAFT);
    await advanceTo(phone, new Date(NEXT_MINUTE.getTime() - 1));
    expect(phone.getRuntime()).toBeNull();
    await phone.advanceTime(START_WAIT_MS);
    return phone;
  }

  test.each(TOGGLING_MODES)('check 6: the hotspot turns on without an alert in %s mode', async (mode) => {
    const phone = await runFromColdStart(mode);

    expect(phone.getState().wifiState).toBe('on');
    expect(getSession(phone).state).toBe('on');
    expect(phone.notificationLog).toEqual([]);
  });

  test('check 6: an alert opens the system page in manual mode', async () => {
    const phone = await runFromColdStart('manual');

    await expectAlertToOpenSystemPage(phone);
  });
});
