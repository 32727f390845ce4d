import moment from 'moment';
import 'moment/locale/fr';
import { i18n } from '../services/i18n';

const DAYS_PER_WEEK = 7;

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter is too slow to repeat for each row of a list.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatTimestamp(
  timestamp: number,
  format: keyof typeof FORMAT_OPTIONS,
): string {
  // A formatter keeps its initial time zone, so the key includes the current offset.
  const cacheKey = `${i18n.language}:${format}:${new Date().getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(i18n.language, FORMAT_OPTIONS[format]);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(timestamp);
}

function formatDay(
  timestamp: number,
  now: number,
  weekdayFormat: 'shortWeekday' | 'longWeekday',
): string {
  const ageInDays = moment(now)
    .startOf('day')
    .diff(moment(timestamp).startOf('day'), 'days');
  if (ageInDays === 0) {
    return i18n.t('today');
  }
  if (ageInDays === 1) {
    return i18n.t('yesterday');
  }
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) {
    return formatTimestamp(timestamp, weekdayFormat);
  }
  const isCurrentYear = moment(timestamp).isSame(now, 'year');
  return formatTimestamp(timestamp, isCurrentYear ? 'dayAndMonth' : 'date');
}

export function formatTime(timestamp: number): string {
  return formatTimestamp(timestamp, 'time');
}

export function formatDate(timestamp: number): string {
  return formatTimestamp(timestamp, 'date');
}

export function formatDateTime(timestamp: number): string {
  return formatTimestamp(timestamp, 'dateTime');
}

/** "Today", "Yesterday", a weekday within the last week, and otherwise the date. */
export function formatDayLabel(
  timestamp: number,
  now: number = Date.now(),
): string {
  return formatDay(timestamp, now, 'longWeekday');
}

/** The time for a `timestamp` of today, and otherwise a short day label. */
export function formatListTimestamp(
  timestamp: number,
  now: number = Date.now(),
): string {
  return moment(timestamp).isSame(now, 'day')
    ? formatTime(timestamp)
    : formatDay(timestamp, now, 'shortWeekday');
}

/** For example "in 5 hours" or "2 days ago". */
export function formatRelativeTime(
  timestamp: number,
  now: number = Date.now(),
): string {
  return moment(timestamp)
    .locale(i18n.resolvedLanguage ?? 'en')
    .from(now);
}
