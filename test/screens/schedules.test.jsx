import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime, performAction, pressControl, renderApp } from '../support/app';
import { MINUTE_MS, setUpPhone } from '../support/phone';
import { createSchedule, createSchedules, getAlarmTime, getStoredSchedules } from '../support/schedules';

const MORNING = createSchedule({ id: 'morning', time: '07:45', weekdays: [0, 1] });
const EVENING = createSchedule({ id: 'evening', action: 'off', time: '18:00' });
const MORNING_LABEL = 'Turn on at 07:45, Monday and Sunday';
const EVENING_LABEL = 'Turn off at 18:00, Every day';

async function openSchedules(schedules, setup) {
  const phone = setUpPhone({ ...setup, records: { schedules } });
  await renderApp(phone, 'Schedules');
  return phone;
}

async function openNewSchedule(setup, schedules = []) {
  const phone = await openSchedules(schedules, setup);
  await pressControl(phone, 'Add');
  return phone;
}

async function pickValue(phone, fieldName, value) {
  await performAction(phone, () => void fireEvent.press(screen.getByRole('button', { name: fieldName })));
  await performAction(phone, () => phone.answerPicker(value));
}

function pressBack(phone) {
  return performAction(phone, () => DeviceEventEmitter.emit('hardwareBackPress'));
}

function getLabels(role, name) {
  return screen.getAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

describe('the list', () => {
  test('has an empty state', async () => {
    await openSchedules([]);

    expect(screen.getByText('No schedules')).toBeOnTheScreen();
  });

  test('does not show unreadable schedules as none', async () => {
    await openSchedules([MORNING], { state: { unreadableKeys: ['schedules'] } });

    expect(screen.getByText('Schedules couldn’t be read')).toBeOnTheScreen();
  });

  test('is sorted by time', async () => {
    await openSchedules([EVENING, MORNING]);

    expect(getLabels('switch')).toEqual([MORNING_LABEL, EVENING_LABEL]);
  });

  test.each([
    ['today', EVENING, {}, 'Next: turns off today at 18:00'],
    ['a later day', MORNING, {}, 'Next: turns on Sun 17 Jan at 07:45'],
    ['a 12-hour clock', EVENING, { state: { uses24HourClock: false } }, 'Next: turns off today at 6:00 PM'],
    [
      'inexact alarms',
      EVENING,
      { state: { deniedPermissions: ['exactAlarms'] } },
      'Next: turns off today at 18:00, but may be missed',
    ],
    ['manual mode', EVENING, { mode: 'manual' }, 'Next: alerts you to turn it off today at 18:00'],
  ])('names the next run for %s', async (_description, schedule, setup, expectedText) => {
    await openSchedules([schedule], setup);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('follows a change of the clock format on the return to the app', async () => {
    const phone = await openSchedules([EVENING]);
    await performAction(phone, phone.leaveApp);
    await phone.updateState({ uses24HourClock: false });

    await performAction(phone, phone.openApp);

    expect(screen.getByText('6:00 PM')).toBeOnTheScreen();
  });

  test('has a switch that disables a schedule', async () => {
    const phone = await openSchedules([EVENING]);

    await pressControl(phone, EVENING_LABEL, 'switch');

    expect(screen.getByText('No schedule is switched on')).toBeOnTheScreen();
    expect(getAlarmTime(phone)).toBeNull();
  });

  test('shows a one-off as switched off once it has run', async () => {
    const phone = await openSchedules([createSchedule({ action: 'off', oneOffDate: '2027-01-11' })]);

    await advanceTime(phone, 31 * MINUTE_MS);

    expect(screen.getByRole('switch', { name: 'Turn off at 10:00, Once, today' })).not.toBeChecked();
  });

  test('asks for a later date when a past one-off is switched on', async () => {
    const phone = await openSchedules([createSchedule({ oneOffDate: '2027-01-08', enabled: false })]);

    await pressControl(phone, /Once, Fri 8 Jan/, 'switch');

    expect(screen.getByText('That time has passed. Choose a later date or time.')).toBeOnTheScreen();
    expect(getStoredSchedules(phone)).toMatchObject([{ enabled: false }]);
  });

  test.each([
    ['exactAlarms', 'no schedule', []],
    ['exactAlarms', 'a scheduled stop', [EVENING]],
    ['nearbyDevices', 'a scheduled start', [MORNING]],
  ])('has a card for a denied %s permission with %s', async (name, _description, schedules) => {
    const phone = await openSchedules(schedules, { state: { deniedPermissions: [name] } });

    await pressControl(phone, 'Open settings');

    expect(phone.getState().openedPages).toEqual([`permission:${name}`]);
  });

  test('says in manual mode that a schedule only alerts', async () => {
    await openSchedules([], { mode: 'manual' });

    expect(screen.getByText(/a schedule alerts you instead/)).toBeOnTheScreen();
  });

  test('refuses a 101st schedule', async () => {
    await openNewSchedule({}, createSchedules(100));

    expect(
      screen.getByText('You can have up to 100 schedules. Delete one to add another.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('New schedule')).not.toBeOnTheScreen();
  });
});

describe('deleting', () => {
  test('is a TalkBack action of the row', async () => {
    const phone = await openSchedules([EVENING]);
    const row = screen.getByRole('button', { name: EVENING_LABEL });

    await performAction(
      phone,
      () => void fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
    );

    expect(getStoredSchedules(phone)).toEqual([]);
  });

  test('is a button of the editor', async () => {
    const phone = await openSchedules([EVENING]);
    await pressControl(phone, EVENING_LABEL);

    await pressControl(phone, 'Delete');

    expect(screen.getByText('No schedules')).toBeOnTheScreen();
  });

  test('is undone by Undo', async () => {
    const phone = await openSchedules([EVENING]);
    await pressControl(phone, EVENING_LABEL);
    await pressControl(phone, 'Delete');

    await pressControl(phone, 'Undo');

    expect(screen.getByRole('switch', { name: EVENING_LABEL })).toBeChecked();
  });
});

describe('the editor', () => {
  test('saves the chosen action, time and weekdays', async () => {
    const phone = await openNewSchedule();

    await pressControl(phone, 'Turn off', 'radio');
    await pickValue(phone, /^Time/, new Date(2027, 0, 11, 22, 5));
    await pressControl(phone, 'Sunday');
    await pressControl(phone, 'Save');

    expect(getStoredSchedules(phone)).toMatchObject([
      { action: 'off', time: '22:05', weekdays: [0, 1], oneOffDate: null },
    ]);
  });

  test('saves a one-off without weekdays', async () => {
    const phone = await openNewSchedule();

    await pressControl(phone, 'Once', 'radio');
    await pickValue(phone, /^Date/, new Date(2027, 0, 22));
    await pressControl(phone, 'Save');

    expect(getStoredSchedules(phone)).toMatchObject([{ weekdays: [], oneOffDate: '2027-01-22' }]);
  });

  test('replaces the schedule that it edits', async () => {
    const phone = await openSchedules([EVENING]);
    await pressControl(phone, EVENING_LABEL);

    await pickValue(phone, /^Time/, new Date(2027, 0, 11, 19, 0));
    await pressControl(phone, 'Save');

    expect(getLabels('switch')).toEqual(['Turn off at 19:00, Every day']);
  });

  test('keeps the time when the picker is dismissed', async () => {
    const phone = await openNewSchedule();

    await pickValue(phone, /^Time/, null);

    expect(screen.getByRole('button', { name: 'Time, 10:00' })).toBeOnTheScreen();
  });

  test.each([
    [0, 'Sunday', 'Saturday'],
    [1, 'Monday', 'Sunday'],
    [6, 'Saturday', 'Friday'],
  ])('with first weekday %i, orders the chips from %s to %s', async (firstWeekday, firstName, lastName) => {
    await openNewSchedule({ state: { firstWeekday } });

    const names = getLabels('button', /^[A-Z][a-z]+day$/);

    expect([names[0], names[6]]).toEqual([firstName, lastName]);
  });

  test('requires a weekday', async () => {
    const phone = await openNewSchedule();

    await pressControl(phone, 'Monday');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('proposes tomorrow for a one-off whose time has passed today', async () => {
    const phone = await openNewSchedule();
    await pressControl(phone, 'Once', 'radio');

    await pickValue(phone, /^Time/, new Date(2027, 0, 11, 7, 0));

    expect(screen.getByRole('button', { name: 'Date, Tomorrow' })).toBeOnTheScreen();
  });

  test('rejects a chosen date and time in the past', async () => {
    const phone = await openNewSchedule();
    await pressControl(phone, 'Once', 'radio');
    await pickValue(phone, /^Date/, new Date(2027, 0, 11));

    await pickValue(phone, /^Time/, new Date(2027, 0, 11, 7, 0));

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test.each([
    ['privileged', { timerEnabled: true, dataEnabled: true }, 'Your limits apply: 30 min and 150 MB.'],
    ['manual', { timerEnabled: true }, 'Your limits alert you: 30 min.'],
    ['privileged', {}, 'No limits are set, so none will apply.'],
  ])('in %s mode with the limits %j says "%s"', async (mode, limits, expectedText) => {
    await openNewSchedule({ mode, limits });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('warns when a stop shares the minute of a start', async () => {
    await openNewSchedule({}, [createSchedule({ action: 'off' })]);

    expect(screen.getByText(/off wins/)).toBeOnTheScreen();
  });

  test('closes on the back gesture when nothing has changed', async () => {
    const phone = await openNewSchedule();

    await pressBack(phone);

    expect(screen.getByText('No schedules')).toBeOnTheScreen();
  });

  test('asks before it discards changes', async () => {
    const phone = await openNewSchedule();
    await pressControl(phone, 'Friday');

    await pressBack(phone);
    await pressControl(phone, 'Keep editing');

    expect(screen.getByRole('button', { name: 'Friday' })).toBeSelected();
  });

  test('stays open after a failed write, and a second Save adds no duplicate', async () => {
    const phone = await openNewSchedule({ state: { unwritableKeys: ['schedules'] } });
    await pressControl(phone, 'Save');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    await phone.updateState({ unwritableKeys: [] });

    await pressControl(phone, 'Save');

    expect(getStoredSchedules(phone)).toHaveLength(1);
  });
});
