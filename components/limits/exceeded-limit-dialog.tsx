import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { getDataLimitBytes, type LimitKind, type LimitSettings } from '@/domain/limits';
import { useCapabilities } from '@/hooks/use-stores';
import { formatBytes, formatMinutes } from '@/utils/format';

function describeExceededLimit(kind: LimitKind, limits: LimitSettings): string {
  const descriptions: Record<LimitKind, string> = {
    timer: `The hotspot has already been on for ${formatMinutes(limits.timerMinutes)} or more.`,
    data: `This session has already used ${formatBytes(getDataLimitBytes(limits))} or more.`,
    battery: `The battery is already at or below ${limits.batteryPercent}%.`,
    plan: `This billing cycle has already used ${limits.planGb} GB or more.`,
    idle: `No device has been connected for ${formatMinutes(limits.idleMinutes)} or more.`,
  };
  return descriptions[kind];
}

type ExceededLimitDialogProps = {
  visible: boolean;
  kind: LimitKind;
  limits: LimitSettings;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ExceededLimitDialog({ kind, limits, ...dialogProps }: ExceededLimitDialogProps) {
  const { canToggleHotspot } = useCapabilities();
  const effect = canToggleHotspot
    ? 'Connected devices will lose their connection.'
    : 'The alert repeats until you turn the hotspot off.';

  return (
    <ConfirmDialog
      title={canToggleHotspot ? 'This turns the hotspot off now' : 'This alerts you now'}
      message={`${describeExceededLimit(kind, limits)} ${effect}`}
      confirmLabel={canToggleHotspot ? 'Save and turn off' : 'Save anyway'}
      {...dialogProps}
    />
  );
}
