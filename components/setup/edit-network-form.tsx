import { SheetContent } from '@/components/ui/bottom-sheet';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { selectOpenSession } from '@/controllers/selectors';
import { isSameNetwork } from '@/domain/hotspot-config';
import { useCapabilities, useRecord, useStores } from '@/hooks/use-stores';

import { NetworkFields, type DraftProps } from './network-fields';
import { SaveButton } from './save-button';
import { BAND_LABELS } from './setup-text';

const BAND_OPTIONS = (['auto', '2g', '5g'] as const).map((value) => ({ value, label: BAND_LABELS[value] }));

type EditNetworkFormProps = DraftProps & {
  onSaved: () => void;
};

/** For a phone on which the app writes the configuration to the system. */
export function EditNetworkForm({ initialConfig, draft, onChange, onSaved }: EditNetworkFormProps) {
  const { canSelectBand } = useCapabilities();
  const previousConfig = useRecord('previousConfig');
  const isSessionOpen = useStores((stores) => selectOpenSession(stores) !== null);

  return (
    <SheetContent
      footer={<SaveButton label="Save" commandName="saveConfig" config={draft} onSaved={onSaved} />}
    >
      <NetworkFields initialConfig={initialConfig} draft={draft} onChange={onChange} canGeneratePassword />
      {canSelectBand && (
        <SegmentedControl
          label="Band"
          showLabel
          options={BAND_OPTIONS}
          value={draft.band}
          onChange={(band) => onChange({ ...draft, band })}
        />
      )}
      {previousConfig && !isSameNetwork(previousConfig, draft) && (
        <Card>
          <ListRow
            title="Restore your phone’s own setup"
            subtitle={`Fills in “${previousConfig.ssid}” and its password`}
            trailingIcon="arrow-undo-outline"
            onPress={() => onChange(previousConfig)}
          />
        </Card>
      )}
      {isSessionOpen && (
        <Text variant="caption" tone="muted">
          Saving a change restarts the hotspot. Your devices will need to reconnect.
        </Text>
      )}
    </SheetContent>
  );
}
