import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { TETHER_LABELS } from '@/controllers/text/labels';
import { useStores } from '@/hooks/use-stores';
import type { Stores } from '@/store/create-stores';
import { formatList } from '@/utils/format';

function selectTetherSummary(stores: Stores): string {
  const activeTethers = stores.system.getState().tethers.filter((tether) => tether.active);
  if (activeTethers.length === 0) return 'Bluetooth, USB, Ethernet';
  return `Sharing over ${formatList(activeTethers.map(({ kind }) => TETHER_LABELS[kind]))}`;
}

export function HomeLinks() {
  const navigation = useNavigation();
  const tetherSummary = useStores(selectTetherSummary);

  return (
    <Card>
      <ListRow
        icon="bluetooth-outline"
        title="Other ways to share"
        subtitle={tetherSummary}
        onPress={() => navigation.navigate('Tethering')}
      />
      <Divider />
      <ListRow
        icon="bar-chart-outline"
        title="Usage"
        subtitle="Data by day and recent sessions"
        onPress={() => navigation.navigate('Usage')}
      />
    </Card>
  );
}
