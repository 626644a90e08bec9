import { Fragment } from 'react';

import { ControlModeNote } from '@/components/control-mode/control-mode-note';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { useStores } from '@/hooks/use-stores';

import { UNKNOWN_DEVICE_ICON } from './device-text';

/** The connected devices, where Android reveals only their IP addresses. */
export function AddressList() {
  const clients = useStores((stores) => stores.clients.getState().clients);

  return (
    <>
      <Card className="gap-2.5">
        {clients.map(({ ip }, index) => (
          <Fragment key={ip ?? index}>
            {index > 0 && <Divider />}
            <ListRow icon={UNKNOWN_DEVICE_ICON} title={ip ?? 'Pending'} subtitle="IP address" />
          </Fragment>
        ))}
      </Card>
      <ControlModeNote message="Android shows Spotkeeper only IP addresses, so devices can’t be named or blocked. See how to get full control." />
    </>
  );
}
