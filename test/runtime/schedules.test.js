import {
  getNotificationTexts,
  getSession,
  MINUTE_MS,
  runCommand,
  setUpPhone,
  startSharing,
} from '../support/phone';
import {
  advanceTo,
  createDraft,
  createSchedule,
  createSchedules,
  getAlarmTime,
  getStoredSchedules,
  saveAndExit,
} from '../support/schedules';

/** A local time in January 2027. The phone starts on Monday the 11th at 09:30. */
function createTime(day, hours, minutes = 0) {
  return new Date(2027, 0, day, hours, minutes);
}

function countStarts(phone) {
  const counter = { count: 0 };
  phone.addCallListener((name) => {
    if (name === 'hotspot.start') counter.count += 1;
  });
  return counter;
}

describe('the alarm', () => {
  test('is set for the earliest schedule', async () => {
    const phone = setUpPhone();

    await saveAndExit(phone, { time: '18:00' }, { time: '10:00' }, { time: '07:00' });

    expect(getAlarmTime(phone)).toEqual(createTime(11, 10));
  });

  test('moves to the next occurrence after a run', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, { action: 'off', weekdays: [1, 4] });

    await advanceTo(phone, createTime(11, 10));

    expect(getAlarmTime(phone)).toEqual(createTime(14, 10));
  });

  test.each([
    ['setScheduleEnabled', ['schedule', false]],
    ['deleteSchedule', ['schedule']],
  ])('is cancelled by %s of the only schedule', async (commandName, parameters) => {
    const phone = setUpPhone({ records: { schedules: [createSchedule()] } });
    await phone.openApp();

    await runCommand(phone, commandName, ...parameters);

    expect(getAlarmTime(phone)).toBeNull();
  });

  test('is the only thing left running while the hotspot is off', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, { action: 'off' });

    await advanceTo(phone, createTime(11, 10, 1));

    expect(phone.getState()).toMatchObject({ ongoingNotification: null, isWakeLockHeld: false });
  });

  test('is set again after a reboot', async () => {
    const phone = setUpPhone({ mode: 'standard' });
    await saveAndExit(phone, {});

    await phone.rebootPhone();

    expect(getAlarmTime(phone)).toEqual(createTime(11, 10));
  });

  test('becomes exact once the permission is granted', async () => {
    const phone = setUpPhone({ state: { deniedPermissions: ['exactAlarms'] } });
    await saveAndExit(phone, {});

    await phone.updateState({ deniedPermissions: [] });
    await advanceTo(phone, createTime(11, 10, 1));

    expect(phone.getState().wifiState).toBe('on');
  });

  test('does not lose an overdue run to an edit of another schedule', async () => {
    const phone = setUpPhone({
      state: { deniedPermissions: ['exactAlarms'] },
      records: { schedules: [createSchedule()] },
    });
    await phone.openApp();
    await advanceTo(phone, createTime(11, 10, 1));

    await runCommand(phone, 'saveSchedule', 'other', createDraft({ time: '18:00' }));

    expect(getSession(phone)).toMatchObject({ state: 'starting', trigger: 'schedule' });
  });

  test('is left as it is while the list is unreadable', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, {});
    await phone.updateState({ unreadableKeys: ['schedules'] });
    await phone.openApp();

    await runCommand(phone, 'saveSchedule', 'other', createDraft({ time: '18:00' }));

    expect(getAlarmTime(phone)).toEqual(createTime(11, 10));
  });
});

describe('a due schedule', () => {
  test('starts a session with the stored limits', async () => {
    const phone = setUpPhone({ limits: { timerEnabled: true, timerMinutes: 5 } });
    await saveAndExit(phone, {});

    await advanceTo(phone, createTime(11, 10, 6));

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'timer' });
  });

  test('stops the hotspot and names the reason', async () => {
    const phone = setUpPhone({ records: { schedules: [createSchedule({ action: 'off' })] } });
    await startSharing(phone);
    await phone.leaveApp();

    await advanceTo(phone, createTime(11, 10, 1));

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'schedule' });
    expect(getNotificationTexts(phone)).toEqual([expect.stringMatching(/turned off.*schedule/)]);
  });

  test('only alerts for a stop in manual mode', async () => {
    const phone = setUpPhone({ mode: 'manual', records: { schedules: [createSchedule({ action: 'off' })] } });
    await startSharing(phone);
    await phone.leaveApp();

    await advanceTo(phone, createTime(11, 10, 1));

    expect(phone.getState().notifications).toMatchObject([
      { title: 'The hotspot is still on', tapAction: 'openSystemPage' },
    ]);
  });

  test('does not start the hotspot when a stop shares its minute', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, { action: 'off' }, { action: 'on' });
    const starts = countStarts(phone);

    await advanceTo(phone, createTime(11, 10, 1));

    expect(starts.count).toBe(0);
  });

  test('keeps the running session for "on" while on', async () => {
    const phone = setUpPhone({ records: { schedules: [createSchedule()] } });
    await startSharing(phone);
    const { id } = getSession(phone);

    await advanceTo(phone, createTime(11, 10, 1));

    expect(getSession(phone)).toMatchObject({ id, state: 'on' });
  });

  test('posts nothing for "off" while off', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, { action: 'off' });

    await advanceTo(phone, createTime(11, 10, 1));

    expect(phone.notificationLog).toEqual([]);
  });

  test('disables itself when it is a one-off', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, { oneOffDate: '2027-01-11' });

    await advanceTo(phone, createTime(11, 10, 1));

    expect(getStoredSchedules(phone)).toMatchObject([
      { enabled: false, lastRunAt: createTime(11, 10).toISOString() },
    ]);
  });

  test('is refused with the reason when a permission is denied', async () => {
    const phone = setUpPhone({ state: { deniedPermissions: ['nearbyDevices'] } });
    await saveAndExit(phone, {});

    await advanceTo(phone, createTime(11, 10, 1));

    expect(phone.getState().wifiState).toBe('off');
    expect(getNotificationTexts(phone)).toEqual([
      expect.stringMatching(/schedule couldn’t start.*nearby devices/),
    ]);
  });

  test('does not run again after the owner stops the hotspot within its 5 minutes', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, {});
    await advanceTo(phone, createTime(11, 10, 1));
    await phone.setHotspotOn(false);
    phone.killProcess();

    await phone.openApp();
    await phone.advanceTime(MINUTE_MS);

    expect(phone.getState().wifiState).toBe('off');
  });
});

describe('after Shizuku has died', () => {
  test('the owner is alerted at the reboot, not at the due time', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, {});

    await phone.rebootPhone();
    await phone.advanceTime(MINUTE_MS);

    expect(getNotificationTexts(phone)).toEqual([
      expect.stringContaining('can’t turn the hotspot on or off'),
    ]);
  });

  test('a due start on Android 16 is an alert that opens the system page', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, {});
    await phone.updateState({ shizukuStatus: 'notRunning' });

    await advanceTo(phone, createTime(11, 10, 1));

    expect(phone.getState().notifications).toContainEqual(
      expect.objectContaining({ title: 'Turn on your hotspot', tapAction: 'openSystemPage' }),
    );
  });

  test('a due start on Android 14 still runs', async () => {
    const phone = setUpPhone({ state: { apiLevel: 34 } });
    await saveAndExit(phone, {});
    await phone.updateState({ shizukuStatus: 'notRunning' });

    await advanceTo(phone, createTime(11, 10, 1));

    expect(phone.getState().wifiState).toBe('on');
  });
});

describe('a late schedule', () => {
  async function setUpPoweredOffPhone(downtimeMinutes, draft = {}) {
    const phone = setUpPhone({ mode: 'standard' });
    await saveAndExit(phone, draft);
    await phone.rebootPhone(downtimeMinutes * MINUTE_MS);
    await phone.advanceTime(MINUTE_MS);
    return phone;
  }

  test('runs when the phone boots 5 minutes after its time', async () => {
    const phone = await setUpPoweredOffPhone(35);

    expect(phone.getState().wifiState).toBe('on');
  });

  test('is skipped and reported when the phone boots 6 minutes after its time', async () => {
    const phone = await setUpPoweredOffPhone(36);

    expect(phone.getState().wifiState).toBe('off');
    expect(getNotificationTexts(phone)).toEqual([
      expect.stringContaining('“Turn on” (today, 10:00) was skipped'),
    ]);
  });

  test('gives one notification for several missed runs', async () => {
    const phone = await setUpPoweredOffPhone(3 * 24 * 60);

    expect(phone.notificationLog).toMatchObject([{ title: '3 scheduled runs were missed' }]);
  });

  test('disables itself when it is a missed one-off', async () => {
    const phone = await setUpPoweredOffPhone(60, { oneOffDate: '2027-01-11' });

    expect(getStoredSchedules(phone)).toMatchObject([{ enabled: false, lastRunAt: null }]);
  });

  test('says that the hotspot is still on after a skipped stop, even with notices muted', async () => {
    const phone = setUpPhone({
      settings: { areNoticesEnabled: false },
      state: { deniedPermissions: ['exactAlarms'] },
      records: { schedules: [createSchedule({ action: 'off' })] },
    });
    await startSharing(phone);
    await phone.leaveApp();
    await phone.updateState({ isScreenOn: false });

    await advanceTo(phone, createTime(11, 10, 10));

    expect(getNotificationTexts(phone)).toEqual([expect.stringMatching(/skipped.*The hotspot is still on/)]);
  });
});

describe('a clock change', () => {
  test('forwards past a schedule reports it', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, {});

    await phone.setWallClock(createTime(11, 12));

    expect(phone.notificationLog).toMatchObject([{ title: 'A schedule was missed' }]);
  });

  test('backwards does not repeat the run of the day', async () => {
    const phone = setUpPhone();
    await saveAndExit(phone, { action: 'off' });
    await advanceTo(phone, createTime(11, 10, 1));

    await phone.setWallClock(createTime(11, 9));

    expect(getAlarmTime(phone)).toEqual(createTime(12, 10));
  });

  test.each([
    ['hours', createTime(11, 12)],
    ['a year', new Date(2028, 0, 11, 12)],
  ])('of %s that is corrected in time does not cancel the run', async (_description, wrongTime) => {
    const phone = setUpPhone();
    await saveAndExit(phone, {});
    await phone.setWallClock(wrongTime);

    await phone.setWallClock(createTime(11, 9, 45));
    await advanceTo(phone, createTime(11, 10, 1));

    expect(phone.getState().wifiState).toBe('on');
  });
});

describe('saving', () => {
  test.each([
    ['saveSchedule', ['schedule', createDraft()]],
    ['setScheduleEnabled', ['schedule', true]],
    ['restoreSchedule', [createSchedule()]],
  ])('%s at 10:03 does not run 10:00', async (commandName, parameters) => {
    const phone = setUpPhone({ records: { schedules: [createSchedule({ enabled: false })] } });
    await phone.openApp();
    await advanceTo(phone, createTime(11, 10, 3));

    await runCommand(phone, commandName, ...parameters);
    await phone.dispatchHeadlessEvent({ type: 'reconcileRequested' });

    expect(phone.getState().wifiState).toBe('off');
    expect(getAlarmTime(phone)).toEqual(createTime(12, 10));
  });

  test('a schedule that has run, moved to a later time, runs again that day', async () => {
    const phone = setUpPhone({ records: { schedules: [createSchedule({ action: 'off' })] } });
    await phone.openApp();
    await advanceTo(phone, createTime(11, 10, 1));

    await runCommand(phone, 'saveSchedule', 'schedule', createDraft({ action: 'off', time: '11:00' }));

    expect(getAlarmTime(phone)).toEqual(createTime(11, 11));
  });

  test('a past date and time is rejected', async () => {
    const phone = setUpPhone();
    await phone.openApp();

    const draft = createDraft({ oneOffDate: '2027-01-11', time: '09:00' });

    expect(await runCommand(phone, 'saveSchedule', 'new', draft)).toBe('pastTime');
  });

  test.each([
    ['new', 'tooMany'],
    ['schedule-0', 'saved'],
  ])('with 100 schedules, the id "%s" gives %s', async (id, expectedResult) => {
    const phone = setUpPhone({ records: { schedules: createSchedules(100) } });
    await phone.openApp();

    expect(await runCommand(phone, 'saveSchedule', id, createDraft())).toBe(expectedResult);
  });

  test('a restored one-off whose time has passed is disabled', async () => {
    const phone = setUpPhone();
    await phone.openApp();

    await runCommand(phone, 'restoreSchedule', createSchedule({ oneOffDate: '2027-01-11', time: '09:00' }));

    expect(getStoredSchedules(phone)).toMatchObject([{ enabled: false }]);
  });
});
