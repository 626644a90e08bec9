import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

import { OnboardingLayout } from './onboarding-layout';
import type { PageProps } from './onboarding-pages';

export function WelcomePage({ onNext, ...stepProps }: PageProps) {
  return (
    <OnboardingLayout
      {...stepProps}
      icons={['timer-outline', 'wifi', 'qr-code-outline']}
      title="Welcome to Spotkeeper"
      message="Share your phone’s internet without using up your data plan or your battery."
      footer={<Button label="Get started" onPress={onNext} />}
    >
      <Card>
        <ListRow
          icon="timer-outline"
          iconTone="primary"
          title="Set a limit"
          subtitle="By time, data or battery"
        />
        <ListRow
          icon="qr-code-outline"
          iconTone="download"
          title="Let guests scan to join"
          subtitle="No password to spell out"
        />
        <ListRow
          icon="shield-checkmark-outline"
          iconTone="success"
          title="Keep it private"
          subtitle="No account, no tracking"
        />
      </Card>
    </OnboardingLayout>
  );
}
