import { useState } from 'react';

import { BottomSheet, SheetContent } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import type { HistoryKind } from '@/controllers/history-controller';
import { useRuntime } from '@/hooks/use-runtime';
import { useRecord } from '@/hooks/use-stores';
import { capitalizeText, formatCount, formatList } from '@/utils/format';

type HistoryOption = { kind: HistoryKind; name: string; description: string };

function useHistoryOptions(): HistoryOption[] {
  const resultCount = useRecord('speedResults').length;
  const sessionCount = useRecord('sessionHistory').length;
  const dayCount = useRecord('dailyUsage').length;
  const { planEnabled } = useRecord('limits');

  return [
    { kind: 'speedResults', name: 'speed test results', description: formatCount(resultCount, 'result') },
    { kind: 'sessions', name: 'past sessions', description: formatCount(sessionCount, 'session') },
    planEnabled
      ? {
          kind: 'dailyUsage',
          name: 'daily usage from earlier cycles',
          description: 'This cycle’s usage is kept while your plan limit is on.',
        }
      : { kind: 'dailyUsage', name: 'daily usage', description: formatCount(dayCount, 'day') },
    {
      kind: 'unnamedDevices',
      name: 'unnamed devices',
      description: 'Named, blocked and connected ones are kept.',
    },
  ];
}

type ClearHistorySheetProps = {
  visible: boolean;
  onClose: () => void;
};

export function ClearHistorySheet({ visible, onClose }: ClearHistorySheetProps) {
  return (
    <BottomSheet visible={visible} title="Clear history" onDismiss={onClose}>
      <ClearHistoryForm onCleared={onClose} />
    </BottomSheet>
  );
}

type ClearHistoryFormProps = {
  onCleared: () => void;
};

function ClearHistoryForm({ onCleared }: ClearHistoryFormProps) {
  const { commands } = useRuntime();
  const options = useHistoryOptions();
  const [selection, setSelection] = useState<Partial<Record<HistoryKind, boolean>>>({});
  const selectedOptions = options.filter(({ kind }) => selection[kind]);
  const selectedNames = formatList(selectedOptions.map(({ name }) => name));
  const hasSelection = selectedOptions.length > 0;

  async function clearSelection() {
    if (!(await commands.clearHistory(selectedOptions.map(({ kind }) => kind)))) return;
    onCleared();
    showToast(`Cleared ${selectedNames}`);
  }

  return (
    <SheetContent
      footer={
        <Button label="Clear selected" variant="danger" disabled={!hasSelection} onPress={clearSelection} />
      }
    >
      <Card>
        {options.map(({ kind, name, description }) => (
          <CheckboxRow
            key={kind}
            title={capitalizeText(name)}
            subtitle={description}
            checked={selection[kind] ?? false}
            onChange={(checked) => setSelection({ ...selection, [kind]: checked })}
          />
        ))}
      </Card>
      <Text aria-live="polite" tone="muted" className="min-h-10">
        {hasSelection
          ? `This deletes ${selectedNames}. It can’t be undone.`
          : 'Choose what to clear. Your network, limits and schedules stay as they are.'}
      </Text>
    </SheetContent>
  );
}
