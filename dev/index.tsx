import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { AppRoot } from '@/app/app-root';

import { setUpPhone } from './phone/set-up-phone';
import { SCENARIOS } from './scenarios';
import { FRESH_INSTALL } from './scenarios/onboarding';
import { createNavigationState } from './scenarios/scenario';

const TICK_MS = 100;

const scenario =
  SCENARIOS[new URLSearchParams(window.location.search).get('scenario') ?? ''] ?? FRESH_INSTALL;
const phone = setUpPhone(scenario);

// The screenshot script and the browser tests read these.
Object.assign(window, { scenarioNames: Object.keys(SCENARIOS), phone });

async function launchApp() {
  await scenario.prepare?.(phone);
  const runtime = await phone.openApp();
  if (!scenario.isClockPaused) setInterval(() => void phone.advanceTime(TICK_MS), TICK_MS);
  return runtime;
}

const runtimePromise = launchApp();

function App() {
  return (
    <AppRoot runtime={use(runtimePromise)} initialNavigationState={createNavigationState(scenario.route)} />
  );
}

registerRootComponent(function DevRoot() {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
});
