import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { selectAreLimitsReadable } from '@/controllers/selectors';
import { describeLimits } from '@/controllers/text/labels';
import { useRecord, useStores } from '@/hooks/use-stores';

function describeAppliedLimits(descriptions: string[], areLimitsReadable: boolean) {
  if (!areLimitsReadable) {
    return {
      title: 'Your limits couldn’t be read',
      subtitle: 'Bluetooth won’t start the hotspot until you check them',
    };
  }
  return descriptions.length === 0
    ? { title: 'No limits set', subtitle: 'Add one to protect your data plan' }
    : { title: 'Limits that apply', subtitle: descriptions.join(' · ') };
}

/** The limits that an automatic start gets. */
export function AppliedLimitsCard() {
  const navigation = useNavigation();
  const limits = useRecord('limits');
  const areLimitsReadable = useStores(selectAreLimitsReadable);

  return (
    <Card>
      <ListRow
        icon={areLimitsReadable ? 'timer-outline' : 'alert-circle-outline'}
        iconTone={areLimitsReadable ? 'default' : 'warning'}
        {...describeAppliedLimits(describeLimits(limits), areLimitsReadable)}
        onPress={() => navigation.navigate('Limits')}
      />
    </Card>
  );
}
