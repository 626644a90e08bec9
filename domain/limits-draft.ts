import { CYCLE_DAY_COUNT_RANGE, START_DAY_RANGE, type BillingRule } from './billing-cycle';
import { LIMIT_KINDS, LIMIT_PRESETS, LIMIT_RANGES, type LimitKind, type LimitSettings } from './limits';
import { parseDecimalNumber, parseWholeNumber, type NumberError, type NumberResult } from './number-input';

export const PRESET_FIELDS = {
  timer: 'timerMinutes',
  data: 'dataMb',
  battery: 'batteryPercent',
  idle: 'idleMinutes',
} as const;

export const DRAFT_FIELD_RANGES = {
  ...LIMIT_RANGES,
  startDay: START_DAY_RANGE,
  dayCount: CYCLE_DAY_COUNT_RANGE,
};

const DEFAULT_START_DAY = 1;
const DEFAULT_DAY_COUNT = 30;

export type PresetLimitKind = keyof typeof PRESET_FIELDS;
export type DraftField = keyof typeof DRAFT_FIELD_RANGES;
export type DraftErrors = Partial<Record<DraftField, NumberError>>;

/** `text` holds the amount, whether it is a preset or a custom value. */
export type PresetLimitDraft = { isEnabled: boolean; isCustom: boolean; text: string };

/** Holds the fields of both cycle kinds, so that switching between them loses no input. */
export type PlanDraft = {
  isEnabled: boolean;
  gbText: string;
  cycleKind: BillingRule['kind'];
  startDayText: string;
  startDate: string;
  dayCountText: string;
};

/** The unvalidated state of the limits form. */
export type LimitsDraft = Record<PresetLimitKind, PresetLimitDraft> & { plan: PlanDraft };

export type ParsedLimitsDraft = { limits: LimitSettings; errors: DraftErrors; invalidKinds: LimitKind[] };

function createPresetDraft(limits: LimitSettings, kind: PresetLimitKind): PresetLimitDraft {
  const field = PRESET_FIELDS[kind];
  return {
    isEnabled: limits[`${kind}Enabled`],
    isCustom: !LIMIT_PRESETS[field].includes(limits[field]),
    text: String(limits[field]),
  };
}

/** A trailing zero keeps a stored 1.024 from being rejected as a thousands group. */
function formatPlanGb(planGb: number): string {
  const text = String(planGb);
  return 'error' in parseDecimalNumber(text, LIMIT_RANGES.planGb) ? `${text}0` : text;
}

/** `defaultStartDate` is offered when the owner switches from a monthly cycle to an interval. */
export function createLimitsDraft(limits: LimitSettings, defaultStartDate: string): LimitsDraft {
  const cycle = limits.planCycle;
  return {
    timer: createPresetDraft(limits, 'timer'),
    data: createPresetDraft(limits, 'data'),
    battery: createPresetDraft(limits, 'battery'),
    idle: createPresetDraft(limits, 'idle'),
    plan: {
      isEnabled: limits.planEnabled,
      gbText: formatPlanGb(limits.planGb),
      cycleKind: cycle.kind,
      startDayText: String(cycle.kind === 'monthly' ? cycle.startDay : DEFAULT_START_DAY),
      startDate: cycle.kind === 'interval' ? cycle.startDate : defaultStartDate,
      dayCountText: String(cycle.kind === 'interval' ? cycle.dayCount : DEFAULT_DAY_COUNT),
    },
  };
}

/** An invalid field keeps its value from `currentLimits`, and is an error only while its limit is enabled. */
export function parseLimitsDraft(draft: LimitsDraft, currentLimits: LimitSettings): ParsedLimitsDraft {
  const errors: DraftErrors = {};
  const invalidKinds = new Set<LimitKind>();

  function parseField(kind: LimitKind, field: DraftField, text: string): number | null {
    const parseNumber = field === 'planGb' ? parseDecimalNumber : parseWholeNumber;
    const result: NumberResult = parseNumber(text, DRAFT_FIELD_RANGES[field]);
    if ('value' in result) return result.value;
    if (draft[kind].isEnabled) {
      errors[field] = result.error;
      invalidKinds.add(kind);
    }
    return null;
  }

  function parseAmount(kind: PresetLimitKind): number {
    const field = PRESET_FIELDS[kind];
    return parseField(kind, field, draft[kind].text) ?? currentLimits[field];
  }

  function parseCycle({ cycleKind, startDayText, startDate, dayCountText }: PlanDraft): BillingRule | null {
    if (cycleKind === 'monthly') {
      const startDay = parseField('plan', 'startDay', startDayText);
      return startDay === null ? null : { kind: cycleKind, startDay };
    }
    const dayCount = parseField('plan', 'dayCount', dayCountText);
    return dayCount === null ? null : { kind: cycleKind, startDate, dayCount };
  }

  const limits: LimitSettings = {
    timerEnabled: draft.timer.isEnabled,
    timerMinutes: parseAmount('timer'),
    dataEnabled: draft.data.isEnabled,
    dataMb: parseAmount('data'),
    batteryEnabled: draft.battery.isEnabled,
    batteryPercent: parseAmount('battery'),
    planEnabled: draft.plan.isEnabled,
    planGb: parseField('plan', 'planGb', draft.plan.gbText) ?? currentLimits.planGb,
    planCycle: parseCycle(draft.plan) ?? currentLimits.planCycle,
    idleEnabled: draft.idle.isEnabled,
    idleMinutes: parseAmount('idle'),
  };
  return { limits, errors, invalidKinds: LIMIT_KINDS.filter((kind) => invalidKinds.has(kind)) };
}
