import { Icon, type IconName } from './icon';
import type { Tone } from './tone';

// Each severity has its own shape, so that color is not the only cue.
const SEVERITY_ICONS = {
  info: { name: 'information-circle-outline', tone: 'primary' },
  success: { name: 'checkmark-circle-outline', tone: 'success' },
  warning: { name: 'alert-circle-outline', tone: 'warning' },
  error: { name: 'warning-outline', tone: 'error' },
} satisfies Record<string, { name: IconName; tone: Tone }>;

export type Severity = keyof typeof SEVERITY_ICONS;

type SeverityIconProps = {
  severity: Severity;
};

export function SeverityIcon({ severity }: SeverityIconProps) {
  return <Icon {...SEVERITY_ICONS[severity]} />;
}
