import { startSharing } from '../phone/set-up-phone';
import { createSizedSetup, RECORD_COUNTS } from '../sized-records';

import type { Scenario } from './scenario';

export const SIZED_SCENARIOS: Record<string, Scenario> = {
  'records-usual': { ...createSizedSetup(RECORD_COUNTS.usual), prepare: startSharing },
  'records-maximum': { ...createSizedSetup(RECORD_COUNTS.maximum), prepare: startSharing },
};
