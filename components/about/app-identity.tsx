import { Image, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADII } from '@/constants/theme';
import { useRuntime } from '@/hooks/use-runtime';

const APP_ICON = require('@/assets/images/icon.png');

export function AppIdentity() {
  const { appVersion } = useRuntime().services.appInfo;

  return (
    <View className="items-center py-3">
      <Image source={APP_ICON} aria-hidden style={styles.icon} />
      <Text variant="headline" className="pt-3">
        Spotkeeper
      </Text>
      <Text tone="muted">Version {appVersion}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 88, height: 88, borderRadius: RADII.sheet },
});
