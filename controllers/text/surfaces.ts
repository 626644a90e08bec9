import {
  findNearestLimit,
  getDataLimitBytes,
  getPlanLimitBytes,
  type LimitKind,
  type LimitReadings,
} from '@/domain/limits';
import { ONBOARDING_PERMISSIONS } from '@/domain/permissions';
import {
  canExtendTimer,
  getTimerDeadlineElapsedMs,
  TIMER_EXTENSION_MINUTES,
  type Session,
} from '@/domain/session';
import type { StartBlocker } from '@/domain/start-blocker';
import type { OngoingNotification, WidgetState } from '@/modules/hotspot-service/types';
import type { ClientsState } from '@/store/clients-store';
import { formatBytes, formatCount, formatMinutes } from '@/utils/format';

import { CHECKING_LABEL, STATE_LABELS, STILL_ON_MESSAGE } from './labels';

/** An open session, as the widget and the ongoing notification describe it. */
export type SessionView = {
  session: Session;
  readings: LimitReadings;
  /** The timer's end as a time of day. */
  deadlineText: string;
  isOnUnconfirmed: boolean;
  clients: ClientsState;
  canToggleHotspot: boolean;
};

export type OffView = {
  hasFailedStart: boolean;
  blocker: StartBlocker | null;
  limitDescriptions: string[];
  canToggleHotspot: boolean;
};

/** Null while there is no current reading. */
export function describeClientCount({
  status,
  clients,
}: Pick<ClientsState, 'status' | 'clients'>): string | null {
  if (status === 'unavailable') return 'Can’t list devices';
  if (status !== 'available') return null;
  return clients.length === 0 ? 'No devices yet' : formatCount(clients.length, 'device');
}

function describeNearestLimit({ session, readings, deadlineText, canToggleHotspot }: SessionView): string {
  const { limits } = session;
  const effect = canToggleHotspot ? 'Off' : 'Alert';
  const descriptions: Record<LimitKind, string> = {
    timer: `${effect} at ${deadlineText}`,
    data: `${formatBytes(getDataLimitBytes(limits) - readings.usedBytes)} left`,
    battery: `${effect} at ${limits.batteryPercent}% battery`,
    plan: `${formatBytes(getPlanLimitBytes(limits) - readings.planUsedBytes)} of plan left`,
    idle: `${effect} after ${formatMinutes(limits.idleMinutes)} idle`,
  };
  const kind = findNearestLimit(limits, readings);
  return kind ? descriptions[kind] : 'No limits set';
}

function createWidgetState(
  fields: Omit<WidgetState, 'stateLabel' | 'contentDescription'>,
  stateLabel = STATE_LABELS[fields.state],
): WidgetState {
  const sentences = [`Hotspot: ${stateLabel}`, fields.detail, fields.networkName, fields.limitLabel];
  return { ...fields, stateLabel, contentDescription: sentences.filter(Boolean).join('. ') };
}

function describeSessionDetail({ session, clients, isOnUnconfirmed }: SessionView): string {
  if (session.state === 'error') return 'Still on';
  if (session.state !== 'on') return 'One moment';
  if (isOnUnconfirmed) return 'Last seen on';
  return session.stopReason ? 'Limit reached' : (describeClientCount(clients) ?? 'Sharing');
}

export function createSessionWidgetState(view: SessionView, networkName: string | null): WidgetState {
  const { session, isOnUnconfirmed, canToggleHotspot } = view;
  return createWidgetState(
    {
      state: session.state,
      detail: describeSessionDetail(view),
      networkName,
      limitLabel: session.startedElapsedMs === null ? null : describeNearestLimit(view),
      tapAction: canToggleHotspot ? 'toggle' : 'openSystemPage',
    },
    isOnUnconfirmed ? CHECKING_LABEL : undefined,
  );
}

export function createOffWidgetState(view: OffView, networkName: string | null): WidgetState {
  const { hasFailedStart, blocker, limitDescriptions, canToggleHotspot } = view;
  // The other blockers can clear while the process is dead, so a tap has to evaluate them again.
  const needsSetup = blocker === 'onboarding' || ONBOARDING_PERMISSIONS.some((name) => name === blocker);
  const commonFields = {
    state: hasFailedStart ? ('error' as const) : ('off' as const),
    networkName,
    limitLabel: limitDescriptions.join(' · ') || 'No limits set',
  };
  if (needsSetup)
    return createWidgetState({ ...commonFields, detail: 'Tap to set up', tapAction: 'openApp' });
  if (!canToggleHotspot) {
    return createWidgetState({
      ...commonFields,
      detail: 'Tap to open',
      tapAction: blocker ? 'openApp' : 'openSystemPage',
    });
  }
  return createWidgetState({
    ...commonFields,
    detail: hasFailedStart ? 'Tap to retry' : 'Tap to share',
    tapAction: 'toggle',
  });
}

export function createSessionNotification({
  session,
  readings,
  clients,
  isOnUnconfirmed,
  canToggleHotspot,
}: SessionView): OngoingNotification {
  const { state, limits, stopReason } = session;
  const stateText = isOnUnconfirmed ? 'was last seen on' : `is ${STATE_LABELS[state].toLowerCase()}`;
  const usedText = formatBytes(readings.usedBytes);
  const dataText = limits.dataEnabled
    ? `${usedText} of ${formatBytes(getDataLimitBytes(limits))}`
    : `${usedText} used`;
  const actions: OngoingNotification['actions'] = [
    { eventType: canToggleHotspot ? 'stopRequested' : 'systemPageOpened', label: 'Turn off' },
  ];
  if (canExtendTimer(session))
    actions.push({ eventType: 'extendRequested', label: `+${TIMER_EXTENSION_MINUTES} min` });
  return {
    title: state === 'error' ? STILL_ON_MESSAGE : `Hotspot ${stateText}`,
    body: [dataText, describeClientCount(clients)].filter(Boolean).join(' · '),
    countdownEndElapsedMs: stopReason === null ? getTimerDeadlineElapsedMs(session) : null,
    actions,
    sessionId: session.id,
  };
}

export const WATCHING_NOTIFICATION: OngoingNotification = {
  title: 'Watching for your hotspot',
  body: 'Your limits apply as soon as it turns on.',
  countdownEndElapsedMs: null,
  actions: [],
  sessionId: null,
};
