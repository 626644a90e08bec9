import { formatCountdown } from '@/utils/format';

import { Action, Section } from '../controls';
import { usePhoneState, usePreview, usePreviewState } from '../use-preview';

export function NotificationsSection() {
  const { phone } = usePreview();
  const { ongoingNotification, notifications } = usePhoneState();

  return (
    <Section title="Notifications">
      {ongoingNotification && (
        <div role="group" aria-label="Ongoing notification" className="simulator-notification">
          <strong>
            {ongoingNotification.title}
            {ongoingNotification.countdownEndElapsedMs !== null && (
              <Countdown endElapsedMs={ongoingNotification.countdownEndElapsedMs} />
            )}
          </strong>
          <small>{ongoingNotification.body}</small>
          <div className="simulator-actions">
            {ongoingNotification.actions.map(({ eventType, label }) => (
              <Action key={eventType} label={label} onClick={() => phone.tapOngoingAction(eventType)} />
            ))}
          </div>
        </div>
      )}
      {[...notifications].reverse().map(({ id, kind, title, body }) => (
        <button
          key={id}
          type="button"
          className="simulator-notification"
          data-kind={kind}
          onClick={() => phone.tapNotification(id)}
        >
          <strong>{title}</strong>
          <small>{body}</small>
        </button>
      ))}
      {!ongoingNotification && notifications.length === 0 && <p className="simulator-note">None posted.</p>}
    </Section>
  );
}

type CountdownProps = {
  endElapsedMs: number;
};

function Countdown({ endElapsedMs }: CountdownProps) {
  const remainingText = usePreviewState(({ elapsedMs }) => formatCountdown(endElapsedMs - elapsedMs));
  return <span className="simulator-clock"> · {remainingText}</span>;
}
