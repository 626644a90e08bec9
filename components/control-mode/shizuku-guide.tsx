import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import type { ShizukuStatus } from '@/domain/system';
import { useRuntime } from '@/hooks/use-runtime';

import { GuideStep, type StepStatus } from './guide-step';

const STEPS = [
  {
    title: 'Install Shizuku',
    instruction: 'Download it, then come back here.',
    actionLabel: 'Get Shizuku',
    serviceMethod: 'openShizuku',
  },
  {
    title: 'Start Shizuku',
    instruction:
      'Join a Wi-Fi network, open Shizuku and follow its steps under “Start via Wireless debugging”.',
    actionLabel: 'Open Shizuku',
    serviceMethod: 'openShizuku',
  },
  {
    title: 'Allow Spotkeeper',
    instruction: 'Shizuku asks whether Spotkeeper may use it. Choose “Allow all the time”.',
    actionLabel: 'Allow access',
    serviceMethod: 'requestShizukuPermission',
  },
] as const;

const DONE_STEP_COUNTS: Record<ShizukuStatus, number> = {
  notInstalled: 0,
  notRunning: 1,
  notGranted: 2,
  ready: 3,
};

function getStepStatus(index: number, shizukuStatus: ShizukuStatus): StepStatus {
  if (index === DONE_STEP_COUNTS[shizukuStatus]) return 'current';
  return index < DONE_STEP_COUNTS[shizukuStatus] ? 'done' : 'upcoming';
}

function showShizukuError(): void {
  showToast('Shizuku couldn’t be opened. Look for it in your app list or app store.', { severity: 'error' });
}

type ShizukuGuideProps = {
  status: ShizukuStatus;
};

export function ShizukuGuide({ status }: ShizukuGuideProps) {
  const { hotspot } = useRuntime().services;

  return (
    <Card>
      <Text tone="muted">
        Shizuku is a free, open-source app that lends Spotkeeper the access it needs, without root. It’s
        optional.
      </Text>
      {STEPS.map(({ title, instruction, actionLabel, serviceMethod }, index) => (
        <GuideStep key={title} stepNumber={index + 1} title={title} status={getStepStatus(index, status)}>
          <Text tone="muted">{instruction}</Text>
          <Button label={actionLabel} onPress={() => hotspot[serviceMethod]().catch(showShizukuError)} />
        </GuideStep>
      ))}
      <Divider />
      <View className="flex-row gap-3">
        <View className="w-7 items-center">
          <Icon name="refresh-outline" size={18} tone="muted" />
        </View>
        <Text variant="caption" tone="muted" className="flex-1">
          Start Shizuku again after each restart of your phone. If a limit or schedule can’t run without it,
          Spotkeeper alerts you.
        </Text>
      </View>
    </Card>
  );
}
