import { selectCapabilities } from '@/controllers/selectors';
import { ONBOARDING_PERMISSIONS, type OnboardingPermission } from '@/domain/permissions';
import type { Stores } from '@/store/create-stores';

export type OnboardingPageName = 'welcome' | OnboardingPermission | 'manualMode';

export type PageProps = {
  /** 0 on the welcome page, which is not counted in `stepCount`. */
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
  onNext: () => void;
};

export function selectOnboardingPages(stores: Stores): OnboardingPageName[] {
  const { permissions, startupPhase } = stores.system.getState();
  const pageNames: OnboardingPageName[] = [
    'welcome',
    ...ONBOARDING_PERMISSIONS.filter((name) => permissions[name] !== 'notRequired'),
  ];
  // Where `writeSettings` exists, granting it ends manual mode, and its own page says so.
  const staysManual =
    startupPhase === 'ready' &&
    selectCapabilities(stores).controlMode === 'manual' &&
    permissions.writeSettings === 'notRequired';
  return staysManual ? [...pageNames, 'manualMode'] : pageNames;
}
