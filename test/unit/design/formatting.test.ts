import { i18n } from '../../../src/services/i18n';
import {
  formatByteSize,
  formatDayLabel,
  formatDuration,
  formatListTimestamp,
  formatMoney,
  formatRelativeTime,
  getInitials,
} from '../../../src/utils';

const NOW = Date.parse('2030-03-15T14:30');

/** Intl separates units with no-break spaces, which vary with the ICU version. */
function normaliseSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

describe('in British English', () => {
  beforeAll(() => i18n.changeLanguage('en-GB'));

  test.each([
    ['2030-03-15T00:00', 'Today'],
    ['2030-03-14T23:59', 'Yesterday'],
    ['2030-03-09T08:00', 'Saturday'],
    ['2030-03-08T23:00', '8 Mar'],
    ['2030-03-16T08:00', '16 Mar'],
    ['2029-12-31T08:00', '31 Dec 2029'],
  ])('the day label of %s is %s', (date, expected) => {
    expect(formatDayLabel(Date.parse(date), NOW)).toBe(expected);
  });

  test.each([
    ['2030-03-15T13:05', '13:05'],
    ['2030-03-12T13:05', 'Tue'],
  ])('the list timestamp of %s is %s', (date, expected) => {
    expect(formatListTimestamp(Date.parse(date), NOW)).toBe(expected);
  });

  test.each([
    [0, '0 B'],
    [1536, '1.5 KB'],
    [2 ** 20 - 1, '1 MB'],
    [2 ** 30, '1 GB'],
  ])('%d bytes are %s', (byteCount, expected) => {
    expect(formatByteSize(byteCount)).toBe(expected);
  });
});

describe.each([
  {
    locale: 'en-US',
    time: '2:30 PM',
    relativeTime: 'in 5 hours',
    money: '$12.50',
    byteSize: '1.5 KB',
  },
  {
    locale: 'fr-FR',
    time: '14:30',
    relativeTime: 'dans 5 heures',
    money: '12,50 $US',
    byteSize: '1,5 Ko',
  },
])('locale $locale', ({ locale, ...expected }) => {
  beforeAll(() => i18n.changeLanguage(locale));

  test('formats a time', () => {
    expect(normaliseSpaces(formatListTimestamp(NOW, NOW))).toBe(expected.time);
  });

  test('formats a relative time', () => {
    expect(formatRelativeTime(Date.parse('2030-03-15T19:30'), NOW)).toBe(
      expected.relativeTime,
    );
  });

  test('formats money', () => {
    expect(normaliseSpaces(formatMoney(1250))).toBe(expected.money);
  });

  test('formats a byte size', () => {
    expect(formatByteSize(1536)).toBe(expected.byteSize);
  });
});

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [605, '10:05'],
  [3661, '1:01:01'],
])('a duration of %d seconds is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  ['Marketplace selling account', 'MS'],
  ['  été ', 'É'],
  ['🚲 Bike buyer', 'BB'],
  ['+44 20 7946 0123', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
