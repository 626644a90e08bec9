import { DEFAULT_LIMITS, type LimitSettings } from '@/domain/limits';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { ControlMode } from '@/domain/system';

import { CONTROL_MODE_PRESETS, getCapabilities, type PhoneState } from './phone-state';
import { createSimulatedPhone, type SimulatedPhone, type StoredRecords } from './simulated-phone';

export type PhoneSetup = {
  mode?: ControlMode;
  /** Defaults to Monday 11 January 2027, 9:30 local time. */
  startTime?: Date;
  state?: Partial<PhoneState>;
  limits?: Partial<LimitSettings>;
  /** Onboarding is complete unless this says otherwise. */
  settings?: Partial<Settings>;
  records?: StoredRecords;
};

/** A phone on which the app has been set up. Its process is not running yet. */
export function setUpPhone({
  mode = 'privileged',
  startTime,
  state,
  limits,
  settings,
  records,
}: PhoneSetup = {}): SimulatedPhone {
  return createSimulatedPhone({
    startTime: startTime ?? new Date(2027, 0, 11, 9, 30),
    state: { ...CONTROL_MODE_PRESETS[mode], ...state },
    records: {
      settings: { ...DEFAULT_SETTINGS, isOnboardingComplete: true, ...settings },
      ...(limits && { limits: { ...DEFAULT_LIMITS, ...limits } }),
      ...records,
    },
  });
}

/** Opens the app and turns the hotspot on as the owner would in the phone's control mode. */
export async function startSharing(phone: SimulatedPhone): Promise<void> {
  const { commands } = await phone.openApp();
  void commands.toggleHotspot();
  await phone.advanceTime(phone.getState().startDelayMs);
  if (!getCapabilities(phone.getState()).canToggleHotspot) await phone.setHotspotOn(true);
}
