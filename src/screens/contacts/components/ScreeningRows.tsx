import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import BookUser from 'lucide-react-native/icons/book-user';
import Moon from 'lucide-react-native/icons/moon';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  SectionTitle,
  SettingsRow,
  SwitchRow,
} from '../../../components';
import {
  useBlockedParties,
  useContacts,
  useScreeningSwitches,
  useSetScreeningSwitches,
} from '../../../modules/contacts/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../navigation/types';
import { RecentsRow } from '../../calls/components/RecentsRow';
import { useStyles } from '../styles';

/** The contacts and screening section of a persona's Settings. */
export function ScreeningRows(): ReactElement {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const navigation = useNavigation<PersonaNavigation>();
  const personaId = useActivePersona().id;
  const { data: contacts } = useContacts(personaId);
  const { data: blockedParties } = useBlockedParties(personaId);
  const { data: switches } = useScreeningSwitches(personaId);
  const setSwitches = useSetScreeningSwitches(personaId);
  return (
    <>
      <SectionTitle>{t('settings.title')}</SectionTitle>
      <SettingsRow
        icon={BookUser}
        label={t('title')}
        value={contacts?.length.toString()}
        onPress={() => navigation.navigate('Contacts')}
      />
      <SettingsRow
        icon={Ban}
        label={t('blocked.title')}
        value={blockedParties?.length.toString()}
        onPress={() => navigation.navigate('BlockedList')}
      />
      <Card style={styles.rows}>
        <SwitchRow
          icon={Moon}
          label={t('settings.doNotDisturb')}
          description={t('settings.doNotDisturbHint')}
          value={switches?.doNotDisturb ?? false}
          disabled={!switches}
          onValueChange={doNotDisturb => setSwitches.mutate({ doNotDisturb })}
        />
        <SwitchRow
          icon={UserCheck}
          label={t('settings.contactsOnly')}
          description={t('settings.contactsOnlyHint')}
          value={switches?.contactsOnly ?? false}
          disabled={!switches}
          onValueChange={contactsOnly => setSwitches.mutate({ contactsOnly })}
        />
        <RecentsRow />
      </Card>
    </>
  );
}
