import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import type { NetworkType } from '@/domain/speed-result';

export type NetworkService = {
  /** The type of the phone's own connection; null when it is offline. */
  getNetworkType(): Promise<NetworkType | null>;
};

async function getNetworkType(): Promise<NetworkType | null> {
  const { isConnected, type } = await getNetworkStateAsync();
  if (!isConnected) return null;
  if (type === NetworkStateType.WIFI) return 'wifi';
  return type === NetworkStateType.CELLULAR ? 'cellular' : 'other';
}

export function createNetworkService(): NetworkService {
  return { getNetworkType };
}
