import { randomBytes } from 'node:crypto';

import { generateNetworkConfig, generatePassword } from '@/domain/credentials';
import { validateHotspotConfig } from '@/domain/hotspot-config';

function createCyclingByteSource() {
  let nextByte = 0;
  return (byteCount) => Uint8Array.from({ length: byteCount }, () => nextByte++ % 256);
}

test('a password is 12 letters and digits without look-alikes', () => {
  const getBytes = createCyclingByteSource();
  const passwords = Array.from({ length: 100 }, () => generatePassword(getBytes));

  expect(passwords.filter((password) => !/^[A-HJ-NP-Za-km-np-z2-9]{12}$/.test(password))).toEqual([]);
});

test('uniform bytes give every character equally often', () => {
  const getBytes = createCyclingByteSource();
  // 56 passwords consume the 224 accepted byte values exactly three times.
  const text = Array.from({ length: 56 }, () => generatePassword(getBytes)).join('');

  const counts = [...new Set(text)].map((character) => text.split(character).length - 1);

  expect(counts).toEqual(Array(56).fill(12));
});

test('a generated configuration is valid and uses WPA2', () => {
  const config = generateNetworkConfig(randomBytes);

  expect(validateHotspotConfig(config)).toEqual({});
  expect(config).toMatchObject({ security: 'wpa2', ssid: expect.stringMatching(/^Spotkeeper-\w{4}$/) });
});
