import { useNavigation } from '@react-navigation/native';

import { AppIdentity } from '@/components/about/app-identity';
import { PrivacyStatement } from '@/components/about/privacy-statement';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useRuntime } from '@/hooks/use-runtime';

export function AboutScreen() {
  const navigation = useNavigation();
  const { commands } = useRuntime();

  async function copyDiagnostics() {
    try {
      await commands.copyDiagnostics();
      showToast('Diagnostics copied');
    } catch {
      showToast('The diagnostics couldn’t be copied. Try again.', { severity: 'error' });
    }
  }

  return (
    <Screen title="About" onBack={navigation.goBack}>
      <AppIdentity />
      <PrivacyStatement />
      <Card>
        <ListRow
          icon="pulse-outline"
          title="Copy diagnostics"
          subtitle="For reporting a problem. Has no password, network name or MAC address."
          trailingIcon="copy-outline"
          onPress={copyDiagnostics}
        />
        <ListRow
          icon="document-text-outline"
          title="Open-source licenses"
          subtitle="The software that Spotkeeper is built on"
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
    </Screen>
  );
}
