import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

import { OnboardingLayout } from './onboarding-layout';
import type { PageProps } from './onboarding-pages';

export function ManualModePage({ onNext, ...stepProps }: PageProps) {
  return (
    <OnboardingLayout
      {...stepProps}
      icons={['toggle-outline', 'notifications-outline', 'timer-outline']}
      title="Alerts only on this phone"
      message="From Android 16, apps can’t turn the hotspot on or off by themselves."
      footer={<Button label="Got it" onPress={onNext} />}
    >
      <Card>
        <ListRow
          icon="toggle-outline"
          iconTone="primary"
          title="You flip the switch"
          subtitle="One tap opens hotspot settings"
        />
        <ListRow
          icon="notifications-outline"
          iconTone="warning"
          title="Limits and schedules alert you"
          subtitle="The hotspot stays on until you turn it off"
        />
        <ListRow
          icon="shield-checkmark-outline"
          iconTone="success"
          title="Full control is possible"
          subtitle="With the free Shizuku app, any time"
        />
      </Card>
    </OnboardingLayout>
  );
}
