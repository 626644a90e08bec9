import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { ControlModeNote } from '@/components/control-mode/control-mode-note';
import { TetherCard } from '@/components/tethering/tether-card';
import { useTetherActions } from '@/components/tethering/use-tether-actions';
import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { NoticeCard } from '@/components/ui/notice-card';
import { Screen } from '@/components/ui/screen';
import { TETHER_KINDS } from '@/domain/system';
import { useIsPhoneChecked } from '@/hooks/use-is-phone-checked';
import { useRuntime } from '@/hooks/use-runtime';
import { useCapabilities } from '@/hooks/use-stores';

export function TetheringScreen() {
  const navigation = useNavigation();
  const { commands } = useRuntime();
  const { openSettings } = useTetherActions();
  const { canToggleHotspot } = useCapabilities();
  const isPhoneChecked = useIsPhoneChecked();

  useFocusEffect(
    useCallback(() => {
      void commands.refreshState();
    }, [commands]),
  );

  return (
    <Screen
      title="Other ways to share"
      onBack={navigation.goBack}
      footer={isPhoneChecked && !canToggleHotspot && <Button {...openSettings} />}
    >
      {isPhoneChecked ? (
        <>
          {!canToggleHotspot && (
            <ControlModeNote message="Android doesn’t let Spotkeeper switch these. Use its hotspot settings, or see how to get full control." />
          )}
          {TETHER_KINDS.map((kind) => (
            <TetherCard key={kind} kind={kind} />
          ))}
          <NoticeCard
            title="Limits watch only the Wi-Fi hotspot"
            message="These stay on, and can use mobile data, until you turn them off."
          />
        </>
      ) : (
        <LoadingState label="Checking your phone…" />
      )}
    </Screen>
  );
}
