import { AppState } from 'react-native';

export type LifecycleService = {
  isForeground(): boolean;
  /** The listener lasts as long as the process. */
  addForegroundListener(listener: (isForeground: boolean) => void): void;
};

export function createLifecycleService(): LifecycleService {
  return {
    isForeground: () => AppState.currentState === 'active',
    addForegroundListener: (listener) =>
      AppState.addEventListener('change', (state) => listener(state === 'active')),
  };
}
