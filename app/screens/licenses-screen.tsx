import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList } from 'react-native';

import { LicenseSheet, type Library } from '@/components/about/license-sheet';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import licenseData from '@/constants/licenses.json';

export function LicensesScreen() {
  const navigation = useNavigation();
  // The library outlives `isSheetVisible`, so that the sheet keeps its text while it closes.
  const [library, setLibrary] = useState<Library | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openLicense(selectedLibrary: Library) {
    setLibrary(selectedLibrary);
    setIsSheetVisible(true);
  }

  return (
    <Screen title="Licenses" onBack={navigation.goBack} scrollable={false}>
      <FlatList
        data={licenseData.libraries}
        keyExtractor={({ name }) => name}
        contentContainerClassName="gap-2 px-4 pb-4"
        ListHeaderComponent={
          <Text tone="muted" className="pb-1">
            Spotkeeper is built on these open-source projects. Tap one to read its license.
          </Text>
        }
        renderItem={({ item }) => (
          <Card>
            <ListRow title={item.name} subtitle={item.license} onPress={() => openLicense(item)} />
          </Card>
        )}
      />
      {library && (
        <LicenseSheet visible={isSheetVisible} library={library} onClose={() => setIsSheetVisible(false)} />
      )}
    </Screen>
  );
}
