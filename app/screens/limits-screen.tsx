import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useRef } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { MonitoringCard } from '@/components/automation/monitoring-card';
import { ControlModeNote } from '@/components/control-mode/control-mode-note';
import { BatterySection } from '@/components/limits/battery-section';
import { DataSection } from '@/components/limits/data-section';
import { IdleSection } from '@/components/limits/idle-section';
import { PlanSection } from '@/components/limits/plan-section';
import { SaveLimitsFooter } from '@/components/limits/save-limits-footer';
import { TimerSection } from '@/components/limits/timer-section';
import { UnreadableLimitsNotice } from '@/components/limits/unreadable-limits-notice';
import { PermissionCard } from '@/components/permissions/permission-card';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useLimitsDraft } from '@/hooks/use-limits-draft';
import { useCapabilities } from '@/hooks/use-stores';

import type { RootStackParamList } from '../routes';

export function LimitsScreen() {
  const navigation = useNavigation();
  const { canToggleHotspot } = useCapabilities();
  const form = useLimitsDraft();
  const { params } = useRoute<RouteProp<RootStackParamList, 'Limits'>>();
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrollPending = useRef(params?.section === 'plan');

  function scrollToPlanSection(event: LayoutChangeEvent) {
    if (!isScrollPending.current) return;
    isScrollPending.current = false;
    scrollViewRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return (
    <Screen
      title="Limits"
      onBack={navigation.goBack}
      scrollViewRef={scrollViewRef}
      footer={<SaveLimitsFooter form={form} />}
    >
      {canToggleHotspot ? (
        <Text tone="muted">Every time you share, the hotspot turns off at the first limit it reaches.</Text>
      ) : (
        <ControlModeNote message="Spotkeeper alerts you when a limit is reached." />
      )}
      <UnreadableLimitsNotice />
      <TimerSection form={form} />
      {form.limits.timerEnabled && <PermissionCard name="exactAlarms" />}
      <DataSection form={form} />
      <BatterySection form={form} />
      <View onLayout={scrollToPlanSection}>
        <PlanSection form={form} />
      </View>
      <IdleSection form={form} />
      <Text variant="caption" tone="muted">
        While the hotspot is on, all mobile data counts, including this phone’s own traffic and the speed
        test.
      </Text>
      {!canToggleHotspot && (
        <>
          <SectionHeading title="In the background" />
          <MonitoringCard />
        </>
      )}
    </Screen>
  );
}
