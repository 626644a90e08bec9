import * as fc from 'fast-check';

import { parseServerUrl } from '@/domain/server-url';

test.each([
  ['https://speed.example.com', 'https://speed.example.com'],
  ['  speed.example.com\n', 'https://speed.example.com'],
  ['speed.example.com/', 'https://speed.example.com'],
  ['HTTPS://Speed.Example.COM', 'https://speed.example.com'],
  ['speed.example.com.', 'https://speed.example.com'],
  ['https://speed.example.com/__down?bytes=1000', 'https://speed.example.com'],
  ['SPEED.EXAMPLE.COM/__UP/', 'https://speed.example.com'],
  ['example.com/Tools/Speed/__down?bytes=5#top', 'https://example.com/Tools/Speed'],
  ['example.com:8443', 'https://example.com:8443'],
  ['example.com:0443', 'https://example.com'],
  ['192.000.002.010:8443', 'https://192.0.2.10:8443'],
  ['[2001:DB8::1]:8443', 'https://[2001:db8::1]:8443'],
  ['router:8443', 'https://router:8443'],
  ['https://router', 'https://router'],
])('normalizes %j to %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toEqual({ url: expectedUrl });
});

test.each([
  ['', 'empty'],
  [' \t', 'empty'],
  ['http://example.com', 'insecure'],
  [' HTTP://example.com/', 'insecure'],
  ['https://user:secret@example.com', 'credentials'],
  ['user@example.com', 'credentials'],
  ['hello', 'invalid'],
  ['speed example.com', 'invalid'],
  ['https://', 'invalid'],
  ['https:/example.com', 'invalid'],
  ['https//example.com', 'invalid'],
  ['ftp://example.com', 'invalid'],
  ['example..com', 'invalid'],
  ['example,com', 'invalid'],
  ['example.com:0', 'invalid'],
  ['example.com:65536', 'invalid'],
  ['example.com\\speed', 'invalid'],
  ['192.0.2', 'invalid'],
  ['192.0.2.256', 'invalid'],
  ['[1:2:3]', 'invalid'],
])('rejects %j as %s', (text, expectedError) => {
  expect(parseServerUrl(text)).toEqual({ error: expectedError });
});

test('a normalized URL parses to itself', () => {
  fc.assert(
    fc.property(fc.webUrl({ validSchemes: ['https'], withQueryParameters: true }), (text) => {
      const result = parseServerUrl(text);
      fc.pre('url' in result);
      expect(parseServerUrl(result.url)).toEqual(result);
    }),
  );
});
