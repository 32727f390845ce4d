import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useDisplayNames, useIsBlocked } from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { useDial } from '../hooks';

interface CallButtonProps {
  e164: string;
  variant?: 'surface' | 'plain';
  /** Called in place of dialling. */
  onPress?(): void;
}

/** Renders nothing for a blocked number, which a stray tap must not call. */
export function CallButton({
  e164,
  variant,
  onPress,
}: CallButtonProps): ReactElement | null {
  const { t } = useTranslation('calls');
  const { id: personaId, number } = useActivePersona();
  const name = useDisplayNames(personaId)(e164);
  const isBlocked = useIsBlocked(personaId, e164);
  const dial = useDial();
  if (isBlocked || !number) {
    return null;
  }
  return (
    <IconButton
      icon={Phone}
      label={t('callName', { name })}
      variant={variant}
      disabled={dial.isPending}
      onPress={onPress ?? (() => dial.mutate({ personaId, input: e164 }))}
    />
  );
}
