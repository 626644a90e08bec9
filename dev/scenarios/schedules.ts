import type { Scenario } from './scenario';

export const SCHEDULES_SCENARIOS: Record<string, Scenario> = {};
