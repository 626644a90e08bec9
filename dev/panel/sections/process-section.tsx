import { Action, Section } from '../controls';
import { usePreview, usePreviewState } from '../use-preview';

const PROCESS_LABELS = {
  foreground: 'In the foreground',
  background: 'In the background',
  dead: 'Not running',
};

export function ProcessSection() {
  const { phone } = usePreview();
  const processState = usePreviewState((state) => state.processState);

  async function rebootPhone() {
    // A reboot restarts the monotonic clock, so no advance of that clock may be in progress.
    await phone.advanceTime(0);
    await phone.rebootPhone();
  }

  return (
    <Section title="App process">
      <p className="simulator-note">{PROCESS_LABELS[processState]}</p>
      <div className="simulator-actions">
        {processState === 'foreground' ? (
          <Action label="Leave app" onClick={phone.leaveApp} />
        ) : (
          <Action label="Open app" onClick={phone.openApp} />
        )}
        <Action label="Kill process" onClick={phone.killProcess} disabled={processState === 'dead'} />
        <Action label="Reboot" onClick={rebootPhone} />
      </div>
    </Section>
  );
}
