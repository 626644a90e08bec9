import * as fc from 'fast-check';

import * as routineNotices from '@/controllers/post-routine-notice';
import * as dataUsage from '@/domain/data-usage';
import * as limits from '@/domain/limits';
import * as recordFormat from '@/store/record-format';
import * as changedFields from '@/store/set-changed-fields';

import { createFaultProperty } from './property';

const OPTIONS = { numRuns: 300, seed: 20_270_111 };

afterEach(() => jest.restoreAllMocks());

test('the invariants hold over random actions and faults', async () => {
  await fc.assert(createFaultProperty(), OPTIONS);
});

describe('the simulation detects a seeded defect', () => {
  const { setChangedFields } = changedFields;
  const { decodeText } = recordFormat;
  const { recordCounters } = dataUsage;

  const SEEDED_DEFECTS = {
    // The app never learns that the hotspot has turned off.
    state: () =>
      jest
        .spyOn(changedFields, 'setChangedFields')
        .mockImplementation((store, fields) => fields.wifiState === 'off' || setChangedFields(store, fields)),
    // No limit is ever reached.
    limit: () => jest.spyOn(limits, 'findReachedLimit').mockReturnValue(null),
    // A counter that drops discards the bytes already counted.
    usage: () =>
      jest.spyOn(dataUsage, 'recordCounters').mockImplementation((usage, counters) => {
        const hasDropped = counters.rmnet_data0 < usage.baselines.rmnet_data0;
        return recordCounters(hasDropped ? dataUsage.createDataUsage() : usage, counters);
      }),
    // Stop notices are dropped.
    notification: () => jest.spyOn(routineNotices, 'postRoutineNotice').mockResolvedValue(undefined),
    // Reading a list drops its last item.
    storage: () =>
      jest.spyOn(recordFormat, 'decodeText').mockImplementation((format, text) => {
        const { value, isIntact } = decodeText(format, text);
        return { value: Array.isArray(value) ? value.slice(0, -1) : value, isIntact };
      }),
  };

  test.each(Object.keys(SEEDED_DEFECTS))('in the %s invariant', async (invariant) => {
    SEEDED_DEFECTS[invariant]();

    const result = await fc.check(createFaultProperty([invariant]), { ...OPTIONS, endOnFailure: true });

    expect(result.errorInstance?.message).toMatch(`${invariant} invariant: `);
  });
});
