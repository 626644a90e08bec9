// First, because NativeWind's web runtime throws when the dev server inserts this stylesheet after it.
import '@/global.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { startPreview } from './panel/preview';
import { Simulator } from './panel/simulator';
import { UnknownScenario } from './panel/unknown-scenario';
import { SCENARIOS } from './scenarios';

const DEFAULT_SCENARIO_NAME = 'fresh-install';

function startScenario(name: string): ReactElement {
  const scenario = Object.hasOwn(SCENARIOS, name) ? SCENARIOS[name] : undefined;
  if (!scenario) return <UnknownScenario name={name} />;

  const preview = startPreview(name, scenario);
  // The screenshot script and the browser tests read these.
  Object.assign(window, { scenarioNames: Object.keys(SCENARIOS), phone: preview.phone });
  return <Simulator preview={preview} />;
}

const rootElement = startScenario(
  new URLSearchParams(window.location.search).get('scenario') || DEFAULT_SCENARIO_NAME,
);

registerRootComponent(function DevRoot() {
  return rootElement;
});
