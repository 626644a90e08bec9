import { Screen } from '@/components/ui/screen';

export function AutomationScreen() {
  return <Screen title="Automation">{null}</Screen>;
}
