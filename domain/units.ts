export const BYTES_PER_MB = 1_048_576;
export const BYTES_PER_GB = 1024 * BYTES_PER_MB;
export const MS_PER_MINUTE = 60_000;
