import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';

import { SetupSheet } from '@/components/setup/setup-sheet';
import { AvailabilityNotice } from '@/components/share/availability-notice';
import { NetworkDetails } from '@/components/share/network-details';
import { QrCard } from '@/components/share/qr-card';
import { ShareImageButton } from '@/components/share/share-image-button';
import { UnconfirmedNetwork } from '@/components/share/unconfirmed-network';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';
import { useIsPhoneChecked } from '@/hooks/use-is-phone-checked';
import { useRecord } from '@/hooks/use-stores';

export function ShareWifiScreen() {
  const navigation = useNavigation();
  const isPhoneChecked = useIsPhoneChecked();
  const config = useRecord('config');
  const imageRef = useRef<View>(null);
  const [isSetupVisible, setIsSetupVisible] = useState(false);
  const screenProps = { title: 'Share Wi-Fi', onBack: navigation.goBack };

  function openSetup() {
    setIsSetupVisible(true);
  }

  if (!isPhoneChecked) {
    return (
      <Screen {...screenProps}>
        <LoadingState label="Checking your network…" />
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} footer={config && <ShareImageButton imageRef={imageRef} />}>
      {config ? (
        <View className="grow justify-center gap-3">
          <AvailabilityNotice />
          <QrCard config={config} imageRef={imageRef} />
          <NetworkDetails config={config} onEdit={openSetup} />
        </View>
      ) : (
        <UnconfirmedNetwork onSetUp={openSetup} />
      )}
      <SetupSheet visible={isSetupVisible} onClose={() => setIsSetupVisible(false)} />
    </Screen>
  );
}
