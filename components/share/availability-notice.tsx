import { NoticeCard } from '@/components/ui/notice-card';
import { selectOpenSession } from '@/controllers/selectors';
import { useStores } from '@/hooks/use-stores';

/** Renders nothing while guests can join. */
export function AvailabilityNotice() {
  const state = useStores((stores) => selectOpenSession(stores)?.state ?? 'off');
  // In an open session, `error` is a failed stop: the hotspot is still on.
  if (state === 'on' || state === 'error') return null;

  return (
    <NoticeCard
      severity="warning"
      title={`The hotspot is ${state}`}
      message={
        state === 'off'
          ? 'Turn it on from Home so that guests can join.'
          : 'Guests can join only while it’s on.'
      }
    />
  );
}
