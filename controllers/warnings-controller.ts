import { getBillingCycle } from '@/domain/billing-cycle';
import { getLimitProgress } from '@/domain/limits';
import { toLocalDate } from '@/domain/local-date';
import { getTimerDeadlineElapsedMs, getTimerMinutes, type Session } from '@/domain/session';
import { MS_PER_MINUTE } from '@/domain/units';
import type { NotificationContent } from '@/modules/hotspot-service/types';

import { toTimeouts, type Context, type Wakeup } from './context';
import type { MeterController } from './meter-controller';
import { postRoutineNotice } from './post-routine-notice';
import { selectCapabilities, selectOpenSession } from './selectors';
import type { SessionWriter } from './session-writer';
import { createDataWarning, createPlanWarning, createTimerWarning } from './text/notifications';

const MIN_WARNED_TIMER_MINUTES = 5;
const DATA_WARNING_FRACTION = 0.9;
const PLAN_WARNING_FRACTION = 0.8;

/** Warns once before a limit is reached. A key names the limit's value, so a changed limit warns again. */
export type WarningsController = {
  postDueWarnings(): void;
  getWakeups(): Wakeup[];
};

function getTimerWarningKey(session: Session): string {
  return `timer:${getTimerMinutes(session)}`;
}

function getTimerWarningElapsedMs(session: Session): number | null {
  const deadline = getTimerDeadlineElapsedMs(session);
  const isPosted = session.postedWarningKeys.includes(getTimerWarningKey(session));
  if (deadline === null || isPosted || getTimerMinutes(session) < MIN_WARNED_TIMER_MINUTES) return null;
  return deadline - MS_PER_MINUTE;
}

export function createWarningsController(
  context: Context,
  { sessionWriter, meter }: { sessionWriter: SessionWriter; meter: MeterController },
): WarningsController {
  const { services, stores } = context;

  function getRunningSession(): Session | null {
    const session = selectOpenSession(stores);
    return session?.state === 'on' && session.stopReason === null ? session : null;
  }

  function postSessionWarning(session: Session, key: string, notice: NotificationContent): void {
    if (session.postedWarningKeys.includes(key)) return;
    void postRoutineNotice(context, notice);
    sessionWriter.stageChange((current) => ({
      ...current,
      postedWarningKeys: [...current.postedWarningKeys, key],
    }));
  }

  function postPlanWarning({ limits }: Session, notice: NotificationContent): void {
    const cycle = getBillingCycle(limits.planCycle, services.clock.getTime());
    const planWarningKey = `${toLocalDate(cycle.start)}:${limits.planGb}`;
    if (stores.status.getValue().planWarningKey === planWarningKey) return;
    void postRoutineNotice(context, notice);
    stores.status.stageChange((status) => ({ ...status, planWarningKey }));
  }

  function postDueWarnings(): void {
    const session = getRunningSession();
    if (!session) return;
    const { limits } = session;
    const { canToggleHotspot } = selectCapabilities(stores);
    const progress = getLimitProgress(limits, meter.getReadings(session));
    if (services.clock.getElapsedMs() >= (getTimerWarningElapsedMs(session) ?? Infinity)) {
      postSessionWarning(session, getTimerWarningKey(session), createTimerWarning(session, canToggleHotspot));
    }
    if (limits.dataEnabled && progress.data >= DATA_WARNING_FRACTION) {
      postSessionWarning(session, `data:${limits.dataMb}`, createDataWarning(session, canToggleHotspot));
    }
    if (limits.planEnabled && progress.plan >= PLAN_WARNING_FRACTION) {
      postPlanWarning(session, createPlanWarning(session, canToggleHotspot));
    }
  }

  function getWakeups(): Wakeup[] {
    const session = getRunningSession();
    return session ? toTimeouts([getTimerWarningElapsedMs(session)]) : [];
  }

  return { postDueWarnings, getWakeups };
}
