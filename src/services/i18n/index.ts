import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { ResourceLanguage } from 'i18next';
import { STRING_GROUPS } from '../../constants/strings';

type StringGroups = typeof STRING_GROUPS;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Group in keyof StringGroups]: StringGroups[Group]['en'] };
  }
}

function getResources(language: 'en' | 'fr'): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(STRING_GROUPS).map(([namespace, group]) => [
      namespace,
      group[language],
    ]),
  );
}

/**
 * `language` is the device's full locale, such as `en-GB`, which formats dates
 * and numbers. `resolvedLanguage` is the translation in use.
 */
export const i18n = createInstance();

i18n.init({
  lng: new Intl.DateTimeFormat().resolvedOptions().locale,
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: getResources('en'), fr: getResources('fr') },
  initAsync: false,
  // Text components don't interpret markup.
  interpolation: { escapeValue: false },
});
