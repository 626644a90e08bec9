import { Button } from '@/components/ui/button';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { selectOpenSession } from '@/controllers/selectors';
import { canExtendTimer, TIMER_EXTENSION_MINUTES } from '@/domain/session';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';

/** Renders nothing unless a timer is running. */
export function ExtendTimerButton() {
  const { commands } = useRuntime();
  const sessionId = useStores((stores) => {
    const session = selectOpenSession(stores);
    return session && canExtendTimer(session) ? session.id : null;
  });
  if (sessionId === null) return null;

  return (
    <Button
      label={`+${TIMER_EXTENSION_MINUTES} min`}
      accessibilityLabel={`Add ${TIMER_EXTENSION_MINUTES} minutes to the timer`}
      icon="timer-outline"
      variant="outline"
      compact
      onPress={() => {
        playSelectionHaptic();
        void commands.extendTimer(sessionId);
      }}
    />
  );
}
