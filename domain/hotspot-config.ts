import { z } from 'zod/v3';

export const MAX_SSID_BYTES = 32;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 63;

export const networkConfigSchema = z.object({
  ssid: z.string(),
  /** The WPA3 values describe what the system already uses; the app itself sets `open` or `wpa2`. */
  security: z.enum(['open', 'wpa2', 'wpa3Transition', 'wpa3']),
  password: z.string().nullable(),
  band: z.enum(['2g', '5g', 'auto']),
});

export const hotspotConfigSchema = networkConfigSchema.extend({
  id: z.string(),
  updatedAt: z.string().datetime(),
});

export type NetworkConfig = z.infer<typeof networkConfigSchema>;
export type HotspotConfig = z.infer<typeof hotspotConfigSchema>;

export type SsidError = 'ssidBlank' | 'ssidTooLong' | 'ssidInvalidCharacter';
export type PasswordError = 'passwordRequired' | 'passwordTooShort' | 'passwordTooLong' | 'passwordNotAscii';
export type HotspotConfigErrors = { ssid?: SsidError; password?: PasswordError };

function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

function findSsidError(ssid: string): SsidError | null {
  // Cc is a control character; Cs is an unpaired surrogate, which has no UTF-8 encoding.
  if (/[\p{Cc}\p{Cs}]/u.test(ssid)) return 'ssidInvalidCharacter';
  // Cf covers zero-width characters, which would make an invisible name.
  if (/^[\s\p{Cf}]*$/u.test(ssid)) return 'ssidBlank';
  return getUtf8ByteCount(ssid) > MAX_SSID_BYTES ? 'ssidTooLong' : null;
}

function findPasswordError(password: string | null): PasswordError | null {
  if (!password) return 'passwordRequired';
  if (!/^[ -~]+$/.test(password)) return 'passwordNotAscii';
  if (password.length < MIN_PASSWORD_LENGTH) return 'passwordTooShort';
  return password.length > MAX_PASSWORD_LENGTH ? 'passwordTooLong' : null;
}

/** Returns an error code per invalid field, and an empty object for a valid configuration. */
export function validateHotspotConfig({ ssid, security, password }: NetworkConfig): HotspotConfigErrors {
  const ssidError = findSsidError(ssid);
  const passwordError = security === 'open' ? null : findPasswordError(password);
  return { ...(ssidError && { ssid: ssidError }), ...(passwordError && { password: passwordError }) };
}

/** Drops record fields, and the password of an open network. */
export function toNetworkConfig({ ssid, security, password, band }: NetworkConfig): NetworkConfig {
  return { ssid, security, password: security === 'open' ? null : password, band };
}

export function isSameNetwork(first: NetworkConfig, second: NetworkConfig): boolean {
  return JSON.stringify(toNetworkConfig(first)) === JSON.stringify(toNetworkConfig(second));
}
