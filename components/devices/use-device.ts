import type { ConnectedDevice } from '@/domain/devices';
import { useStores } from '@/hooks/use-stores';

/** Undefined when no device with the lower-case `mac` is remembered. */
export function useDevice(mac: string): ConnectedDevice | undefined {
  return useStores((stores) => stores.devices.getValue().find((device) => device.mac === mac));
}
