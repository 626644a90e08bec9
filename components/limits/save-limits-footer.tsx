import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import type { LimitKind } from '@/domain/limits';
import { useRuntime } from '@/hooks/use-runtime';
import { formatList } from '@/utils/format';

import { ExceededLimitDialog } from './exceeded-limit-dialog';
import type { LimitSectionProps } from './limit-card';
import { LIMIT_TITLES } from './limit-text';
import { UnsavedChangesGuard } from './unsaved-changes-guard';

type SaveStatus = 'editing' | 'confirming' | 'saving' | 'saved' | 'failed';

export function SaveLimitsFooter({ form }: LimitSectionProps) {
  const { commands } = useRuntime();
  const navigation = useNavigation();
  const [status, setStatus] = useState<SaveStatus>('editing');
  const [exceededKind, setExceededKind] = useState<LimitKind | null>(null);
  const { limits, invalidKinds } = form;
  const isValid = invalidKinds.length === 0;

  // The screen closes in an effect, after the render that releases the guard.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [status, navigation]);

  async function saveLimits() {
    setStatus('saving');
    const isSaved = await commands.saveLimits(limits);
    if (isSaved) showToast('Limits saved');
    setStatus(isSaved ? 'saved' : 'failed');
  }

  function requestSave() {
    const kind = commands.findExceededLimit(limits);
    setExceededKind(kind);
    if (kind) setStatus('confirming');
    else void saveLimits();
  }

  return (
    <>
      {!isValid && (
        <Text variant="caption" tone="muted" className="text-center">
          Correct {formatList(invalidKinds.map((kind) => LIMIT_TITLES[kind]))} to save.
        </Text>
      )}
      <Button
        label={status === 'failed' ? 'Try saving again' : 'Save'}
        disabled={!isValid}
        loading={status === 'saving'}
        onPress={requestSave}
      />
      {exceededKind && (
        <ExceededLimitDialog
          visible={status === 'confirming'}
          kind={exceededKind}
          limits={limits}
          onConfirm={saveLimits}
          onCancel={() => setStatus('editing')}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges && status !== 'saved'} />
    </>
  );
}
