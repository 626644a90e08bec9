import {
  CONTROL_MODES,
  getSession,
  MB,
  MINUTE_MS,
  SECOND_MS,
  setUpPhone,
  startSharing,
} from '../support/phone';

describe.each(CONTROL_MODES)('outside changes in %s mode', (mode) => {
  test('a hotspot turned on elsewhere is adopted from the moment it is observed, with limits', async () => {
    const phone = setUpPhone({ mode, limits: { timerEnabled: true } });
    await phone.setHotspotOn(true);
    await phone.advanceTime(10 * MINUTE_MS);

    await phone.openApp();

    const startedAt = phone.clock.getTime().toISOString();
    expect(getSession(phone)).toMatchObject({ state: 'on', startedAt, limits: { timerEnabled: true } });
  });

  test('a hotspot turned off elsewhere ends the session with the reason system', async () => {
    const phone = setUpPhone({ mode });
    await startSharing(phone);

    await phone.setHotspotOn(false);

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'system' });
  });

  test('a killed process resumes the same session, deadline and usage', async () => {
    const phone = setUpPhone({ mode, limits: { timerEnabled: true } });
    await startSharing(phone);
    const { id } = getSession(phone);
    const { deadlineElapsedMs } = phone.getState().deadlineAlarm;
    phone.counters.addBytes(9 * MB);
    await phone.advanceTime(25 * SECOND_MS);

    phone.killProcess();
    phone.counters.addBytes(3 * MB);
    await phone.advanceTime(10 * SECOND_MS);

    expect(getSession(phone)).toMatchObject({ id, state: 'on', usage: { usedBytes: 12 * MB } });
    expect(phone.getState().deadlineAlarm.deadlineElapsedMs).toBe(deadlineElapsedMs);
  });

  test('a reboot ends the session with the reason system, even past its deadline', async () => {
    const phone = setUpPhone({ mode, limits: { timerEnabled: true, timerMinutes: 5 } });
    await startSharing(phone);

    await phone.rebootPhone(60 * MINUTE_MS);
    await phone.advanceTime(5 * SECOND_MS);

    expect(getSession(phone)).toMatchObject({ state: 'off', endReason: 'system' });
    expect(phone.getState().widget.state).toBe('off');
  });
});
