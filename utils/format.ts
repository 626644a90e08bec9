import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const MB_PER_GB = 1024;

function floorTo(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  // The epsilon absorbs the byte rounding of decimal amounts: 0.3 GB must not read as 0.29.
  return Math.floor(value * scale + 1e-5) / scale;
}

/** Rounds down, so that a limit never reads as reached before it is. */
export function formatBytes(bytes: number): string {
  const megabytes = Math.max(0, bytes) / 1024 ** 2;
  if (megabytes < MB_PER_GB) return `${floorTo(megabytes, megabytes < 10 ? 1 : 0)} MB`;
  const gigabytes = megabytes / MB_PER_GB;
  return `${floorTo(gigabytes, gigabytes < 10 ? 2 : 1)} GB`;
}

/** "45 min", "2 h" or "1 h 5 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatDuration(durationMs: number): string {
  return durationMs < 60_000 ? 'under 1 min' : formatMinutes(Math.floor(durationMs / 60_000));
}

/** "18:42" or "1:02:09". */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${minutes.padStart(2, '0')}:${seconds}`;
}

export function formatTime(time: Date, uses24HourClock: boolean): string {
  return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "today", "tomorrow", "yesterday", "Fri 22 Jan", or "22 Jan 2026" in another year. */
export function formatDay(time: Date, now: Date): string {
  const dayOffset = differenceInCalendarDays(time, now);
  if (dayOffset === 0) return 'today';
  if (dayOffset === 1) return 'tomorrow';
  if (dayOffset === -1) return 'yesterday';
  return format(time, time.getFullYear() === now.getFullYear() ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "today, 9:36". */
export function formatDayAndTime(time: Date, now: Date, uses24HourClock: boolean): string {
  return `${formatDay(time, now)}, ${formatTime(time, uses24HourClock)}`;
}

/** "1 device" or "2 devices". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "USB", "USB and Ethernet" or "Bluetooth, USB and Ethernet". */
export function formatList(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Replaces the space between a number and its unit with a no-break space. */
export function preventUnitWrapping(text: string): string {
  return text.replace(/(\d) (?=(?:MB|GB|GHz|Mbps|ms|min|h|AM|PM|devices?)\b)/g, '$1\u00A0');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
