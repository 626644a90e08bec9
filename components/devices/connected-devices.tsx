import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { selectOpenSession } from '@/controllers/selectors';
import { useStores } from '@/hooks/use-stores';

import { AddressList } from './address-list';
import { DeviceList } from './device-list';

type ConnectedDevicesProps = {
  isRefreshing: boolean;
  onRefresh: () => void;
  onRename: (mac: string) => void;
  onBlock: (mac: string) => void;
};

/** The list, or the reason why there is none. */
export function ConnectedDevices({ isRefreshing, onRefresh, onRename, onBlock }: ConnectedDevicesProps) {
  const navigation = useNavigation();
  const { status, clients } = useStores((stores) => stores.clients.getState());
  const hasOpenSession = useStores((stores) => selectOpenSession(stores) !== null);

  if (status === 'unknown' || (status === 'unavailable' && isRefreshing)) {
    return <LoadingState label="Looking for devices…" />;
  }
  if (status === 'hotspotOff' && hasOpenSession) return <LoadingState label="Waiting for the hotspot…" />;
  if (status === 'hotspotOff') {
    return (
      <EmptyState
        icons={['phone-portrait-outline', 'power-outline', 'laptop-outline']}
        title="The hotspot is off"
        message="Turn it on, and the devices that join will appear here."
        action={{ label: 'Go to Home', onPress: () => navigation.navigate('Tabs', { screen: 'Home' }) }}
      />
    );
  }
  if (status === 'unavailable') {
    return (
      <EmptyState
        icons={['phone-portrait-outline', 'help-outline', 'laptop-outline']}
        title="Can’t list devices"
        message="Android isn’t showing who is connected. Devices may still be using your hotspot."
        action={{ label: 'Try again', icon: 'refresh-outline', onPress: onRefresh }}
      />
    );
  }
  if (clients.length === 0) {
    return (
      <EmptyState
        icons={['phone-portrait-outline', 'laptop-outline', 'tablet-portrait-outline']}
        title="No devices connected yet"
        message="Show the QR code and a guest can join without typing the password."
        action={{
          label: 'Show QR code',
          icon: 'qr-code-outline',
          onPress: () => navigation.navigate('ShareWifi'),
        }}
      />
    );
  }
  const hasMacAddresses = clients.every(({ mac }) => mac !== null);
  return hasMacAddresses ? <DeviceList onRename={onRename} onBlock={onBlock} /> : <AddressList />;
}
