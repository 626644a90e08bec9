import { ActiveLimits } from '@/components/home/active-limits';
import { ControlModeLine } from '@/components/home/control-mode-line';
import { ExtendTimerButton } from '@/components/home/extend-timer-button';
import { HomeLinks } from '@/components/home/home-links';
import { HomeSkeleton } from '@/components/home/home-skeleton';
import { HotspotStatus } from '@/components/home/hotspot-status';
import { HotspotToggle } from '@/components/home/hotspot-toggle';
import { NetworkCard } from '@/components/home/network-card';
import { RefusalNotice } from '@/components/home/refusal-notice';
import { SessionNotice } from '@/components/home/session-notice';
import { StartNotices } from '@/components/home/start-notices';
import { Screen } from '@/components/ui/screen';
import { useIsPhoneChecked } from '@/hooks/use-is-phone-checked';

export function HomeScreen() {
  const isPhoneChecked = useIsPhoneChecked();

  return (
    <Screen title="Hotspot" headerAccessory={isPhoneChecked && <ExtendTimerButton />}>
      <HotspotToggle />
      <HotspotStatus />
      {isPhoneChecked ? (
        <>
          <SessionNotice />
          <StartNotices />
          <RefusalNotice />
          <ActiveLimits />
          <NetworkCard />
          <ControlModeLine />
          <HomeLinks />
        </>
      ) : (
        <HomeSkeleton />
      )}
    </Screen>
  );
}
