import { EmptyState } from '@/components/ui/empty-state';
import { useCapabilities } from '@/hooks/use-stores';

type UnconfirmedNetworkProps = {
  onSetUp: () => void;
};

export function UnconfirmedNetwork({ onSetUp }: UnconfirmedNetworkProps) {
  const { canConfigureHotspot } = useCapabilities();

  return (
    <EmptyState
      icons={['key-outline', 'qr-code-outline', 'wifi-outline']}
      title="No QR code yet"
      message={
        canConfigureHotspot
          ? 'Your network gets a name and password when you first start the hotspot. You can also choose them now.'
          : 'Android doesn’t let Spotkeeper read your hotspot’s name and password. Confirm them once to get a code that works.'
      }
      action={{ label: canConfigureHotspot ? 'Set up network' : 'Confirm network', onPress: onSetUp }}
    />
  );
}
