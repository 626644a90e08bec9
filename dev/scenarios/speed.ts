import type { Scenario } from './scenario';

export const SPEED_SCENARIOS: Record<string, Scenario> = {};
