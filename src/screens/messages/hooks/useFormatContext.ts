import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisplayNames } from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { FormatContext } from '../formatting';

export function useFormatContext(): FormatContext {
  const { t } = useTranslation('messages');
  const { id, number } = useActivePersona();
  const getDisplayName = useDisplayNames(id);
  const ownNumber = number?.e164;
  return useMemo(
    () => ({
      t,
      getName: party =>
        party === ownNumber
          ? t('ownNumber')
          : getDisplayName(party) || t('unknownSender'),
    }),
    [getDisplayName, ownNumber, t],
  );
}
