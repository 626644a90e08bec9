import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Spinner } from '@/components/ui/spinner';
import { StatusLabel } from '@/components/ui/status-label';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { TETHER_LABELS } from '@/controllers/text/labels';
import type { TetherKind, TetherState } from '@/domain/system';
import { useRuntime } from '@/hooks/use-runtime';
import { useCapabilities, useStores } from '@/hooks/use-stores';

import { getTetherView } from './tether-view';
import { useTetherActions } from './use-tether-actions';

const TETHER_ICONS: Record<TetherKind, IconName> = {
  bluetooth: 'bluetooth-outline',
  usb: 'laptop-outline',
  ethernet: 'git-network-outline',
};

type TetherCardProps = {
  kind: TetherKind;
};

export function TetherCard({ kind }: TetherCardProps) {
  const { commands } = useRuntime();
  const actions = useTetherActions();
  const { canToggleHotspot } = useCapabilities();
  const request = useStores((stores) => stores.tetherRequests.getState()[kind]);
  const reading = useStores((stores) =>
    stores.system.getState().tethers.find((other) => other.kind === kind),
  );
  const tether: TetherState = reading ?? { kind, active: null, supported: true, unmetRequirement: null };
  const { status, statusTone, control, message, isError, action } = getTetherView(
    tether,
    request,
    canToggleHotspot,
  );
  const label = TETHER_LABELS[kind];

  return (
    <Card className="gap-2.5">
      <View className="min-h-touch flex-row items-center gap-3">
        <IconTile icon={TETHER_ICONS[kind]} tone={tether.active ? 'primary' : 'default'} />
        <StatusLabel title={label} status={status} tone={statusTone} />
        {control === 'spinner' && (
          <View className="w-touch">
            <Spinner />
          </View>
        )}
        {(control === 'switch' || control === 'disabledSwitch') && (
          <Switch
            label={`${label} tethering`}
            value={tether.active === true}
            disabled={control === 'disabledSwitch'}
            onValueChange={(on) => void commands.setTether(kind, on)}
          />
        )}
      </View>
      <Text aria-live="polite" tone={isError ? 'error' : 'muted'}>
        {message}
      </Text>
      {action && <Button {...actions[action]} variant="outline" compact />}
    </Card>
  );
}
