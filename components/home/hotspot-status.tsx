import { View } from 'react-native';

import { StatusDot } from '@/components/ui/status-dot';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/components/ui/tone';
import {
  selectCapabilities,
  selectIsOnSystemPage,
  selectIsOnUnconfirmed,
  selectOpenSession,
} from '@/controllers/selectors';
import { CHECKING_LABEL, describeStartBlocker, STATE_LABELS } from '@/controllers/text/labels';
import type { StartBlocker } from '@/domain/start-blocker';
import { useStores } from '@/hooks/use-stores';
import type { Stores } from '@/store/create-stores';

import { selectHomeState, type HomeState } from './home-selectors';
import { LastSessionSummary, OpenSessionSummary } from './session-summary';
import { useStartBlocker } from './use-start-blocker';

const HEADLINES: Record<HomeState, { label: string; tone: Tone }> = {
  checking: { label: CHECKING_LABEL, tone: 'muted' },
  off: { label: STATE_LABELS.off, tone: 'muted' },
  starting: { label: STATE_LABELS.starting, tone: 'primary' },
  on: { label: STATE_LABELS.on, tone: 'success' },
  stopping: { label: STATE_LABELS.stopping, tone: 'primary' },
  startFailed: { label: STATE_LABELS.error, tone: 'error' },
  stopFailed: { label: STATE_LABELS.error, tone: 'error' },
};

/** What Home is waiting for, or what the owner can do. Null when the session's summary says enough. */
function selectPrompt(stores: Stores, blocker: StartBlocker | null): string | null {
  if (blocker)
    return describeStartBlocker(blocker, stores.system.getState().permissions.isNearbyDevicesLocation);
  if (selectIsOnUnconfirmed(stores)) return 'Last seen on. Your limits still apply';
  const state = selectHomeState(stores);
  const canToggle = selectCapabilities(stores).canToggleHotspot;
  const isWatching = !canToggle && selectIsOnSystemPage(stores);

  switch (state) {
    case 'checking':
      return 'Asking Android whether the hotspot is on';
    case 'starting':
    case 'stopping':
      return selectOpenSession(stores)?.isRestarting
        ? 'Restarting with your new settings'
        : 'Waiting for Android to confirm';
    case 'on':
    case 'stopFailed':
      return isWatching ? 'Waiting for you to turn it off in Android’s hotspot settings' : null;
    case 'off':
    case 'startFailed':
      if (isWatching) return 'Waiting for you to turn it on in Android’s hotspot settings';
      if (!canToggle) return 'Tap to open Android’s hotspot settings';
      return state === 'off' ? 'Tap to start sharing' : 'The hotspot is off';
  }
}

export function HotspotStatus() {
  const state = useStores((stores) => (selectIsOnUnconfirmed(stores) ? 'checking' : selectHomeState(stores)));
  const blocker = useStartBlocker();
  const prompt = useStores((stores) => selectPrompt(stores, blocker));
  const { label, tone } = HEADLINES[state];

  return (
    <View className="items-center pb-1">
      <View accessible aria-live="polite" className="flex-row items-center gap-2">
        <StatusDot tone={tone} />
        <Text variant="headline">{label}</Text>
      </View>
      {(state === 'on' || state === 'stopFailed') && <OpenSessionSummary />}
      {prompt !== null && (
        <Text tone="muted" aria-live="polite" className="text-center">
          {prompt}
        </Text>
      )}
      {state === 'off' && <LastSessionSummary />}
    </View>
  );
}
