import { MAX_POLL_INTERVAL_MS } from '@/domain/limits';
import { toLocalDate } from '@/domain/local-date';
import { BYTES_PER_GB, BYTES_PER_MB, MS_PER_MINUTE } from '@/domain/units';

import { startSharing } from '../phone/set-up-phone';
import type { SimulatedPhone } from '../phone/simulated-phone';
import { GUEST_PHONE, LAPTOP, SAMPLE_CONFIG } from '../sample-data';
import type { Scenario } from './scenario';

const SESSION_LIMITS = { timerEnabled: true, dataEnabled: true, batteryEnabled: true };
const LONG_NAME_CONFIG = { ...SAMPLE_CONFIG, ssid: 'WWWWMMMMWWWWMMMMWWWWMMMMWWWWMMMM' };

/** A phone with a confirmed network, the three session limits and two devices in range. */
export function createHomeScenario({ state, records, limits, ...scenario }: Scenario = {}): Scenario {
  return {
    ...scenario,
    state: { systemConfig: SAMPLE_CONFIG, clients: [LAPTOP, GUEST_PHONE], ...state },
    records: { config: SAMPLE_CONFIG, ...records },
    limits: { ...SESSION_LIMITS, ...limits },
  };
}

/** Devices join only for the last poll interval, because the app polls far less often without them. */
function createSharingSteps(minuteCount: number, usedMb: number) {
  return async (phone: SimulatedPhone): Promise<void> => {
    const { clients } = phone.getState();
    await phone.updateState({ clients: [] });
    await startSharing(phone);
    await phone.advanceTime(minuteCount * MS_PER_MINUTE - MAX_POLL_INTERVAL_MS);
    await phone.updateState({ clients });
    phone.counters.addBytes(usedMb * BYTES_PER_MB);
    await phone.advanceTime(MAX_POLL_INTERVAL_MS);
  };
}

async function pressToggle(phone: SimulatedPhone): Promise<void> {
  const { commands } = await phone.openApp();
  void commands.toggleHotspot();
  await phone.advanceTime(0);
}

async function requestStop(phone: SimulatedPhone): Promise<void> {
  await createSharingSteps(3, 24)(phone);
  await pressToggle(phone);
}

function createPlanRecords(usedGb: number): Scenario['records'] {
  const date = toLocalDate(new Date(2027, 0, 8));
  return { dailyUsage: [{ date, bytes: usedGb * BYTES_PER_GB, lastSessionId: 'sample-session' }] };
}

export const HOME_SCENARIOS: Record<string, Scenario> = {
  'home-first-run': {},
  'home-off': createHomeScenario(),
  'home-checking': createHomeScenario({ state: { binderDelayMs: 3000 }, isClockPaused: true }),
  'home-starting': createHomeScenario({ prepare: pressToggle, isClockPaused: true }),
  'home-on': createHomeScenario({ prepare: createSharingSteps(11.3, 62) }),
  'home-unconfirmed': createHomeScenario({
    async prepare(phone) {
      await createSharingSteps(3, 24)(phone);
      await phone.updateState({ isStateUnreadable: true });
      // The next poll finds the state unreadable.
      await phone.advanceTime(10_000);
    },
  }),
  'home-stopping': createHomeScenario({ prepare: requestStop, isClockPaused: true }),
  'home-ended': createHomeScenario({ limits: { dataMb: 50 }, prepare: createSharingSteps(9, 50) }),
  'home-start-failed': createHomeScenario({ state: { startBehavior: 'noChannel' }, prepare: startSharing }),
  'home-stop-failed': createHomeScenario({ state: { stopBehavior: 'internalError' }, prepare: requestStop }),
  'home-all-limits': createHomeScenario({
    limits: { planEnabled: true, idleEnabled: true },
    records: createPlanRecords(3.2),
    prepare: createSharingSteps(6, 62),
  }),
  'home-wifi-upstream': createHomeScenario({
    state: {
      upstream: 'wifi',
      battery: { percent: 18, isCharging: true },
      isClientListUnavailable: true,
      systemConfig: LONG_NAME_CONFIG,
    },
    prepare: createSharingSteps(1, 0),
  }),
  'home-offline': createHomeScenario({ state: { upstream: 'none' }, prepare: createSharingSteps(1, 0) }),
  'home-permission-denied': {
    state: { systemConfig: SAMPLE_CONFIG, deniedPermissions: ['nearbyDevices'] },
    records: { config: SAMPLE_CONFIG },
  },
  'home-battery-low': createHomeScenario({ state: { battery: { percent: 17, isCharging: false } } }),
  'home-plan-used': createHomeScenario({ limits: { planEnabled: true }, records: createPlanRecords(10) }),
  'home-start-refused': createHomeScenario({
    state: { widgetCount: 1, battery: { percent: 17, isCharging: false } },
    async prepare(phone) {
      await phone.dispatchHeadlessEvent({ type: 'toggleRequested' });
      await phone.updateState({ battery: { percent: 80, isCharging: false } });
      await phone.advanceTime(90 * MS_PER_MINUTE);
    },
  }),
  'home-limits-unreadable': createHomeScenario({ state: { unreadableKeys: ['limits'] } }),
  'home-standard': { mode: 'standard' },
  'home-manual-waiting': createHomeScenario({ mode: 'manual', prepare: pressToggle }),
  'home-manual-limit': createHomeScenario({
    mode: 'manual',
    limits: { dataMb: 50 },
    prepare: createSharingSteps(1, 54),
  }),
};
