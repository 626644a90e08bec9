import { DEFAULT_PHONE_STATE } from '../phone/phone-state';
import { startSharing } from '../phone/set-up-phone';
import { SAMPLE_CONFIG } from '../sample-data';
import { createHomeScenario } from './home';
import type { Scenario } from './scenario';

export const SHARING_SCENARIOS: Record<string, Scenario> = {
  'setup-restore': createHomeScenario({
    state: { systemConfig: { ...SAMPLE_CONFIG, security: 'wpa3Transition' } },
    records: { previousConfig: DEFAULT_PHONE_STATE.systemConfig },
  }),
  'setup-save-failed': createHomeScenario({ state: { configWriteError: 'invalidConfig' } }),

  'share-on': createHomeScenario({ route: 'ShareWifi', prepare: startSharing }),
  'share-off': createHomeScenario({ route: 'ShareWifi', mode: 'standard' }),
  'share-open-network': createHomeScenario({
    route: 'ShareWifi',
    state: { systemConfig: { ssid: 'Guest', security: 'open', password: null, band: 'auto' } },
    prepare: startSharing,
  }),
  'share-longest': createHomeScenario({
    route: 'ShareWifi',
    state: { systemConfig: { ...SAMPLE_CONFIG, ssid: 'Д'.repeat(16), password: 'pass;word'.repeat(7) } },
    prepare: startSharing,
  }),
  'share-unconfirmed': { route: 'ShareWifi', mode: 'standard' },

  'control-mode-not-installed': { route: 'ControlMode', mode: 'manual' },
  'control-mode-not-running': {
    route: 'ControlMode',
    mode: 'standard',
    state: { shizukuStatus: 'notRunning' },
    prepare: (phone) => phone.openApp().then(() => phone.advanceTime(5000)),
  },
  'control-mode-not-granted': {
    route: 'ControlMode',
    mode: 'manual',
    state: { shizukuStatus: 'notGranted' },
  },
  'control-mode-ready': { route: 'ControlMode' },
};
