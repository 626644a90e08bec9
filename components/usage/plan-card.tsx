import { useNavigation } from '@react-navigation/native';

import { LIMIT_ICONS } from '@/components/limits/limit-icons';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { selectActiveLimits } from '@/controllers/selectors';
import { useStores } from '@/hooks/use-stores';

import { PlanProgress } from './plan-progress';

export function PlanCard() {
  const navigation = useNavigation();
  const limits = useStores(selectActiveLimits);
  const { planEnabled } = limits;

  return (
    <Card>
      <ListRow
        icon={LIMIT_ICONS.plan}
        title={planEnabled ? 'Plan limit' : 'Set a plan limit'}
        subtitle={
          planEnabled ? 'Counts only the time the hotspot was on' : 'Choose an amount and your billing cycle'
        }
        onPress={() => navigation.navigate('Limits', { section: 'plan' })}
      />
      {planEnabled && <PlanProgress limits={limits} />}
    </Card>
  );
}
