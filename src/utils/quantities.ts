import { i18n } from '../services/i18n';

const BYTE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;
const BYTE_UNIT_RATIO = 1024;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(Math.floor(totalSeconds) % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function formatMoney(cents: number, currency: string = 'USD'): string {
  return (cents / 100).toLocaleString(i18n.language, {
    style: 'currency',
    currency,
  });
}

/** Uses binary units, as the storage limits do: 1 GB is 2^30 bytes. */
export function formatByteSize(byteCount: number): string {
  let size = byteCount;
  let unitIndex = 0;
  while (
    Math.round(size) >= BYTE_UNIT_RATIO &&
    unitIndex < BYTE_UNITS.length - 1
  ) {
    size /= BYTE_UNIT_RATIO;
    unitIndex += 1;
  }
  return i18n.t(`byteSize.${BYTE_UNITS[unitIndex]}`, {
    size: size.toLocaleString(i18n.language, { maximumFractionDigits: 1 }),
  });
}
