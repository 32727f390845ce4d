import type { Headers, Message, Request } from 'sip';
import { listTokens } from './messages';

/** RFC 4028's minimum. */
export const MIN_SESSION_SECONDS = 90;
/** Bounds what a carrier bills for a call whose process was killed. */
export const DEFAULT_SESSION_SECONDS = 300;
const MAX_SESSION_SECONDS = 86_400;

export interface SessionInterval {
  seconds: number;
  /** The side, of the transaction that set the interval, that refreshes it. */
  refresher: 'uac' | 'uas';
}

/** The leading number of a header such as Session-Expires, Min-SE or Expires. */
export function parseSeconds(header: unknown): number | null {
  const seconds = Number.parseInt(String(header), 10);
  return seconds > 0 ? Math.min(seconds, MAX_SESSION_SECONDS) : null;
}

export function parseSessionInterval(message: Message): SessionInterval | null {
  const header = message.headers['session-expires'] ?? message.headers.x;
  const seconds = parseSeconds(header);
  const isUasRefresher =
    /refresher\s*=\s*uas/i.test(String(header)) ||
    ('method' in message &&
      !listTokens(message, 'supported').includes('timer'));
  return seconds
    ? { seconds, refresher: isUasRefresher ? 'uas' : 'uac' }
    : null;
}

/** The headers with which a 2xx accepts the interval that `request` proposes. */
export function buildSessionHeaders(request: Request): Partial<Headers> {
  const interval = parseSessionInterval(request);
  if (!interval) {
    return {};
  }
  const isSupported = listTokens(request, 'supported').includes('timer');
  return {
    'session-expires': `${interval.seconds};refresher=${interval.refresher}`,
    require: isSupported ? 'timer' : undefined,
  };
}
