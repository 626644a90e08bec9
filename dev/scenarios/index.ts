import { DEVICES_SCENARIOS } from './devices';
import { HOME_SCENARIOS } from './home';
import { LIMITS_SCENARIOS } from './limits';
import { ONBOARDING_SCENARIOS } from './onboarding';
import type { Scenario } from './scenario';
import { SCHEDULES_SCENARIOS } from './schedules';
import { SETTINGS_SCENARIOS } from './settings';
import { SHARING_SCENARIOS } from './sharing';
import { SIZED_SCENARIOS } from './sized';
import { SPEED_SCENARIOS } from './speed';
import { USAGE_SCENARIOS } from './usage';

export const SCENARIOS: Record<string, Scenario> = {
  ...ONBOARDING_SCENARIOS,
  ...HOME_SCENARIOS,
  ...SHARING_SCENARIOS,
  ...LIMITS_SCENARIOS,
  ...USAGE_SCENARIOS,
  ...DEVICES_SCENARIOS,
  ...SCHEDULES_SCENARIOS,
  ...SPEED_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...SIZED_SCENARIOS,
};
