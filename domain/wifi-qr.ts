import type { NetworkConfig } from './hotspot-config';

function escapeField(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** Values are never quoted: iPhones read the quotes as part of the value. `WPA` also covers WPA2 and WPA3. */
export function buildWifiQrPayload({ ssid, security, password }: Omit<NetworkConfig, 'band'>): string {
  if (security === 'open') return `WIFI:T:nopass;S:${escapeField(ssid)};;`;
  return `WIFI:T:WPA;S:${escapeField(ssid)};P:${escapeField(password ?? '')};;`;
}
