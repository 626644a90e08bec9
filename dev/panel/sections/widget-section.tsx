import { Action, Checkbox, Section } from '../controls';
import { usePhoneState, usePreview } from '../use-preview';
import { Widget } from '../widget';

export function WidgetSection() {
  const { phone } = usePreview();
  const hasWidget = usePhoneState().widgetCount > 0;

  return (
    <Section title="Widget">
      <Checkbox
        label="Added to the home screen"
        checked={hasWidget}
        onChange={(isAdded) => phone.updateState({ widgetCount: isAdded ? 1 : 0 })}
      />
      {hasWidget && (
        <>
          <Widget size="small" />
          <Widget size="wide" />
        </>
      )}
      <div className="simulator-actions">
        <Action label="Tap the Quick Settings tile" onClick={phone.tapTile} />
      </div>
    </Section>
  );
}
