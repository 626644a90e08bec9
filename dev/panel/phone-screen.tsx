import { AppRoot } from '@/app/app-root';

import { createNavigationState } from '../scenarios/scenario';
import { Launcher } from './launcher';
import { PhoneClock } from './phone-clock';
import { SystemPicker } from './system-picker';
import { usePreview, usePreviewState } from './use-preview';

type PhoneScreenProps = {
  showsStatusBar: boolean;
};

/** The app stays mounted behind the launcher, as an activity does, until its process dies. */
export function PhoneScreen({ showsStatusBar }: PhoneScreenProps) {
  const { scenario } = usePreview();
  const runtime = usePreviewState((state) => state.activityRuntime);
  const activityCount = usePreviewState((state) => state.activityCount);
  const showsLauncher = usePreviewState((state) => state.isLaunched && state.processState !== 'foreground');

  return (
    <div className="simulator-phone">
      {showsStatusBar && (
        <div className="simulator-status-bar simulator-text">
          <PhoneClock />
        </div>
      )}
      <div className="simulator-app" inert={showsLauncher}>
        {runtime && (
          <AppRoot
            key={activityCount}
            runtime={runtime}
            initialNavigationState={activityCount === 1 ? createNavigationState(scenario.route) : undefined}
          />
        )}
      </div>
      {showsLauncher && <Launcher />}
      <SystemPicker />
    </div>
  );
}
