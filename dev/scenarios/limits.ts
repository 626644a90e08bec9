import type { Scenario } from './scenario';

export const LIMITS_SCENARIOS: Record<string, Scenario> = {};
