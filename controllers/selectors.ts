import { getBillingCycle } from '@/domain/billing-cycle';
import type { LimitSettings } from '@/domain/limits';
import { isSessionOpen, type Session } from '@/domain/session';
import { findStartBlocker, type StartBlocker, type StartConditions } from '@/domain/start-blocker';
import type { Capabilities } from '@/domain/system';
import { getBytesByDay, sumBytes } from '@/domain/usage-history';
import type { RecordName, Stores } from '@/store/create-stores';

export function selectCapabilities(stores: Stores): Capabilities {
  return stores.status.getValue().capabilities;
}

export function selectOpenSession(stores: Stores): Session | null {
  const session = stores.session.getValue();
  return isSessionOpen(session) ? session : null;
}

/** The session is `on`, but the system's latest answer is neither on nor off. Limits still apply. */
export function selectIsOnUnconfirmed(stores: Stores): boolean {
  return selectOpenSession(stores)?.state === 'on' && stores.system.getState().wifiState === 'changing';
}

/** True while the app waits for the owner to make a change on Android's hotspot page. */
export function selectIsOnSystemPage(stores: Stores): boolean {
  return stores.status.getValue().watch?.reason === 'systemPage';
}

/** An open session's own limits, or else those of the next start. */
export function selectActiveLimits(stores: Stores): LimitSettings {
  return selectOpenSession(stores)?.limits ?? stores.limits.getValue();
}

/** Hotspot data in the current billing cycle of `limits`, the open session included. */
export function selectPlanUsedBytes(stores: Stores, limits: LimitSettings, now: Date): number {
  const cycle = getBillingCycle(limits.planCycle, now);
  return sumBytes(getBytesByDay(stores.dailyUsage.getValue(), stores.session.getValue(), cycle));
}

/** Null when the count is not known, which is not the same as 0. */
export function selectClientCount(stores: Stores): number | null {
  const { status, clients } = stores.clients.getState();
  return status === 'available' ? clients.length : null;
}

export function selectIsRecordUnreadable(stores: Stores, name: RecordName): boolean {
  return stores[name].getState().loadStatus === 'unreadable';
}

/** Corrupt or unreadable. */
export function selectIsRecordDamaged(stores: Stores, name: RecordName): boolean {
  const { loadStatus } = stores[name].getState();
  return loadStatus === 'corrupt' || loadStatus === 'unreadable';
}

/** A plan limit also needs the usage that counts against it. */
export function selectAreLimitsReadable(stores: Stores): boolean {
  if (selectIsRecordDamaged(stores, 'limits')) return false;
  return !stores.limits.getValue().planEnabled || !selectIsRecordDamaged(stores, 'dailyUsage');
}

function selectStartConditions(stores: Stores, now: Date): StartConditions {
  const { permissions, battery } = stores.system.getState();
  const limits = stores.limits.getValue();
  return {
    isOnboardingComplete: stores.settings.getValue().isOnboardingComplete,
    permissions,
    limits,
    areLimitsReadable: selectAreLimitsReadable(stores),
    battery,
    planUsedBytes: limits.planEnabled ? selectPlanUsedBytes(stores, limits, now) : 0,
  };
}

/** For a start from the widget, a schedule or Bluetooth. */
export function selectUnattendedStartBlocker(stores: Stores, now: Date): StartBlocker | null {
  return findStartBlocker(selectStartConditions(stores, now));
}

/** For a start from Home. Unreadable limits do not block it, because Home shows which limits apply. */
export function selectStartBlocker(stores: Stores, now: Date): StartBlocker | null {
  return findStartBlocker({ ...selectStartConditions(stores, now), areLimitsReadable: true });
}
