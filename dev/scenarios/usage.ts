import type { Scenario } from './scenario';

export const USAGE_SCENARIOS: Record<string, Scenario> = {};
