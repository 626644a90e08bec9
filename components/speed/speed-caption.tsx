import { Text } from '@/components/ui/text';
import { useStores } from '@/hooks/use-stores';
import type { SpeedTestState } from '@/store/speed-test-store';
import { formatBytes } from '@/utils/format';

import { MAX_DATA_LABEL } from './speed-text';

function describeTest({ phase, result, error }: SpeedTestState): string {
  if (phase !== null) return 'Testing. Keep Spotkeeper open.';
  if (result !== null) {
    const dataSpent = `This test used ${formatBytes(result.transferredBytes)} of data.`;
    return result.isApproximate ? `Approximate: the speed didn’t settle.\n${dataSpent}` : dataSpent;
  }
  const dataBudget = `A test uses up to ${MAX_DATA_LABEL} of data`;
  if (error === null) return `${dataBudget}, often far less.`;
  return `${error.reason === 'cancelled' ? 'Test cancelled' : 'No result saved'}. ${dataBudget}.`;
}

/** Says what a test may cost, and afterwards what it did cost. */
export function SpeedCaption() {
  const description = useStores((stores) => describeTest(stores.speedTest.getState()));

  return (
    <Text aria-live="polite" variant="caption" tone="muted" className="text-center">
      {description}
    </Text>
  );
}
