import { buildWifiQrPayload } from '@/domain/wifi-qr';

test.each([
  ['Home', 'pass;word1', 'WIFI:T:WPA;S:Home;P:pass\\;word1;;'],
  ['Lab :)', 'ab\\cd1234', 'WIFI:T:WPA;S:Lab \\:);P:ab\\\\cd1234;;'],
  ['net_の', '12345678', 'WIFI:T:WPA;S:net_の;P:12345678;;'],
  ['"a,b"', 'cafe0123', 'WIFI:T:WPA;S:\\"a\\,b\\";P:cafe0123;;'],
  [' Home ', '$& $1 pass', 'WIFI:T:WPA;S: Home ;P:$& $1 pass;;'],
])('encodes the name %p and the password %p', (ssid, password, expected) => {
  expect(buildWifiQrPayload({ ssid, security: 'wpa2', password })).toBe(expected);
});

test.each([null, 'leftover-password'])(
  'an open network has no password field when password is %p',
  (password) => {
    expect(buildWifiQrPayload({ ssid: 'Guest', security: 'open', password })).toBe('WIFI:T:nopass;S:Guest;;');
  },
);
