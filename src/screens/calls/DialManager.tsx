import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components';
import { useCallWarning, useLiveCall } from '../../modules/calls/hooks';
import { usePersonas } from '../../modules/personas/hooks';
import { useActivePersonaStore } from '../../store/activePersona.store';
import { AccentProvider } from '../../theme';
import { RedialChooser } from './components/RedialChooser';
import { RefusalSheet } from './components/RefusalSheet';

/** The prompts before and after a call. A tap in Recents waits until this is mounted. */
export function DialManager(): ReactElement {
  const { t } = useTranslation('calls');
  const call = useLiveCall();
  const warning = useCallWarning('recents');
  const personaId = useActivePersonaStore(state => state.personaId);
  const persona = usePersonas().data?.find(({ id }) => id === personaId);
  return (
    <AccentProvider colour={persona?.colour}>
      <RefusalSheet />
      <RedialChooser />
      <ConfirmationSheet
        visible={warning.isDue && !call}
        icon={EyeOff}
        title={t('warning.title')}
        message={t('warning.recents')}
        confirmLabel={t('warning.acknowledge')}
        cancelLabel={null}
        onConfirm={warning.acknowledge}
        onClose={warning.acknowledge}
      />
    </AccentProvider>
  );
}
