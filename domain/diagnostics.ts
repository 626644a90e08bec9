import { z } from 'zod/v3';

export const MAX_LOG_ENTRY_COUNT = 60;

export const logEntrySchema = z.object({ at: z.string().datetime(), message: z.string() });

export type LogEntry = z.infer<typeof logEntrySchema>;

const MAC_PATTERN = /([0-9a-f]{2}[:-]){5}[0-9a-f]{2}/gi;

/** Removes MAC addresses and every occurrence of `secrets` from the text of an error. */
export function redactText(text: string, secrets: string[]): string {
  return secrets
    .filter((secret) => secret !== '')
    .sort((first, second) => second.length - first.length)
    .reduce((result, secret) => result.replaceAll(secret, '[redacted]'), text)
    .replace(MAC_PATTERN, '[redacted]');
}
