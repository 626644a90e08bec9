import { useStores } from './use-stores';

/** False until the stored session, configuration and capabilities have been reconciled with the system. */
export function useIsPhoneChecked(): boolean {
  return useStores((stores) => stores.system.getState().startupPhase === 'ready');
}
