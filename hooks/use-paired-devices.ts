import { useEffect, useState } from 'react';

import type { BluetoothDevice } from '@/domain/system';

import { useRuntime } from './use-runtime';
import { useStores } from './use-stores';

export type PairedDevices =
  | { status: 'loading' | 'permissionDenied' | 'bluetoothOff' | 'failed' }
  | { status: 'available'; devices: BluetoothDevice[] };

/** Reads the list again when Bluetooth or its permission changes, and when the owner returns from pairing. */
export function usePairedDevices(): { pairedDevices: PairedDevices; reload(): void } {
  const { hotspot } = useRuntime().services;
  const isForeground = useStores((stores) => stores.system.getState().isForeground);
  const isDenied = useStores((stores) => stores.system.getState().permissions.bluetooth === 'denied');
  const unmetRequirement = useStores(
    (stores) => stores.system.getState().tethers.find(({ kind }) => kind === 'bluetooth')?.unmetRequirement,
  );
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<PairedDevices>({ status: 'loading' });

  useEffect(() => {
    if (!isForeground) return;
    let isCurrent = true;
    void hotspot
      .getPairedBluetoothDevices()
      .then((devices): PairedDevices => {
        if (devices) return { status: 'available', devices };
        return { status: isDenied ? 'permissionDenied' : 'bluetoothOff' };
      })
      .catch((): PairedDevices => ({ status: 'failed' }))
      .then((nextResult) => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [hotspot, isForeground, isDenied, unmetRequirement, reloadCount]);

  return { pairedDevices: result, reload: () => setReloadCount((count) => count + 1) };
}
