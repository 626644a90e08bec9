import { getDataLimitBytes } from '@/domain/limits';
import type { ScheduleRun } from '@/domain/schedule';
import { getTimerMinutes, type EndReason, type Session, type StartTrigger } from '@/domain/session';
import type { TetherKind } from '@/domain/system';
import type { Alert, NotificationContent } from '@/modules/hotspot-service/types';
import { formatBytes, formatList, formatMinutes } from '@/utils/format';

import { RESTART_FAILED_MESSAGE, STILL_ON_MESSAGE, TETHER_LABELS } from './labels';

export const MANUAL_START_ALERT_ID = 'manual-start';
export const CONTROL_LOST_ALERT_ID = 'control-lost';
export const SERVICE_REFUSED_ALERT_ID = 'service-refused';
export const METERING_FAILED_ALERT_ID = 'metering-failed';

const TAP_TO_TURN_OFF = 'Tap to turn it off in Android’s hotspot settings.';

const TRIGGER_SOURCES: Record<StartTrigger, string> = {
  app: 'Spotkeeper',
  external: 'Spotkeeper',
  widget: 'Spotkeeper',
  schedule: 'Your schedule',
  bluetooth: 'Your Bluetooth device',
};

/** Ids derive from the session, so that a repeat after a process restart replaces the first. */
export function getStillOnAlertId(session: Session): string {
  return `still-on-${session.id}`;
}

export function getEndNoticeId(session: Session): string {
  return `end-${session.id}`;
}

export function getWarningId(session: Session): string {
  return `warning-${session.id}`;
}

/** The notifications that are true only while `session` is open. */
export function getOpenSessionNotificationIds(session: Session): string[] {
  return [
    getStillOnAlertId(session),
    getWarningId(session),
    SERVICE_REFUSED_ALERT_ID,
    METERING_FAILED_ALERT_ID,
    LIMITS_UNREADABLE_ALERT.id,
  ];
}

export function describeEndReason(session: Session, reason: EndReason): string {
  const { limits } = session;
  const descriptions: Record<EndReason, string> = {
    user: 'You asked to turn it off.',
    timer: `Your ${formatMinutes(getTimerMinutes(session))} timer ended.`,
    data: `Your ${formatBytes(getDataLimitBytes(limits))} data limit was reached.`,
    battery: `The battery reached your ${limits.batteryPercent}% limit.`,
    plan: `Your ${limits.planGb} GB plan limit was reached for this cycle.`,
    idle: `No device was connected for ${formatMinutes(limits.idleMinutes)}.`,
    schedule: 'Your schedule said it was time to stop.',
    bluetooth: 'Your Bluetooth device disconnected.',
    system: 'It was turned off outside Spotkeeper, or the phone restarted.',
    error: session.errorMessage ?? '',
  };
  return descriptions[reason];
}

export function createEndNotice(
  session: Session,
  reason: EndReason,
  activeTethers: TetherKind[],
): NotificationContent {
  const isDataStop = reason === 'data' || reason === 'plan';
  const tetherNames = formatList(activeTethers.map((kind) => TETHER_LABELS[kind]));
  const tetherNote =
    isDataStop && tetherNames ? ` ${tetherNames} tethering is still on and can use data.` : '';
  return {
    id: getEndNoticeId(session),
    title: reason === 'error' ? 'The hotspot didn’t start' : 'Hotspot turned off',
    body: describeEndReason(session, reason) + tetherNote,
  };
}

/** `reason` is null when the stop is part of a restart. */
export function createStillOnAlert(session: Session, reason: EndReason | null): Alert {
  const cause = reason === null ? RESTART_FAILED_MESSAGE : describeEndReason(session, reason);
  return {
    id: getStillOnAlertId(session),
    title: STILL_ON_MESSAGE,
    body: `${cause} ${TAP_TO_TURN_OFF}`,
    tapAction: 'openSystemPage',
  };
}

export function createManualStartAlert(trigger: StartTrigger): Alert {
  const causes: Partial<Record<StartTrigger, string>> = {
    schedule: 'Your schedule is due.',
    bluetooth: 'Your Bluetooth device connected.',
  };
  return {
    id: MANUAL_START_ALERT_ID,
    title: 'Turn on your hotspot',
    body: `${causes[trigger] ?? 'Spotkeeper can’t do it for you right now.'} Tap to open Android’s hotspot settings.`,
    tapAction: 'openSystemPage',
  };
}

export function createRefusalNotice(trigger: StartTrigger, blockerDescription: string): NotificationContent {
  return {
    id: 'start-refused',
    title: `${TRIGGER_SOURCES[trigger]} couldn’t start the hotspot`,
    body: `${blockerDescription}.`,
  };
}

export const CONTROL_LOST_ALERT: Alert = {
  id: CONTROL_LOST_ALERT_ID,
  title: 'Spotkeeper can’t turn the hotspot on or off',
  body: 'Your limits and schedules can only alert you for now. Tap to get control back.',
  tapAction: 'openApp',
};

export const SERVICE_REFUSED_ALERT: Alert = {
  id: SERVICE_REFUSED_ALERT_ID,
  title: 'Your limits aren’t being watched',
  body: 'The hotspot is on, and Android won’t let Spotkeeper run in the background. Tap to fix this.',
  tapAction: 'openApp',
};

export const METERING_FAILED_ALERT: Alert = {
  id: METERING_FAILED_ALERT_ID,
  title: 'Spotkeeper can’t measure your data',
  body: `The hotspot is on, and may go past your data limit. ${TAP_TO_TURN_OFF}`,
  tapAction: 'openSystemPage',
};

export const LIMITS_UNREADABLE_ALERT: Alert = {
  id: 'limits-unreadable',
  title: 'Check your hotspot limits',
  body: 'The hotspot is on, and your saved limits or usage couldn’t be read. Tap to check them.',
  tapAction: 'openApp',
};

export const AUTOMATION_UNREADABLE_ALERT: Alert = {
  id: 'automation-unreadable',
  title: 'Your schedules or automation can’t run',
  body: 'They couldn’t be read from the phone’s storage. Tap to try again.',
  tapAction: 'openApp',
};

function createWarning(session: Session, title: string, body: string): NotificationContent {
  return { id: getWarningId(session), title, body };
}

function describeLimitEffect(canToggleHotspot: boolean): string {
  return canToggleHotspot ? 'The hotspot turns off' : 'Spotkeeper alerts you';
}

export function createTimerWarning(session: Session, canToggleHotspot: boolean): NotificationContent {
  return createWarning(
    session,
    '1 minute left',
    `${describeLimitEffect(canToggleHotspot)} when the timer ends.`,
  );
}

export function createDataWarning(session: Session, canToggleHotspot: boolean): NotificationContent {
  const limit = formatBytes(getDataLimitBytes(session.limits));
  return createWarning(
    session,
    '90% of your data limit used',
    `${describeLimitEffect(canToggleHotspot)} at ${limit}.`,
  );
}

export function createPlanWarning(session: Session, canToggleHotspot: boolean): NotificationContent {
  return {
    id: 'plan-warning',
    title: '80% of your plan limit used',
    body: `${describeLimitEffect(canToggleHotspot)} at ${session.limits.planGb} GB this cycle.`,
  };
}

export function createMissedRunsNotice(
  latestRun: ScheduleRun,
  runCount: number,
  runTimeText: string,
  isStillOn: boolean,
): NotificationContent {
  const run = `“Turn ${latestRun.action}” (${runTimeText})`;
  const summary = runCount === 1 ? `${run} was skipped` : `They were skipped, most recently ${run},`;
  return {
    id: `missed-${latestRun.runTime.getTime()}`,
    title: runCount === 1 ? 'A schedule was missed' : `${runCount} scheduled runs were missed`,
    body: `${summary} because the phone was off or asleep.${isStillOn ? ` ${STILL_ON_MESSAGE}.` : ''}`,
  };
}
