import { SCENARIOS } from '../scenarios';
import { SimulatorRoot } from './simulator-root';

type UnknownScenarioProps = {
  name: string;
};

export function UnknownScenario({ name }: UnknownScenarioProps) {
  return (
    <SimulatorRoot>
      <main className="simulator-message simulator-text">
        <h2>There is no scenario named “{name}”</h2>
        <p className="simulator-note">Choose one of these, or add it in dev/scenarios/.</p>
        <div className="simulator-actions">
          {Object.keys(SCENARIOS).map((scenarioName) => (
            <a key={scenarioName} href={`?scenario=${scenarioName}`} className="simulator-button">
              {scenarioName}
            </a>
          ))}
        </div>
      </main>
    </SimulatorRoot>
  );
}
