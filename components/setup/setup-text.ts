import type { ConfigWriteResult } from '@/controllers/config-controller';
import { SYSTEM_ERROR_MESSAGES } from '@/controllers/text/labels';
import {
  MAX_PASSWORD_LENGTH,
  MAX_SSID_BYTES,
  MIN_PASSWORD_LENGTH,
  type NetworkConfig,
  type PasswordError,
  type SsidError,
} from '@/domain/hotspot-config';

export const BAND_LABELS: Record<NetworkConfig['band'], string> = {
  auto: 'Auto',
  '2g': '2.4 GHz',
  '5g': '5 GHz',
};

export const FIELD_ERROR_MESSAGES: Record<SsidError | PasswordError, string> = {
  ssidBlank: 'Enter a network name.',
  ssidTooLong: `Use a shorter name: up to ${MAX_SSID_BYTES} characters, fewer with accents, emoji or other alphabets.`,
  ssidInvalidCharacter: 'Remove tabs, line breaks and other hidden characters.',
  passwordRequired: 'Enter a password.',
  passwordTooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  passwordTooLong: `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
  passwordNotAscii: 'Use only English letters, digits, spaces and common symbols.',
};

export const SAVE_ERROR_MESSAGES: Record<Exclude<ConfigWriteResult, 'written' | 'unchanged'>, string> = {
  ...SYSTEM_ERROR_MESSAGES,
  invalid: 'Check the name and password, then try again.',
  storageFailed: 'This couldn’t be saved. Free some storage, then try again.',
};

/** Names and passwords are never trimmed, so a space that is easy to miss gets a hint. */
export function getSpaceHint(text: string): string | undefined {
  if (/^\s/.test(text)) return 'This starts with a space, which guests have to type too.';
  return /\s$/.test(text) ? 'This ends with a space, which guests have to type too.' : undefined;
}
