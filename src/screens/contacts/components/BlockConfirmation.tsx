import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components';
import {
  useBlockParty,
  useDisplayNames,
} from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { showToast } from '../../../services/toast';

interface BlockConfirmationProps {
  visible: boolean;
  party: string;
  lineId?: string | null;
  onClose(): void;
  onBlocked?(): void;
}

export function BlockConfirmation({
  visible,
  party,
  lineId,
  onClose,
  onBlocked,
}: BlockConfirmationProps): ReactElement {
  const { t } = useTranslation('contacts');
  const personaId = useActivePersona().id;
  const name = useDisplayNames(personaId)(party);
  const blockParty = useBlockParty(personaId);

  function reportSuccess(): void {
    showToast(t('block.done', { name }));
    onBlocked?.();
  }

  return (
    <ConfirmationSheet
      visible={visible}
      icon={Ban}
      title={t('block.title', { name })}
      message={t('block.message')}
      confirmLabel={t('block.action')}
      destructive
      onConfirm={() =>
        blockParty.mutate({ party, lineId }, { onSuccess: reportSuccess })
      }
      onClose={onClose}
    />
  );
}
