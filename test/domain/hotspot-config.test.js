import { validateHotspotConfig } from '@/domain/hotspot-config';

const VALID_CONFIG = { ssid: 'Home', security: 'wpa2', password: '12345678', band: 'auto' };

test.each(['a', 'a'.repeat(32), 'Д'.repeat(16), '😀'.repeat(8), ' Home '])('accepts the name %p', (ssid) => {
  expect(validateHotspotConfig({ ...VALID_CONFIG, ssid })).toEqual({});
});

test.each([
  ['', 'ssidBlank'],
  ['   ', 'ssidBlank'],
  ['\u200b', 'ssidBlank'],
  ['a'.repeat(33), 'ssidTooLong'],
  ['Д'.repeat(17), 'ssidTooLong'],
  ['Home\n', 'ssidInvalidCharacter'],
  ['Home\u0085', 'ssidInvalidCharacter'],
  ['Home\ud83d', 'ssidInvalidCharacter'],
])('rejects the name %j as %s', (ssid, expected) => {
  expect(validateHotspotConfig({ ...VALID_CONFIG, ssid })).toEqual({ ssid: expected });
});

test.each(['a'.repeat(8), 'a'.repeat(63), ' 123456 '])('accepts the password %p', (password) => {
  expect(validateHotspotConfig({ ...VALID_CONFIG, password })).toEqual({});
});

test.each([
  [null, 'passwordRequired'],
  ['', 'passwordRequired'],
  ['a'.repeat(7), 'passwordTooShort'],
  ['a'.repeat(64), 'passwordTooLong'],
  ['pässword1', 'passwordNotAscii'],
  ['password\n', 'passwordNotAscii'],
])('rejects the password %j as %s', (password, expected) => {
  expect(validateHotspotConfig({ ...VALID_CONFIG, password })).toEqual({ password: expected });
});

test('an open network needs no password', () => {
  expect(validateHotspotConfig({ ...VALID_CONFIG, security: 'open', password: null })).toEqual({});
});
