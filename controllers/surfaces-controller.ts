import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

import { getEnabledLimits, type LimitReadings } from '@/domain/limits';
import { getTimerDeadlineElapsedMs, type Session } from '@/domain/session';
import { getBluetoothTriggerAddresses } from '@/domain/settings';
import type { DeadlineAlarm, OngoingNotification, WidgetState } from '@/modules/hotspot-service/types';
import { formatTime } from '@/utils/format';
import { isEqualJson } from '@/utils/is-equal-json';

import type { Context } from './context';
import type { MeterController } from './meter-controller';
import {
  selectCapabilities,
  selectIsOnUnconfirmed,
  selectIsRecordUnreadable,
  selectOpenSession,
  selectUnattendedStartBlocker,
} from './selectors';
import { describeLimits } from './text/labels';
import {
  createEndNotice,
  createStillOnAlert,
  SERVICE_REFUSED_ALERT,
  SERVICE_REFUSED_ALERT_ID,
} from './text/notifications';
import {
  createOffWidgetState,
  createSessionNotification,
  createSessionWidgetState,
  WATCHING_NOTIFICATION,
  type SessionView,
} from './text/surfaces';

/** Android rate-limits notification updates, and polls come up to four times a second. */
const MIN_READINGS_AGE_MS = 5000;

/** Derives what Android holds on the app's behalf from the stores, and sends only what has changed. */
export type SurfacesController = {
  /** False when Android refuses to start the service. */
  publishForegroundService(): Promise<boolean>;
  publishDeadlineAlarm(): Promise<void>;
  publishWidget(): Promise<boolean>;
  publishBluetoothTrigger(): Promise<void>;
  /** Android may have dropped or changed its copies, so the next publication sends everything. */
  invalidatePublishedValues(): void;
};

export function createSurfacesController(
  { services, stores, getNow }: Context,
  meter: MeterController,
): SurfacesController {
  const { background, clock, notifications } = services;
  const publishedValues = new Map<string, unknown>();
  let readingsSample: { sessionId: string; elapsedMs: number; readings: LimitReadings } | null = null;
  let isServiceRefusalAlerted = false;

  /** A `send` that resolves to false is repeated by the next publication. */
  async function publishValue<Value>(
    name: string,
    value: Value,
    send: (value: Value) => Promise<unknown>,
  ): Promise<boolean> {
    if (publishedValues.has(name) && isEqualJson(publishedValues.get(name), value)) return true;
    const isAccepted = (await send(value)) !== false;
    if (isAccepted) publishedValues.set(name, value);
    return isAccepted;
  }

  function sampleReadings(session: Session): LimitReadings {
    const elapsedMs = clock.getElapsedMs();
    if (
      readingsSample?.sessionId !== session.id ||
      elapsedMs - readingsSample.elapsedMs >= MIN_READINGS_AGE_MS
    ) {
      readingsSample = { sessionId: session.id, elapsedMs, readings: meter.getReadings(session) };
    }
    return readingsSample.readings;
  }

  function createSessionView(session: Session): SessionView {
    const { time, elapsedMs } = getNow();
    const deadlineMs = time.getTime() + (getTimerDeadlineElapsedMs(session) ?? elapsedMs) - elapsedMs;
    return {
      session,
      readings: sampleReadings(session),
      deadlineText: formatTime(roundToNearestMinutes(deadlineMs), clock.uses24HourClock()),
      isOnUnconfirmed: selectIsOnUnconfirmed(stores),
      clients: stores.clients.getState(),
      canToggleHotspot: selectCapabilities(stores).canToggleHotspot,
    };
  }

  function getOngoingNotification(): OngoingNotification | null {
    const session = selectOpenSession(stores);
    if (session) return createSessionNotification(createSessionView(session));
    const isWatching = stores.status.getValue().watch !== null;
    return isWatching || stores.settings.getValue().isMonitoringEnabled ? WATCHING_NOTIFICATION : null;
  }

  async function setForegroundService(notification: OngoingNotification | null): Promise<boolean> {
    const isAccepted = await background.setForegroundService(notification);
    const session = selectOpenSession(stores);
    const needsAlert = !isAccepted && session?.state === 'on' && getEnabledLimits(session.limits).length > 0;
    if (needsAlert && !isServiceRefusalAlerted) await notifications.postAlert(SERVICE_REFUSED_ALERT);
    if (!needsAlert && isServiceRefusalAlerted) await notifications.dismissAlert(SERVICE_REFUSED_ALERT_ID);
    isServiceRefusalAlerted = needsAlert;
    return isAccepted;
  }

  /** Null once the app has acted on any stop, which also disarms the watchdog. */
  function getDeadlineAlarm(): DeadlineAlarm | null {
    const session = selectOpenSession(stores);
    const deadlineElapsedMs = session?.stopReason === null ? getTimerDeadlineElapsedMs(session) : null;
    if (!session || deadlineElapsedMs === null) return null;
    return {
      sessionId: session.id,
      deadlineElapsedMs,
      stoppedNotice: createEndNotice(session, 'timer', []),
      stillOnAlert: createStillOnAlert(session, 'timer'),
    };
  }

  async function publishDeadlineAlarm(): Promise<void> {
    const alarm = getDeadlineAlarm();
    // Past a deadline that the app has not acted on, setting the alarm again would disarm the watchdog.
    if (alarm && alarm.deadlineElapsedMs <= clock.getElapsedMs()) return;
    await publishValue('alarm', alarm, (value) => background.setDeadlineAlarm(value));
  }

  function getWidgetState(): WidgetState {
    const networkName = stores.config.getValue()?.ssid ?? null;
    const session = selectOpenSession(stores);
    if (session) return createSessionWidgetState(createSessionView(session), networkName);
    const view = {
      hasFailedStart: stores.session.getValue()?.state === 'error',
      blocker: selectUnattendedStartBlocker(stores, clock.getTime()),
      limitDescriptions: describeLimits(stores.limits.getValue()),
      canToggleHotspot: selectCapabilities(stores).canToggleHotspot,
    };
    return createOffWidgetState(view, networkName);
  }

  async function publishBluetoothTrigger(): Promise<void> {
    // The default settings would disable the receiver.
    if (selectIsRecordUnreadable(stores, 'settings')) return;
    const addresses = getBluetoothTriggerAddresses(stores.settings.getValue());
    await publishValue('bluetooth', addresses, (value) => background.setBluetoothTriggerAddresses(value));
  }

  return {
    publishForegroundService: () => publishValue('service', getOngoingNotification(), setForegroundService),
    publishDeadlineAlarm,
    publishWidget: () =>
      publishValue('widget', getWidgetState(), (state) => background.setWidgetState(state)),
    publishBluetoothTrigger,
    invalidatePublishedValues: () => publishedValues.clear(),
  };
}
