import { ONBOARDING_PERMISSIONS } from '@/domain/permissions';

import type { Scenario } from './scenario';

export const FRESH_INSTALL: Scenario = {
  settings: { isOnboardingComplete: false },
  state: { apiLevel: 35, deniedPermissions: [...ONBOARDING_PERMISSIONS, 'bluetooth', 'batteryExemption'] },
};

export const ONBOARDING_SCENARIOS: Record<string, Scenario> = { 'fresh-install': FRESH_INSTALL };
