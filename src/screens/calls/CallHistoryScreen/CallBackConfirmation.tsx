import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components';
import { useDisplayNames } from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { formatInlineNumber } from '../../../utils';
import { useDial } from '../hooks';

interface CallBackConfirmationProps {
  visible: boolean;
  ownE164: string;
  remoteE164: string;
  onClose(): void;
}

/** Asks before a call reveals the persona's new number to someone who had the previous one. */
export function CallBackConfirmation({
  ownE164,
  remoteE164,
  ...sheetProps
}: CallBackConfirmationProps): ReactElement {
  const { t } = useTranslation('calls');
  const personaId = useActivePersona().id;
  const name = useDisplayNames(personaId)(remoteE164);
  const dial = useDial();
  return (
    <ConfirmationSheet
      {...sheetProps}
      icon={Eye}
      title={t('history.revealTitle')}
      message={t('history.revealMessage', {
        name,
        number: formatInlineNumber(ownE164),
      })}
      confirmLabel={t('call')}
      onConfirm={() => dial.mutate({ personaId, input: remoteE164 })}
    />
  );
}
