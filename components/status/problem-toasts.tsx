import { useEffect } from 'react';

import { showToast } from '@/components/ui/toast';
import type { Problem } from '@/domain/app-status';
import { useRuntime } from '@/hooks/use-runtime';
import { useStores } from '@/hooks/use-stores';

const PROBLEM_MESSAGES: Record<Problem, string> = {
  readFailed: 'Some saved data couldn’t be read, so defaults are in use.',
  writeFailed: 'A change couldn’t be saved. Check that your phone has free storage.',
  unexpectedError: 'Something went wrong. Try again.',
};

/** Shows the problems that have been stored since the app was last in the foreground. */
export function ProblemToasts() {
  const { commands } = useRuntime();
  const problems = useStores((stores) => stores.status.getValue().pendingProblems);
  const isForeground = useStores((stores) => stores.system.getState().isForeground);

  useEffect(() => {
    if (!isForeground || problems.length === 0) return;
    showToast(problems.map((problem) => PROBLEM_MESSAGES[problem]).join(' '), { severity: 'error' });
    void commands.acknowledgeProblems();
  }, [commands, isForeground, problems]);

  return null;
}
