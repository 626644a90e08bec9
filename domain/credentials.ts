import type { NetworkConfig } from './hotspot-config';

export type RandomByteSource = (byteCount: number) => Uint8Array;

// The alphabets omit the look-alikes 0, O, o, 1, I and l.
const SSID_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const PASSWORD_ALPHABET = `${SSID_ALPHABET}abcdefghijkmnpqrstuvwxyz`;
const PASSWORD_LENGTH = 12;
const SSID_SUFFIX_LENGTH = 4;

function generateText(alphabet: string, length: number, getRandomBytes: RandomByteSource): string {
  // Bytes at or above the largest multiple of the alphabet's size are rejected, to avoid modulo bias.
  const byteLimit = 256 - (256 % alphabet.length);
  let text = '';
  while (text.length < length) {
    for (const byte of getRandomBytes(length - text.length)) {
      if (byte < byteLimit) text += alphabet.charAt(byte % alphabet.length);
    }
  }
  return text;
}

export function generatePassword(getRandomBytes: RandomByteSource): string {
  return generateText(PASSWORD_ALPHABET, PASSWORD_LENGTH, getRandomBytes);
}

export function generateNetworkConfig(getRandomBytes: RandomByteSource): NetworkConfig {
  return {
    ssid: `Spotkeeper-${generateText(SSID_ALPHABET, SSID_SUFFIX_LENGTH, getRandomBytes)}`,
    security: 'wpa2',
    password: generatePassword(getRandomBytes),
    band: 'auto',
  };
}
