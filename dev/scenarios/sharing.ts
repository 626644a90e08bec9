import type { Scenario } from './scenario';

export const SHARING_SCENARIOS: Record<string, Scenario> = {};
