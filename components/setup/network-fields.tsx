import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SECURITY_LABELS } from '@/controllers/text/labels';
import { validateHotspotConfig, type NetworkConfig } from '@/domain/hotspot-config';

import { PasswordField } from './password-field';
import { FIELD_ERROR_MESSAGES, getSpaceHint } from './setup-text';

type Security = NetworkConfig['security'];

const SECURITY_ORDER: Security[] = ['wpa2', 'wpa3Transition', 'wpa3', 'open'];

export type DraftProps = {
  initialConfig: NetworkConfig;
  draft: NetworkConfig;
  onChange: (draft: NetworkConfig) => void;
};

type NetworkFieldsProps = DraftProps & {
  /** Offered besides WPA2, Open and the types of `initialConfig` and `draft`. */
  extraSecurity?: Security;
  canGeneratePassword?: boolean;
};

export function NetworkFields({
  initialConfig,
  draft,
  onChange,
  extraSecurity,
  canGeneratePassword = false,
}: NetworkFieldsProps) {
  const errors = validateHotspotConfig(draft);
  const offeredTypes = ['wpa2', 'open', initialConfig.security, draft.security, extraSecurity];
  const securityOptions = SECURITY_ORDER.filter((value) => offeredTypes.includes(value)).map((value) => ({
    value,
    label: SECURITY_LABELS[value],
  }));

  function getError(field: 'ssid' | 'password'): string | undefined {
    const errorCode = errors[field];
    const isStillBlank = draft[field] === '' && initialConfig[field] === '';
    return errorCode && !isStillBlank ? FIELD_ERROR_MESSAGES[errorCode] : undefined;
  }

  function changeSecurity(security: Security) {
    onChange({ ...draft, security, password: security === 'open' ? null : (draft.password ?? '') });
  }

  return (
    <>
      <TextField
        label="Network name"
        value={draft.ssid}
        onChangeText={(ssid) => onChange({ ...draft, ssid })}
        error={getError('ssid')}
        hint={getSpaceHint(draft.ssid)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
      />
      <SegmentedControl
        label="Security"
        showLabel
        options={securityOptions}
        value={draft.security}
        onChange={changeSecurity}
      />
      {draft.security === 'open' ? (
        <Text variant="caption" tone="warning" className="-mt-2">
          With no password, anyone nearby can join and use your data.
        </Text>
      ) : (
        <PasswordField
          password={draft.password ?? ''}
          onChange={(password) => onChange({ ...draft, password })}
          error={getError('password')}
          canGenerate={canGeneratePassword}
        />
      )}
    </>
  );
}
