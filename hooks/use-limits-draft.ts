import { useState } from 'react';

import { selectActiveLimits } from '@/controllers/selectors';
import type { LimitKind } from '@/domain/limits';
import {
  createLimitsDraft,
  parseLimitsDraft,
  type LimitsDraft,
  type ParsedLimitsDraft,
} from '@/domain/limits-draft';
import { toLocalDate } from '@/domain/local-date';
import { isEqualJson } from '@/utils/is-equal-json';

import { useCurrentDay } from './use-current-day';
import { useStores } from './use-stores';

export type LimitsForm = ParsedLimitsDraft & {
  draft: LimitsDraft;
  hasUnsavedChanges: boolean;
  updateDraft<Kind extends LimitKind>(kind: Kind, changes: Partial<LimitsDraft[Kind]>): void;
};

/** The draft follows the active limits until its first edit, so limits that are read late replace the defaults. */
export function useLimitsDraft(): LimitsForm {
  const activeLimits = useStores(selectActiveLimits);
  const today = useCurrentDay();
  const [editedDraft, setEditedDraft] = useState<LimitsDraft | null>(null);
  const initialDraft = createLimitsDraft(activeLimits, toLocalDate(today));
  const draft = editedDraft ?? initialDraft;
  const parsedDraft = parseLimitsDraft(draft, activeLimits);
  const isChanged = !isEqualJson(parsedDraft.limits, parseLimitsDraft(initialDraft, activeLimits).limits);

  function updateDraft<Kind extends LimitKind>(kind: Kind, changes: Partial<LimitsDraft[Kind]>): void {
    setEditedDraft((previousDraft) => {
      const baseDraft = previousDraft ?? initialDraft;
      return { ...baseDraft, [kind]: { ...baseDraft[kind], ...changes } };
    });
  }

  return {
    ...parsedDraft,
    draft,
    hasUnsavedChanges: isChanged || parsedDraft.invalidKinds.length > 0,
    updateDraft,
  };
}
