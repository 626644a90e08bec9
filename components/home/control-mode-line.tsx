import { ControlModeNote } from '@/components/control-mode/control-mode-note';
import { CONTROL_MODE_LABELS } from '@/controllers/text/labels';
import { useCapabilities } from '@/hooks/use-stores';

const CONSEQUENCES = {
  standard: 'Android sets name and password',
  manual: 'you turn the hotspot on and off',
};

/** Renders nothing with full control. */
export function ControlModeLine() {
  const { controlMode, shizukuStatus } = useCapabilities();
  if (controlMode === 'privileged') return null;

  const detail = shizukuStatus === 'notRunning' ? 'Shizuku isn’t running' : CONSEQUENCES[controlMode];
  return <ControlModeNote message={`${CONTROL_MODE_LABELS[controlMode]} mode: ${detail}`} />;
}
