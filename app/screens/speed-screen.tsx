import { useState } from 'react';

import { describeFailure } from '@/components/speed/failure-text';
import { ServerSheet } from '@/components/speed/server-sheet';
import { SpeedCaption } from '@/components/speed/speed-caption';
import { SpeedFailure } from '@/components/speed/speed-failure';
import { SpeedGauge } from '@/components/speed/speed-gauge';
import { SpeedHistory } from '@/components/speed/speed-history';
import { SpeedMetrics } from '@/components/speed/speed-metrics';
import { MAX_DATA_LABEL } from '@/components/speed/speed-text';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { useRuntime } from '@/hooks/use-runtime';
import { useCapabilities, useStores } from '@/hooks/use-stores';

/** Selects no live value, so that a progress event renders only the gauge and the metric cards. */
export function SpeedScreen() {
  const { commands } = useRuntime();
  const { canToggleHotspot } = useCapabilities();
  const isRunning = useStores((stores) => stores.speedTest.getState().phase !== null);
  const error = useStores((stores) => stores.speedTest.getState().error);
  const failure = error && describeFailure(error);
  const [isEditingServer, setIsEditingServer] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const limitEffect = canToggleHotspot
    ? 'the hotspot turns off'
    : 'you’ll be alerted to turn the hotspot off';

  async function startTest(isConfirmed: boolean) {
    setIsConfirming(false);
    const result = await commands.startSpeedTest(isConfirmed);
    if (result === 'needsServer') setIsEditingServer(true);
    if (result === 'needsConfirmation') setIsConfirming(true);
  }

  return (
    <Screen title="Speed">
      {failure ? (
        <SpeedFailure failure={failure} />
      ) : (
        <>
          <SpeedGauge />
          <SpeedMetrics />
        </>
      )}
      {isRunning ? (
        <Button label="Cancel" variant="outline" onPress={commands.cancelSpeedTest} />
      ) : (
        <Button label={failure ? 'Try again' : 'Start'} onPress={() => startTest(false)} />
      )}
      {failure?.isServerRelated && (
        <Button label="Change server" variant="outline" onPress={() => setIsEditingServer(true)} />
      )}
      <SpeedCaption />
      <SpeedHistory />
      <ServerSheet
        visible={isEditingServer}
        onClose={() => setIsEditingServer(false)}
        onStartTest={() => startTest(false)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title="This could reach your limit"
        message={`A test uses up to ${MAX_DATA_LABEL} of mobile data, and less than that is left of your limit. If it runs out, ${limitEffect}.`}
        confirmLabel="Test anyway"
        onConfirm={() => startTest(true)}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
