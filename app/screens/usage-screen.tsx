import { Screen } from '@/components/ui/screen';

export function UsageScreen() {
  return <Screen title="Usage">{null}</Screen>;
}
