import { LAPTOP } from '@/dev/sample-data';
import { isEqualJson } from '@/utils/is-equal-json';

import { MB, MINUTE_MS, SECOND_MS } from '../support/phone';

/** Longer than a late start, a confirmation timeout, a poll and the metering failure timeout. */
const SETTLING_MS = 45 * SECOND_MS;
const AUTOMATIC_END_REASONS = ['timer', 'data', 'battery', 'plan', 'idle', 'schedule', 'bluetooth', 'system'];

export const INVARIANTS = ['state', 'limit', 'usage', 'notification', 'storage'];

function getOpenSession({ phone }) {
  const session = phone.getRuntime()?.stores.session.getValue();
  return session?.endedAt === null && session.bootCount === phone.clock.getBootCount() ? session : null;
}

function findPassedLimit(model, session) {
  const { phone, byteBaseline } = model;
  const { limits, startedElapsedMs, extensionMinutes } = session;
  const { percent, isCharging } = phone.getState().battery;
  const elapsedMs = phone.clock.getElapsedMs() - (startedElapsedMs ?? Infinity);
  const trueBytes = phone.counters.getTotalBytes() - (byteBaseline ?? Infinity);
  if (limits.timerEnabled && elapsedMs >= (limits.timerMinutes + extensionMinutes) * MINUTE_MS)
    return 'timer';
  if (limits.dataEnabled && trueBytes >= limits.dataMb * MB) return 'data';
  if (limits.batteryEnabled && percent !== null && percent <= limits.batteryPercent && !isCharging)
    return 'battery';
  return null;
}

function hasAlert({ phone }) {
  return phone
    .getState()
    .notifications.some(({ kind, id }) => kind === 'alert' && id !== 'manual-start' && id !== 'control-lost');
}

/** Past a limit, the hotspot is off or the owner has been alerted, without the app being opened. */
async function checkLimits(model) {
  const { phone } = model;
  await phone.advanceTime(10 * SECOND_MS);
  const session = getOpenSession(model);
  const passedLimit = session && findPassedLimit(model, session);
  await phone.advanceTime(SETTLING_MS);
  if (phone.getState().wifiState !== 'on' || hasAlert(model)) return;
  if (passedLimit && getOpenSession(model)?.id === session.id) {
    model.violations.push([
      'limit',
      `the hotspot is on past its ${passedLimit} limit, and no alert is posted`,
    ]);
  }
  if (
    session?.trigger === 'external' &&
    !model.attemptedLimits.some((limits) => isEqualJson(limits, session.limits))
  ) {
    model.violations.push(['limit', 'a session runs with limits that the owner never chose']);
  }
  if (model.isStartedByApp && !model.hasHadStorageFault && getOpenSession(model) === null) {
    model.violations.push(['limit', 'the hotspot is on at the request of the app, and no session meters it']);
  }
}

/** Once events settle, Home and the widget show the system's state. */
async function checkShownState(model) {
  const { phone } = model;
  const runtime = await phone.openApp();
  await phone.advanceTime(6 * SECOND_MS);
  // A schedule or a limit can begin another transition at any time, so each gets the time to finish.
  for (
    let attempt = 0;
    attempt < 4 && /ing$/.test(runtime.stores.session.getValue()?.state ?? '');
    attempt++
  ) {
    await phone.advanceTime(16 * SECOND_MS);
  }
  const session = runtime.stores.session.getValue();
  const { wifiState, widget } = phone.getState();
  const shownState = session?.state ?? 'off';
  const isShownOn = shownState === 'on' || (shownState === 'error' && session.endedAt === null);
  const isMismatch = wifiState !== 'changing' && isShownOn !== (wifiState === 'on');
  if (/ing$/.test(shownState) || isMismatch || widget.state !== shownState) {
    model.violations.push([
      'state',
      `Home shows ${shownState}, the widget ${widget.state}, and wifiState is ${wifiState}`,
    ]);
  }
}

/** Each automatic stop leaves exactly one notification. A repeat with the same id replaces the first. */
function checkStopNotices({ phone, sessions, violations, hasHadStorageFault }) {
  const stopCount = [...sessions.values()].filter(({ latest }) =>
    AUTOMATIC_END_REASONS.includes(latest.endReason),
  ).length;
  const noticeIds = new Set(
    phone.notificationLog.filter(({ title }) => title === 'Hotspot turned off').map(({ id }) => id),
  );
  if (hasHadStorageFault ? noticeIds.size > sessions.size : noticeIds.size !== stopCount) {
    violations.push(['notification', `${stopCount} automatic stops left ${noticeIds.size} notifications`]);
  }
}

/** Nothing that was saved is lost: a new process reads it back. */
async function checkSavedData(model) {
  const { phone, violations } = model;
  await phone.updateState({ unreadableKeys: [], unwritableKeys: [] });
  model.killProcess();
  const { stores } = await phone.openApp();
  await phone.advanceTime(6 * SECOND_MS);

  if (!model.limitsCandidates.some((limits) => isEqualJson(limits, stores.limits.getValue()))) {
    violations.push(['storage', 'the saved limits are lost']);
  }
  const scheduleIds = stores.schedules.getValue().map(({ id }) => id);
  if (!model.savedScheduleIds.every((id) => scheduleIds.includes(id)))
    violations.push(['storage', 'a saved schedule is lost']);
  const laptop = stores.devices.getValue().find(({ mac }) => mac === LAPTOP.mac.toLowerCase());
  if (!model.laptopNameCandidates.includes(laptop?.customName ?? null))
    violations.push(['storage', 'a saved name is lost']);

  const dailyBytes = stores.dailyUsage.getValue().reduce((sum, { bytes }) => sum + bytes, 0);
  const sessionBytes = stores.sessionHistory.getValue().reduce((sum, { usedBytes }) => sum + usedBytes, 0);
  if (!model.hasHadStorageFault && dailyBytes !== sessionBytes) {
    violations.push(['storage', `the days hold ${dailyBytes} bytes and the sessions ${sessionBytes}`]);
  }
}

/** Lets events settle, then adds every breach to `model.violations`. */
export async function checkInvariants(model) {
  model.killCountdown = null;
  await model.phone.updateState({ noticeDelayMs: 0 });
  await checkLimits(model);
  await checkShownState(model);
  checkStopNotices(model);
  await checkSavedData(model);
}
