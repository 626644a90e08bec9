import type { Scenario } from './scenario';

export const DEVICES_SCENARIOS: Record<string, Scenario> = {};
