import { Icon } from '@/components/ui/icon';

import { usePhoneState, usePreview } from './use-preview';

type WidgetProps = {
  size: 'small' | 'wide';
};

/** Follows the module's widget layouts, including their texts before the app's first draw. */
export function Widget({ size }: WidgetProps) {
  const { phone } = usePreview();
  const { widget, isWidgetAcknowledgingTap } = usePhoneState();
  const detail = widget?.detail ?? 'Tap to open';

  return (
    <button
      type="button"
      aria-label={`${size} widget: ${widget?.contentDescription ?? detail}`}
      className="simulator-widget"
      data-size={size}
      data-state={widget?.state}
      onClick={() => phone.tapWidget()}
    >
      <span className="simulator-widget-button">
        <Icon name="power" tone={widget?.state === 'on' ? 'onPrimary' : 'muted'} />
      </span>
      <span className="simulator-widget-text">
        <strong>{widget?.stateLabel ?? 'Hotspot'}</strong>
        <small>{isWidgetAcknowledgingTap ? 'One moment…' : detail}</small>
      </span>
      {size === 'wide' && (widget?.networkName || widget?.limitLabel) && (
        <span className="simulator-widget-text">
          <strong>{widget.networkName}</strong>
          <small>{widget.limitLabel}</small>
        </span>
      )}
    </button>
  );
}
