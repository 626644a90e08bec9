import { ONBOARDING_PERMISSIONS } from '@/domain/permissions';

import type { Scenario } from './scenario';

export const FRESH_INSTALL: Scenario = {
  settings: { isOnboardingComplete: false },
  state: { apiLevel: 35, deniedPermissions: [...ONBOARDING_PERMISSIONS, 'bluetooth', 'batteryExemption'] },
};

export const ONBOARDING_SCENARIOS: Record<string, Scenario> = {
  'fresh-install': FRESH_INSTALL,
  'onboarding-location': {
    ...FRESH_INSTALL,
    mode: 'standard',
    state: { ...FRESH_INSTALL.state, apiLevel: 30 },
  },
  'onboarding-manual-mode': { mode: 'manual', settings: FRESH_INSTALL.settings },
  permissions: {
    route: 'Permissions',
    mode: 'standard',
    state: { deniedPermissions: ['exactAlarms', 'bluetooth', 'batteryExemption'] },
  },
};
