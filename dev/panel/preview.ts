import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Runtime } from '@/controllers/create-runtime';

import { setUpPhone } from '../phone/set-up-phone';
import type { SimulatedPhone } from '../phone/simulated-phone';
import type { Scenario } from '../scenarios/scenario';

const TICK_MS = 100;

export type PreviewState = {
  isLaunched: boolean;
  isClockPaused: boolean;
  epochMs: number;
  elapsedMs: number;
  processState: 'foreground' | 'background' | 'dead';
  /** The runtime that the screens are mounted on. Null for a dead process, and for one started headless. */
  activityRuntime: Runtime | null;
  /** How many processes have shown the screens. */
  activityCount: number;
};

/** A simulated phone that runs in real time. */
export type Preview = {
  scenarioName: string;
  scenario: Scenario;
  phone: SimulatedPhone;
  store: StoreApi<PreviewState>;
};

export function startPreview(scenarioName: string, scenario: Scenario): Preview {
  const phone = setUpPhone(scenario);
  const store = createStore<PreviewState>(() => ({
    isLaunched: false,
    isClockPaused: scenario.isClockPaused ?? false,
    epochMs: phone.clock.getTime().getTime(),
    elapsedMs: phone.clock.getElapsedMs(),
    processState: 'dead',
    activityRuntime: null,
    activityCount: 0,
  }));

  /** The phone has no event for its clock or its process, so each tick reads them. */
  function readPhone(): void {
    const runtime = phone.getRuntime();
    const isForeground = runtime?.services.lifecycle.isForeground() ?? false;
    const liveProcessState = isForeground ? 'foreground' : 'background';
    const { activityRuntime, activityCount } = store.getState();
    const isSameProcess = runtime === activityRuntime;
    store.setState({
      isLaunched: true,
      epochMs: phone.clock.getTime().getTime(),
      elapsedMs: phone.clock.getElapsedMs(),
      processState: runtime ? liveProcessState : 'dead',
      activityRuntime: isSameProcess || isForeground ? runtime : null,
      activityCount: !isSameProcess && isForeground ? activityCount + 1 : activityCount,
    });
  }

  async function launchApp(): Promise<void> {
    await scenario.prepare?.(phone);
    await phone.openApp();
    readPhone();
    setInterval(() => {
      if (!store.getState().isClockPaused) void phone.advanceTime(TICK_MS);
      readPhone();
    }, TICK_MS);
  }

  void launchApp();
  return { scenarioName, scenario, phone, store };
}
