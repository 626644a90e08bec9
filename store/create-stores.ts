import type { StoreApi } from 'zustand/vanilla';

import type { Problem } from '@/domain/app-status';
import type { StorageService } from '@/services/storage-service';

import { createClientsStore, type ClientsState } from './clients-store';
import { createPersistedStore, type PersistedStore } from './persisted-store';
import type { RecordFormat } from './record-format';
import { RECORD_FORMATS } from './records';
import { createSpeedTestStore, type SpeedTestState } from './speed-test-store';
import { createSystemStore, type SystemStoreState } from './system-store';
import { createTetherRequestsStore, type TetherRequestsState } from './tether-requests-store';

export type RecordName = keyof typeof RECORD_FORMATS;
export type RecordValue<Name extends RecordName> = (typeof RECORD_FORMATS)[Name]['defaultValue'];
export type RecordStores = { [Name in RecordName]: PersistedStore<RecordValue<Name>> };

export type Stores = RecordStores & {
  system: StoreApi<SystemStoreState>;
  clients: StoreApi<ClientsState>;
  tetherRequests: StoreApi<TetherRequestsState>;
  speedTest: StoreApi<SpeedTestState>;
};

export const RECORD_NAMES = Object.keys(RECORD_FORMATS) as RecordName[];

export function reportProblem({ status }: Stores, problem: Problem): void {
  status.stageChange((value) =>
    value.pendingProblems.includes(problem)
      ? value
      : { ...value, pendingProblems: [...value.pendingProblems, problem] },
  );
}

export function createStores(storage: StorageService): Stores {
  function createRecordStore<Value>(format: RecordFormat<Value>): PersistedStore<Value> {
    return createPersistedStore(format, storage, (problem) => reportProblem(stores, problem));
  }

  const stores: Stores = {
    status: createRecordStore(RECORD_FORMATS.status),
    settings: createRecordStore(RECORD_FORMATS.settings),
    config: createRecordStore(RECORD_FORMATS.config),
    previousConfig: createRecordStore(RECORD_FORMATS.previousConfig),
    limits: createRecordStore(RECORD_FORMATS.limits),
    session: createRecordStore(RECORD_FORMATS.session),
    devices: createRecordStore(RECORD_FORMATS.devices),
    schedules: createRecordStore(RECORD_FORMATS.schedules),
    speedResults: createRecordStore(RECORD_FORMATS.speedResults),
    dailyUsage: createRecordStore(RECORD_FORMATS.dailyUsage),
    sessionHistory: createRecordStore(RECORD_FORMATS.sessionHistory),
    log: createRecordStore(RECORD_FORMATS.log),
    system: createSystemStore(),
    clients: createClientsStore(),
    tetherRequests: createTetherRequestsStore(),
    speedTest: createSpeedTestStore(),
  };
  return stores;
}
