import { Action } from './controls';
import { usePhoneState, usePreview, usePreviewState } from './use-preview';
import { Widget } from './widget';

/** The home screen, shown while the app is not in the foreground. */
export function Launcher() {
  const { phone } = usePreview();
  const { widgetCount } = usePhoneState();
  const isDead = usePreviewState((state) => state.processState === 'dead');

  return (
    <div className="simulator-launcher simulator-text">
      {widgetCount > 0 && <Widget size="wide" />}
      <p className="simulator-note">
        {isDead ? 'Spotkeeper is not running.' : 'Spotkeeper is in the background.'}
      </p>
      <Action label="Open Spotkeeper" onClick={phone.openApp} />
    </div>
  );
}
