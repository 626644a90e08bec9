import { useDeferredValue } from 'react';

import { useClockFormat } from '@/hooks/use-clock-format';
import { useCurrentDay } from '@/hooks/use-current-day';
import { useCapabilities, useStores } from '@/hooks/use-stores';

import { DeviceCard } from './device-card';

const FIRST_PAINT_CARD_COUNT = 5;

type DeviceListProps = {
  onRename: (mac: string) => void;
  onBlock: (mac: string) => void;
};

/** The connected devices whose MAC address is known. */
export function DeviceList({ onRename, onBlock }: DeviceListProps) {
  const clients = useStores((stores) => stores.clients.getState().clients);
  const { canBlockClients } = useCapabilities();
  const { uses24HourClock } = useClockFormat();
  const today = useCurrentDay();
  // The cards below the first screenful are rendered after the tab has appeared.
  const cardCount = useDeferredValue(Infinity, FIRST_PAINT_CARD_COUNT);

  return clients
    .slice(0, cardCount)
    .map(
      ({ mac, ip }) =>
        mac !== null && (
          <DeviceCard
            key={mac}
            mac={mac}
            ip={ip}
            today={today}
            uses24HourClock={uses24HourClock}
            onRename={onRename}
            onBlock={canBlockClients ? onBlock : undefined}
          />
        ),
    );
}
