import type { HotspotConfig } from '@/domain/hotspot-config';
import type { BluetoothDevice } from '@/domain/system';

import type { SimulatedClient } from './phone/phone-state';

export const LAPTOP: SimulatedClient = {
  mac: '3C:22:FB:10:8A:4E',
  ip: '192.168.43.27',
  hostname: 'ThinkPad-X1',
};
export const GUEST_PHONE: SimulatedClient = {
  mac: 'DA:A1:19:6B:02:C7',
  ip: '192.168.43.112',
  hostname: null,
};

export const CAR: BluetoothDevice = { address: '00:1A:7D:DA:71:13', name: 'Car audio' };
export const HEADPHONES: BluetoothDevice = { address: '38:18:4C:20:5E:90', name: 'Headphones' };

export const SAMPLE_CONFIG: HotspotConfig = {
  id: 'sample-config',
  ssid: 'Spotkeeper-7K4M',
  security: 'wpa2',
  password: 'tR7mKp2xWq9d',
  band: '5g',
  updatedAt: '2027-01-04T08:00:00.000Z',
};
