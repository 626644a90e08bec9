import { BottomSheet, SheetContent } from '@/components/ui/bottom-sheet';
import { Text } from '@/components/ui/text';
import licenseData from '@/constants/licenses.json';

export type Library = (typeof licenseData.libraries)[number];

type LicenseSheetProps = {
  visible: boolean;
  library: Library;
  onClose: () => void;
};

export function LicenseSheet({ visible, library, onClose }: LicenseSheetProps) {
  return (
    <BottomSheet visible={visible} title={library.name} onDismiss={onClose}>
      <SheetContent>
        {library.copyright ? <Text variant="bodyStrong">{library.copyright}</Text> : null}
        <Text tone="muted">{licenseData.texts[library.textIndex]}</Text>
      </SheetContent>
    </BottomSheet>
  );
}
