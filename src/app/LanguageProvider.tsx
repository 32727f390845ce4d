import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../services/i18n';

export function LanguageProvider({
  children,
}: PropsWithChildren): ReactElement {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
