import { MS_PER_MINUTE } from '@/domain/units';

import { Action, Checkbox, Section } from '../controls';
import { PhoneClock } from '../phone-clock';
import { usePreview, usePreviewState } from '../use-preview';

const STEP_DURATIONS_MS = {
  '+15 s': 15_000,
  '+1 m': MS_PER_MINUTE,
  '+5 m': 5 * MS_PER_MINUTE,
  '+1 h': 60 * MS_PER_MINUTE,
};

export function ClockSection() {
  const { phone, store } = usePreview();
  const isClockPaused = usePreviewState((state) => state.isClockPaused);

  return (
    <Section title="Clock">
      <PhoneClock />
      <div className="simulator-actions">
        {Object.entries(STEP_DURATIONS_MS).map(([label, durationMs]) => (
          <Action key={label} label={label} onClick={() => phone.advanceTime(durationMs)} />
        ))}
      </div>
      <Checkbox
        label="Paused"
        checked={isClockPaused}
        onChange={(isPaused) => store.setState({ isClockPaused: isPaused })}
      />
    </Section>
  );
}
