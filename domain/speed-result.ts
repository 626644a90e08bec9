import { z } from 'zod/v3';

export const MAX_SPEED_RESULT_COUNT = 50;

export const speedResultSchema = z.object({
  id: z.string(),
  at: z.string().datetime(),
  downloadMbps: z.number(),
  uploadMbps: z.number(),
  latencyMs: z.number().int(),
  networkType: z.enum(['wifi', 'cellular', 'other']),
  transferredBytes: z.number(),
  isApproximate: z.boolean(),
});

export type SpeedResult = z.infer<typeof speedResultSchema>;
export type NetworkType = SpeedResult['networkType'];
