import { useRuntime } from './use-runtime';
import { useStores } from './use-stores';

/** The base URL that a speed test would use; null when neither Settings nor the build has one. */
export function useSpeedTestUrl(): string | null {
  const { commands } = useRuntime();
  return useStores(commands.getSpeedTestUrl);
}
