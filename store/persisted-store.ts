import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Problem } from '@/domain/app-status';
import type { StorageService } from '@/services/storage-service';

import { decodeText, type RecordFormat } from './record-format';

export type LoadStatus = 'pending' | 'missing' | 'loaded' | 'corrupt' | 'unreadable';
export type PersistedState<Value> = { value: Value; loadStatus: LoadStatus };

type Updater<Value> = (value: Value) => Value;

/** Callers serialize access: every method runs inside the event queue. */
export type PersistedStore<Value> = Omit<StoreApi<PersistedState<Value>>, 'setState'> & {
  getValue(): Value;
  /** Reads the key, unless an earlier read succeeded. */
  loadValue(): Promise<void>;
  /** Changes the value in memory only. The next write includes the change. */
  stageChange(updater: Updater<Value>): void;
  /** Changes and writes the value. After a failed write the change stays in memory, and the result is false. */
  updateValue(updater: Updater<Value>): Promise<boolean>;
  /** Writes staged changes and retries a failed write. Reports only the first of consecutive failures. */
  flushChanges(): Promise<boolean>;
  /** Replaces corrupt text with the salvaged value, after backing it up. */
  repairValue(): Promise<void>;
};

export function createPersistedStore<Value>(
  format: RecordFormat<Value>,
  storage: StorageService,
  reportProblem: (problem: Problem) => void,
): PersistedStore<Value> {
  const store = createStore<PersistedState<Value>>(() => ({
    value: format.defaultValue,
    loadStatus: 'pending',
  }));
  /** Changes made before the key could be read. They are replayed on the stored value once it can. */
  let unreadUpdaters: Updater<Value>[] = [];
  let corruptText: string | null = null;
  let hasUnwrittenChange = false;
  let hasFailedWrite = false;

  function isUnread(): boolean {
    const { loadStatus } = store.getState();
    return loadStatus === 'pending' || loadStatus === 'unreadable';
  }

  function decodeState(text: string | null): PersistedState<Value> {
    if (text === null) return { value: format.defaultValue, loadStatus: 'missing' };
    const { value, isIntact } = decodeText(format, text);
    return { value, loadStatus: isIntact ? 'loaded' : 'corrupt' };
  }

  async function loadValue(): Promise<void> {
    if (!isUnread()) return;
    let text: string | null;
    try {
      text = await storage.getItem(format.key);
    } catch {
      if (store.getState().loadStatus === 'unreadable') return;
      store.setState({ loadStatus: 'unreadable' });
      reportProblem('readFailed');
      return;
    }
    const { value, loadStatus } = decodeState(text);
    store.setState({ value: unreadUpdaters.reduce((result, updater) => updater(result), value), loadStatus });
    unreadUpdaters = [];
    if (loadStatus === 'corrupt') {
      corruptText = text;
      reportProblem('readFailed');
    }
  }

  function stageChange(updater: Updater<Value>): void {
    const previousValue = store.getState().value;
    const value = updater(previousValue);
    if (value === previousValue) return;
    if (isUnread()) unreadUpdaters.push(updater);
    hasUnwrittenChange = true;
    store.setState({ value });
  }

  async function writeValue(): Promise<boolean> {
    await loadValue();
    if (isUnread()) return false;
    try {
      if (corruptText !== null) await storage.setItem(`${format.key}.backup`, corruptText);
      corruptText = null;
      const { value } = store.getState();
      await storage.setItem(format.key, JSON.stringify(value));
      hasUnwrittenChange = store.getState().value !== value;
      if (store.getState().loadStatus !== 'loaded') store.setState({ loadStatus: 'loaded' });
      return true;
    } catch {
      return false;
    }
  }

  async function flushChanges(): Promise<boolean> {
    if (!hasUnwrittenChange) return true;
    const isWritten = await writeValue();
    if (!isWritten && !hasFailedWrite) reportProblem('writeFailed');
    hasFailedWrite = !isWritten;
    return isWritten;
  }

  async function updateValue(updater: Updater<Value>): Promise<boolean> {
    await loadValue();
    const previousValue = store.getState().value;
    stageChange(updater);
    // A new change that fails is reported even when the previous write failed too.
    if (store.getState().value !== previousValue) hasFailedWrite = false;
    return flushChanges();
  }

  async function repairValue(): Promise<void> {
    if (store.getState().loadStatus === 'corrupt') await writeValue();
  }

  return {
    ...store,
    getValue: () => store.getState().value,
    loadValue,
    stageChange,
    updateValue,
    flushChanges,
    repairValue,
  };
}
