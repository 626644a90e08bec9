import { setUpPhone } from '../support/phone';
import { advanceTo, getAlarmTime, saveAndExit } from '../support/schedules';
import { changePhoneTimeZone, setTimeZone } from '../support/time-zone';

/** In manual mode each run posts one alert and opens no session, so every run is observable. */
async function setUpSchedule(zone, startTime, draft) {
  setTimeZone(zone);
  const phone = setUpPhone({ mode: 'manual', startTime: new Date(startTime) });
  const runTimes = [];
  phone.addCallListener((name) => {
    if (name === 'notifications.postAlert') runTimes.push(phone.clock.getTime());
  });
  await saveAndExit(phone, draft);
  return { phone, runTimes };
}

test('New York: a daily 07:00 that ran on 13 March runs next on the 14th, 23 hours later', async () => {
  const { phone, runTimes } = await setUpSchedule('America/New_York', '2027-03-13T06:00-05:00', {
    time: '07:00',
  });

  await advanceTo(phone, new Date('2027-03-14T12:00-04:00'));

  expect(runTimes).toEqual([new Date('2027-03-13T07:00-05:00'), new Date('2027-03-14T07:00-04:00')]);
});

test('New York: 02:30 on 14 March, which does not exist, runs at 03:00', async () => {
  const { phone, runTimes } = await setUpSchedule('America/New_York', '2027-03-13T12:00-05:00', {
    time: '02:30',
  });

  await advanceTo(phone, new Date('2027-03-14T12:00-04:00'));

  expect(runTimes).toEqual([new Date('2027-03-14T03:00-04:00')]);
});

test('New York: 01:30 on 7 November, which occurs twice, runs once, at the first', async () => {
  const { phone, runTimes } = await setUpSchedule('America/New_York', '2027-11-06T12:00-04:00', {
    time: '01:30',
  });

  await advanceTo(phone, new Date('2027-11-07T12:00-05:00'));

  expect(runTimes).toEqual([new Date('2027-11-07T01:30-04:00')]);
});

test('New York: a one-off on 10 March runs on the 10th, not the 9th', async () => {
  const draft = { time: '07:00', oneOffDate: '2027-03-10' };
  const { phone, runTimes } = await setUpSchedule('America/New_York', '2027-03-08T12:00-05:00', draft);

  await advanceTo(phone, new Date('2027-03-12T12:00-05:00'));

  expect(runTimes).toEqual([new Date('2027-03-10T07:00-05:00')]);
});

test('Berlin, then London: a 07:00 that has run today runs next tomorrow, at 07:00 London time', async () => {
  const { phone, runTimes } = await setUpSchedule('Europe/Berlin', '2027-01-11T06:00+01:00', {
    time: '07:00',
  });
  await advanceTo(phone, new Date('2027-01-11T07:10+01:00'));

  await changePhoneTimeZone(phone, 'Europe/London');
  await advanceTo(phone, new Date('2027-01-12T12:00Z'));

  expect(runTimes).toEqual([new Date('2027-01-11T07:00+01:00'), new Date('2027-01-12T07:00Z')]);
});

test('a zone change moves the alarm to the same local time', async () => {
  const { phone } = await setUpSchedule('Europe/London', '2027-01-11T04:00Z', { time: '07:00' });

  await changePhoneTimeZone(phone, 'Europe/Berlin');

  expect(getAlarmTime(phone)).toEqual(new Date('2027-01-11T07:00+01:00'));
});

test('a one-off that a zone change moves to before its saving is reported', async () => {
  const draft = { time: '07:00', oneOffDate: '2027-01-11' };
  const { phone } = await setUpSchedule('Europe/London', '2027-01-11T06:30Z', draft);

  await changePhoneTimeZone(phone, 'Europe/Berlin');

  expect(phone.notificationLog).toMatchObject([{ title: 'A schedule was missed' }]);
});
