import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../../components';
import {
  useSetShowsInRecents,
  useShowsInRecents,
} from '../../../modules/calls/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';

export function RecentsRow(): ReactElement {
  const { t } = useTranslation('calls');
  const personaId = useActivePersona().id;
  const { data: showsInRecents } = useShowsInRecents(personaId);
  const setShowsInRecents = useSetShowsInRecents(personaId);
  return (
    <SwitchRow
      icon={PhoneIncoming}
      label={t('recents.label')}
      description={t('recents.hint')}
      value={showsInRecents ?? true}
      disabled={showsInRecents === undefined}
      onValueChange={value => setShowsInRecents.mutate(value)}
    />
  );
}
