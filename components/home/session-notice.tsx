import { NoticeCard } from '@/components/ui/notice-card';
import { selectOpenSession } from '@/controllers/selectors';
import { STILL_ON_MESSAGE } from '@/controllers/text/labels';
import { describeEndReason } from '@/controllers/text/notifications';
import { useRuntime } from '@/hooks/use-runtime';
import { useCapabilities, useStores } from '@/hooks/use-stores';
import type { Stores } from '@/store/create-stores';

import { selectHomeState } from './home-selectors';
import { useStartBlocker } from './use-start-blocker';

const OPEN_SYSTEM_PAGE_LABEL = 'Open hotspot settings';

/** Why the hotspot should be off by now. Null when no stop is due. */
function selectStopCause(stores: Stores): string | null {
  const session = selectOpenSession(stores);
  if (session?.isRestarting) return 'It couldn’t restart with your new settings.';
  return session?.stopReason ? describeEndReason(session, session.stopReason) : null;
}

function FailedStartNotice() {
  const { commands } = useRuntime();
  const message = useStores((stores) => stores.session.getValue()?.errorMessage ?? undefined);
  const canToggle = useCapabilities().canToggleHotspot;
  const isBlocked = useStartBlocker() !== null;
  const retryAction = { label: 'Try again', onPress: commands.toggleHotspot };
  const systemPageAction = { label: OPEN_SYSTEM_PAGE_LABEL, onPress: commands.openSystemPage };
  const canRetry = canToggle && !isBlocked;

  return (
    <NoticeCard
      severity="error"
      title="The hotspot didn’t start"
      message={message}
      action={canRetry ? retryAction : systemPageAction}
      secondaryAction={canRetry ? systemPageAction : undefined}
      onDismiss={commands.dismissStartError}
    />
  );
}

function StillOnNotice({ cause }: { cause: string }) {
  const { commands } = useRuntime();
  const canToggle = useCapabilities().canToggleHotspot;
  const nextStep = canToggle
    ? 'Until Android confirms, it can still use data. Spotkeeper keeps trying.'
    : 'Only you can turn it off, in Android’s hotspot settings.';

  return (
    <NoticeCard
      severity="error"
      title={STILL_ON_MESSAGE}
      message={`${cause} ${nextStep}`}
      action={{ label: OPEN_SYSTEM_PAGE_LABEL, onPress: commands.openSystemPage }}
      secondaryAction={canToggle ? { label: 'Try again', onPress: commands.toggleHotspot } : undefined}
    />
  );
}

/** The one problem of the current session that matters most, if it has any. */
export function SessionNotice() {
  const state = useStores(selectHomeState);
  const stopCause = useStores(selectStopCause);
  const isOffline = useStores((stores) => stores.system.getState().upstream === 'none');

  if (state === 'startFailed') return <FailedStartNotice />;
  if (state !== 'on' && state !== 'stopFailed') return null;
  if (stopCause !== null) return <StillOnNotice cause={stopCause} />;
  if (!isOffline) return null;

  return (
    <NoticeCard
      severity="warning"
      title="No internet to share"
      message="Devices can join, but your phone is offline. Check that mobile data is on."
    />
  );
}
