import { format } from 'date-fns/format';

import { usePreviewState } from './use-preview';

export function PhoneClock() {
  const timeText = usePreviewState(({ epochMs }) => format(epochMs, 'EEE d MMM, HH:mm:ss'));
  return <time className="simulator-clock">{timeText}</time>;
}
