import { CONTROL_MODE_LABELS } from '@/controllers/text/labels';
import type { PermissionName } from '@/domain/permissions';
import { capabilitiesSchema, type ControlMode } from '@/domain/system';

import {
  CONTROL_MODE_PRESETS,
  getCapabilities,
  getPermissions,
  type PhoneState,
} from '../../phone/phone-state';
import { Checkbox, Section, Select } from '../controls';
import { usePhoneState, usePreview, usePreviewState } from '../use-preview';

const MODE_OPTIONS = capabilitiesSchema.shape.controlMode.options.map(
  (mode) => [mode, CONTROL_MODE_LABELS[mode]] as const,
);

const ANDROID_OPTIONS = [
  [30, '11 (API 30)'],
  [31, '12 (API 31)'],
  [33, '13 (API 33)'],
  [34, '14 (API 34)'],
  [35, '15 (API 35)'],
  [36, '16 (API 36)'],
] as const;

const SHIZUKU_OPTIONS = [
  ['notInstalled', 'Not installed'],
  ['notRunning', 'Not running'],
  ['notGranted', 'Not granted'],
  ['ready', 'Ready'],
] as const;

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['nearbyDevices', 'Nearby devices or location'],
  ['notifications', 'Post notifications'],
  ['writeSettings', 'Modify system settings'],
  ['exactAlarms', 'Exact alarms'],
  ['bluetooth', 'Bluetooth access'],
  ['batteryExemption', 'Unrestricted battery use'],
];

export function AccessSection() {
  const { phone } = usePreview();
  const state = usePhoneState();
  const permissions = getPermissions(state);
  const isForeground = usePreviewState(({ processState }) => processState === 'foreground');

  /** Android sends no event for these. On a phone, the app reads them when the owner returns from settings. */
  async function changeAccess(changes: Partial<PhoneState>) {
    await phone.updateState(changes);
    if (isForeground) await phone.getRuntime()?.commands.refreshState();
  }

  function getDeniedPermissions(name: PermissionName, isGranted: boolean): PermissionName[] {
    const otherNames = state.deniedPermissions.filter((other) => other !== name);
    return isGranted ? otherNames : [...otherNames, name];
  }

  function setControlMode(mode: ControlMode) {
    return changeAccess({
      ...CONTROL_MODE_PRESETS[mode],
      hasRememberedCarrierRefusal: false,
      ...(mode === 'standard' && { deniedPermissions: getDeniedPermissions('writeSettings', true) }),
    });
  }

  return (
    <Section title="Android and permissions">
      <Select
        label="Control mode"
        value={getCapabilities(state).controlMode}
        options={MODE_OPTIONS}
        onChange={setControlMode}
      />
      <Select
        label="Android version"
        value={state.apiLevel}
        options={ANDROID_OPTIONS}
        onChange={(apiLevel) => changeAccess({ apiLevel })}
      />
      <Select
        label="Shizuku"
        value={state.shizukuStatus}
        options={SHIZUKU_OPTIONS}
        onChange={(shizukuStatus) => phone.updateState({ shizukuStatus })}
      />
      {PERMISSION_LABELS.map(([name, label]) => (
        <Checkbox
          key={name}
          label={label}
          checked={permissions[name] === 'granted'}
          disabled={permissions[name] === 'notRequired'}
          onChange={(isGranted) => changeAccess({ deniedPermissions: getDeniedPermissions(name, isGranted) })}
        />
      ))}
      <Checkbox
        label="Owner accepts prompts"
        checked={state.grantsRequestedPermissions}
        onChange={(grantsRequestedPermissions) => phone.updateState({ grantsRequestedPermissions })}
      />
    </Section>
  );
}
