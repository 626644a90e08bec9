import { z } from 'zod/v3';

export const dataUsageSchema = z.object({
  /** The latest valid counter reading of each interface. */
  baselines: z.record(z.number()),
  usedBytes: z.number().nonnegative(),
});

export type DataUsage = z.infer<typeof dataUsageSchema>;

export function createDataUsage(): DataUsage {
  return { baselines: {}, usedBytes: 0 };
}

/** Android reports 0 for an interface that is down and -1 for an unsupported one. */
export function isValidReading(bytes: number): boolean {
  return bytes > 0;
}

/** Adds each interface's growth. A first reading, or one that has dropped, only sets the baseline. */
export function recordCounters(usage: DataUsage, bytesByInterface: Record<string, number>): DataUsage {
  const baselines = { ...usage.baselines };
  let { usedBytes } = usage;
  for (const [interfaceName, bytes] of Object.entries(bytesByInterface)) {
    if (!isValidReading(bytes)) continue;
    usedBytes += Math.max(0, bytes - (baselines[interfaceName] ?? bytes));
    baselines[interfaceName] = bytes;
  }
  return { baselines, usedBytes };
}

export function getUsedBytes(usage: DataUsage): number {
  return usage.usedBytes;
}
