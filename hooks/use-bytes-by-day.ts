import { useEffect, useState } from 'react';

import type { BillingCycle } from '@/domain/billing-cycle';
import type { BytesByDay } from '@/domain/daily-bytes';
import type { Session } from '@/domain/session';
import { getBytesByDay } from '@/domain/usage-history';

import { useRuntime } from './use-runtime';
import { useRecord } from './use-stores';

const SAMPLE_INTERVAL_MS = 5000;

function isSampleStale(sample: Session | null, session: Session | null): boolean {
  if (!sample || !session) return sample !== session;
  if (sample.id !== session.id || sample.state !== session.state || sample.isArchived !== session.isArchived)
    return true;
  const sampleAgeMs = session.meteredElapsedMs - sample.meteredElapsedMs;
  return sample.bytesByDay !== session.bytesByDay && sampleAgeMs >= SAMPLE_INTERVAL_MS;
}

function useSessionSample(): Session | null {
  const { stores } = useRuntime();
  const [sample, setSample] = useState(() => stores.session.getValue());

  useEffect(() => {
    function updateSample(): void {
      const session = stores.session.getValue();
      if (isSampleStale(sample, session)) setSample(session);
    }
    updateSample();
    return stores.session.subscribe(updateSample);
  }, [stores, sample]);

  return sample;
}

/** Hotspot data in `period`, the open session included. Polls change the result at most every 5 s. */
export function useBytesByDay(period: BillingCycle): BytesByDay {
  const days = useRecord('dailyUsage');
  const session = useSessionSample();
  return getBytesByDay(days, session, period);
}
