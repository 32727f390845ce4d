import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useDisplayNames } from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { useDial } from '../hooks';

interface CallButtonProps {
  e164: string;
  variant?: 'surface' | 'plain';
}

export function CallButton({ e164, variant }: CallButtonProps): ReactElement {
  const { t } = useTranslation('calls');
  const personaId = useActivePersona().id;
  const name = useDisplayNames(personaId)(e164);
  const dial = useDial();
  return (
    <IconButton
      icon={Phone}
      label={t('callName', { name })}
      variant={variant}
      disabled={dial.isPending}
      onPress={() => dial.mutate({ personaId, input: e164 })}
    />
  );
}
