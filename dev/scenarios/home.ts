import type { Scenario } from './scenario';

export const HOME_SCENARIOS: Record<string, Scenario> = {};
