import { View } from 'react-native';

import { StatusDot } from '@/components/ui/status-dot';
import { Text } from '@/components/ui/text';
import { selectClientCount } from '@/controllers/selectors';
import { useStores } from '@/hooks/use-stores';

/** Renders nothing without a connected device, because the screen's empty state then says more. */
export function ConnectedCount() {
  const clientCount = useStores(selectClientCount);
  if (!clientCount) return null;

  return (
    <View className="flex-row items-center gap-1.5">
      <StatusDot tone="success" />
      <Text aria-live="polite" tone="muted" tabular>
        {clientCount} connected
      </Text>
    </View>
  );
}
