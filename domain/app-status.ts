import { z } from 'zod/v3';

import { startTriggerSchema } from './session';
import { START_BLOCKERS } from './start-blocker';
import { capabilitiesSchema, MINIMUM_CAPABILITIES } from './system';

const problemSchema = z.enum(['readFailed', 'writeFailed', 'unexpectedError']);

const watchSchema = z.object({
  /** The owner is on Android's hotspot page; an abandoned start may still be confirmed; a stop may be half of a restart. */
  reason: z.enum(['systemPage', 'lateStart', 'externalStop']),
  bootCount: z.number(),
  endElapsedMs: z.number(),
});

/** What one process must tell the next. */
export const appStatusSchema = z.object({
  /** The latest reading. Comparing with it detects control that was lost while the process was dead. */
  capabilities: capabilitiesSchema,
  hasStartedBefore: z.boolean(),
  lastRefusal: z
    .object({ blocker: z.enum(START_BLOCKERS), trigger: startTriggerSchema, at: z.string().datetime() })
    .nullable(),
  watch: watchSchema.nullable().default(null),
  /** Shown as toasts on the next foreground. */
  pendingProblems: z.array(problemSchema),
  /** The cycle and amount for which the 80% warning was posted. */
  planWarningKey: z.string().nullable(),
});

export type AppStatus = z.infer<typeof appStatusSchema>;
export type Watch = z.infer<typeof watchSchema>;
export type Problem = z.infer<typeof problemSchema>;

export const DEFAULT_APP_STATUS: AppStatus = {
  capabilities: MINIMUM_CAPABILITIES,
  hasStartedBefore: false,
  lastRefusal: null,
  watch: null,
  pendingProblems: [],
  planWarningKey: null,
};
