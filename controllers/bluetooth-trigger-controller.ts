import type { Session } from '@/domain/session';
import { getBluetoothTriggerAddresses } from '@/domain/settings';
import { MS_PER_MINUTE } from '@/domain/units';

import { toTimeouts, type Context, type Wakeup } from './context';
import { selectOpenSession } from './selectors';
import type { SessionWriter } from './session-writer';
import type { SystemController } from './system-controller';
import type { ToggleController } from './toggle-controller';

const DISCONNECT_DELAY_MS = MS_PER_MINUTE;

/** Starts when a chosen device connects, and stops that session a minute after the last one disconnects. */
export type BluetoothTriggerController = {
  handleConnected(address: string): Promise<void>;
  handleDisconnected(address: string): Promise<void>;
  stopIfDue(): Promise<void>;
  getWakeups(): Wakeup[];
};

type Dependencies = { sessionWriter: SessionWriter; system: SystemController; toggle: ToggleController };

export function createBluetoothTriggerController(
  { services, stores }: Context,
  { sessionWriter, system, toggle }: Dependencies,
): BluetoothTriggerController {
  function isTriggerDevice(address: string): boolean {
    return getBluetoothTriggerAddresses(stores.settings.getValue()).includes(address);
  }

  function getTriggeredSession(): Session | null {
    const session = selectOpenSession(stores);
    return session?.trigger === 'bluetooth' ? session : null;
  }

  async function handleConnected(address: string): Promise<void> {
    if (!isTriggerDevice(address)) return;
    await toggle.turnOn('bluetooth');
    const session = getTriggeredSession();
    if (!session) return;
    const bluetoothAddresses = [...new Set([...session.bluetoothAddresses, address])];
    await sessionWriter.saveChange({ bluetoothAddresses, bluetoothStopElapsedMs: null });
  }

  async function handleDisconnected(address: string): Promise<void> {
    const session = getTriggeredSession();
    if (!session || !isTriggerDevice(address)) return;
    const bluetoothAddresses = session.bluetoothAddresses.filter(
      (other) => other !== address && isTriggerDevice(other),
    );
    const stopElapsedMs = services.clock.getElapsedMs() + DISCONNECT_DELAY_MS;
    await sessionWriter.saveChange({
      bluetoothAddresses,
      bluetoothStopElapsedMs: bluetoothAddresses.length === 0 ? stopElapsedMs : null,
    });
  }

  async function stopIfDue(): Promise<void> {
    if (services.clock.getElapsedMs() < (getTriggeredSession()?.bluetoothStopElapsedMs ?? Infinity)) return;
    if (stores.settings.getValue().isBluetoothTriggerEnabled) {
      await system.readCapabilities();
      await toggle.turnOff('bluetooth');
    }
    await sessionWriter.saveChange({ bluetoothStopElapsedMs: null });
  }

  return {
    handleConnected,
    handleDisconnected,
    stopIfDue,
    getWakeups: () => toTimeouts([getTriggeredSession()?.bluetoothStopElapsedMs]),
  };
}
