import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { usePermission } from '@/components/permissions/use-permission';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { SeverityIcon } from '@/components/ui/severity-icon';
import { Text } from '@/components/ui/text';
import type { OnboardingPermission } from '@/domain/permissions';

import { OnboardingLayout } from './onboarding-layout';
import type { PageProps } from './onboarding-pages';

type PageContent = { leftIcon: IconName; rightIcon: IconName; actionLabel: string; note: string };

const PAGE_CONTENTS: Record<OnboardingPermission, PageContent> = {
  nearbyDevices: {
    leftIcon: 'laptop-outline',
    rightIcon: 'phone-portrait-outline',
    actionLabel: 'Allow',
    note: 'The hotspot can’t start without it.',
  },
  notifications: {
    leftIcon: 'timer-outline',
    rightIcon: 'battery-half-outline',
    actionLabel: 'Allow',
    note: 'The hotspot can’t start without them.',
  },
  writeSettings: {
    leftIcon: 'settings-outline',
    rightIcon: 'power-outline',
    actionLabel: 'Allow in settings',
    note: 'Turn on the switch on the next page, then come back. The hotspot can’t start without it.',
  },
  exactAlarms: {
    leftIcon: 'calendar-outline',
    rightIcon: 'timer-outline',
    actionLabel: 'Allow in settings',
    note: 'Turn on the switch on the next page, then come back. A timer can’t start without it.',
  },
};

type PermissionPageProps = PageProps & {
  name: OnboardingPermission;
};

export function PermissionPage({ name, onNext, ...stepProps }: PermissionPageProps) {
  const { status, icon, title, reason, requestPermission } = usePermission(name);
  const { leftIcon, rightIcon, actionLabel, note } = PAGE_CONTENTS[name];
  const isGranted = status === 'granted';
  const isAwaitingGrant = useRef(false);

  // A grant on a settings page is known only when the app returns, long after `requestPermission` has resolved.
  useEffect(() => {
    if (!isGranted || !isAwaitingGrant.current) return;
    isAwaitingGrant.current = false;
    onNext();
  }, [isGranted, onNext]);

  function allowPermission() {
    isAwaitingGrant.current = true;
    void requestPermission();
  }

  function skipPermission() {
    isAwaitingGrant.current = false;
    onNext();
  }

  return (
    <OnboardingLayout
      {...stepProps}
      icons={[leftIcon, icon, rightIcon]}
      title={title}
      message={reason}
      footer={
        isGranted ? (
          <Button label="Continue" onPress={onNext} />
        ) : (
          <>
            <Button label={actionLabel} onPress={allowPermission} />
            <Button label="Not now" variant="text" onPress={skipPermission} />
          </>
        )
      }
    >
      {isGranted ? (
        <View className="flex-row items-center justify-center gap-1.5">
          <SeverityIcon severity="success" />
          <Text variant="bodyStrong">Allowed</Text>
        </View>
      ) : (
        <Text variant="caption" tone="muted" className="max-w-[320px] self-center text-center">
          {note}
        </Text>
      )}
    </OnboardingLayout>
  );
}
