import type { Tone } from '@/components/ui/tone';
import type { NetworkType } from '@/domain/speed-result';
import { MAX_SPEED_TEST_BYTES, type SpeedTestPhase } from '@/domain/speed-test';

export const MAX_DATA_LABEL = `${MAX_SPEED_TEST_BYTES / 1_000_000} MB`;

export const PHASE_DISPLAYS: Record<SpeedTestPhase, { label: string; unit: string; tone: Tone }> = {
  download: { label: 'Download', unit: 'Mbps', tone: 'download' },
  upload: { label: 'Upload', unit: 'Mbps', tone: 'upload' },
  latency: { label: 'Latency', unit: 'ms', tone: 'success' },
};

export const NETWORK_LABELS: Record<NetworkType, string> = {
  cellular: 'Mobile data',
  wifi: 'Wi-Fi',
  other: 'Other network',
};

/** "0.48", "86.2" or "312". */
export function formatMbps(mbps: number): string {
  if (mbps >= 99.95) return mbps.toFixed(0);
  return mbps.toFixed(mbps >= 0.995 ? 1 : 2);
}

export function formatPhaseValue(phase: SpeedTestPhase, value: number | null): string {
  if (value === null) return '–';
  return phase === 'latency' ? value.toFixed(0) : formatMbps(value);
}

/** "Download 86.2 Mbps", for TalkBack. */
export function describePhaseValue(phase: SpeedTestPhase, value: number | null): string {
  const { label, unit } = PHASE_DISPLAYS[phase];
  return value === null ? `${label} not measured` : `${label} ${formatPhaseValue(phase, value)} ${unit}`;
}

export function formatServerUrl(url: string): string {
  return url.replace('https://', '');
}
