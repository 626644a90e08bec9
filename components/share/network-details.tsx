import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import type { NetworkConfig } from '@/domain/hotspot-config';
import { useCapabilities } from '@/hooks/use-stores';

import { CredentialRow } from './credential-row';

type NetworkDetailsProps = {
  config: NetworkConfig;
  onEdit: () => void;
};

export function NetworkDetails({ config, onEdit }: NetworkDetailsProps) {
  const { canConfigureHotspot } = useCapabilities();

  return (
    <Card>
      {config.password === null ? (
        <ListRow icon="lock-open-outline" title="No password" subtitle="Anyone nearby can join" />
      ) : (
        <CredentialRow label="Password" value={config.password} isSecret />
      )}
      {!canConfigureHotspot && (
        <>
          <Divider />
          <ListRow
            title="Changed it in hotspot settings?"
            subtitle="Update it here too, or the code won’t work"
            onPress={onEdit}
          />
        </>
      )}
    </Card>
  );
}
