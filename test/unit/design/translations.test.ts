import { readdirSync } from 'node:fs';
import path from 'node:path';
import { AppError } from '../../../common/errors';
import type { ErrorCode } from '../../../common/errors';
import { STRING_GROUPS } from '../../../src/constants/strings';
import type { StringTree } from '../../../src/constants/strings/defineStrings';
import { i18n } from '../../../src/services/i18n';
import { getErrorMessage } from '../../../src/utils';

const STRINGS_DIRECTORY = path.join(
  __dirname,
  '../../../src/constants/strings',
);

function flattenStrings(tree: StringTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(tree: StringTree) {
  return Object.fromEntries(
    flattenStrings(tree).map(([key, text]) => [
      key,
      new Set(text.match(/{{.*?}}/g)),
    ]),
  );
}

test('every strings file is registered as a namespace', () => {
  const groupNames = readdirSync(STRINGS_DIRECTORY)
    .map(fileName => path.parse(fileName).name)
    .filter(name => name !== 'index' && name !== 'defineStrings');

  expect(Object.keys(STRING_GROUPS).sort()).toEqual(groupNames.sort());
});

describe.each(Object.entries(STRING_GROUPS))(
  'the %s namespace',
  (_name, { en, fr }) => {
    test('has the same keys and placeholders in English and French', () => {
      expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
    });

    test('has no empty string', () => {
      expect(
        flattenStrings({ en, fr }).filter(([, text]) => text.trim() === ''),
      ).toEqual([]);
    });

    test('leaves no English sentence untranslated in French', () => {
      const englishTexts = new Set(flattenStrings(en).map(([, text]) => text));

      expect(
        flattenStrings(fr).filter(
          ([, text]) => englishTexts.has(text) && /\w \w/.test(text),
        ),
      ).toEqual([]);
    });

    test('has no breakable space beside French punctuation', () => {
      expect(
        flattenStrings(fr).filter(([, text]) => / [?!;:»%]|« /.test(text)),
      ).toEqual([]);
    });

    test('has both forms of each plural', () => {
      const keys = flattenStrings(en).map(([key]) => key);
      const listBaseKeys = (suffix: string) =>
        keys
          .filter(key => key.endsWith(suffix))
          .map(key => key.slice(0, -suffix.length));

      expect(listBaseKeys('_one')).toEqual(listBaseKeys('_other'));
    });
  },
);

describe('language selection', () => {
  test.each([
    ['fr-CA', 'Annuler'],
    ['en-GB', 'Cancel'],
    ['de-DE', 'Cancel'],
  ])('locale %s translates cancel as "%s"', async (locale, expected) => {
    await i18n.changeLanguage(locale);

    expect(i18n.t('cancel')).toBe(expected);
  });
});

describe('getErrorMessage', () => {
  const GENERAL_MESSAGE = 'Something went wrong. Try again.';

  beforeEach(() => i18n.changeLanguage('en-US'));

  test('returns the sentence for an error code', () => {
    expect(getErrorMessage(new AppError('EMERGENCY_NUMBER'))).toBe(
      'Emergency calls are not supported; use your phone dialer.',
    );
  });

  test('hides the message of an unexpected error', () => {
    expect(getErrorMessage(new Error('SQLITE_BUSY'))).toBe(GENERAL_MESSAGE);
  });

  test('returns the general sentence for an unknown code', () => {
    expect(getErrorMessage(new AppError('FUTURE_CODE' as ErrorCode))).toBe(
      GENERAL_MESSAGE,
    );
  });
});
