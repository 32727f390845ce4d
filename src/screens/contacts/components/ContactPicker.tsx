import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../../../common/dialling';
import { Avatar, ListCard, SectionTitle } from '../../../components';
import { useContacts } from '../../../modules/contacts/hooks';
import type { Contact } from '../../../modules/contacts/types';
import { useActivePersona } from '../../../modules/personas/hooks';
import { useStyles } from '../styles';
import { AppUserMark } from './AppUserMark';

interface ContactPickerProps {
  field: 'number' | 'email';
  /** What the user has typed in the caller's own field. */
  query: string;
  /** E.164 numbers or addresses that are already chosen. */
  excluded?: readonly string[];
  onSelect(value: string, contact: Contact): void;
}

/** The list sits in the caller's ScrollView, so it cannot be virtualised. */
const MAX_SUGGESTIONS = 30;

export function ContactPicker({
  field,
  query,
  excluded = [],
  onSelect,
}: ContactPickerProps): ReactElement | null {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const { data: contacts = [] } = useContacts(useActivePersona().id, query);
  const suggestions = contacts
    .flatMap(contact => {
      const value = field === 'number' ? contact.e164 : contact.email;
      return value && !excluded.includes(value) ? [{ contact, value }] : [];
    })
    .slice(0, MAX_SUGGESTIONS);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.rows}>
      <SectionTitle>{t('title')}</SectionTitle>
      {suggestions.map(({ contact, value }) => (
        <ListCard
          key={contact.id}
          title={contact.name}
          subtitle={field === 'number' ? formatNumber(value) : value}
          mark={field === 'number' && contact.isAppUser && <AppUserMark />}
          leading={<Avatar name={contact.name} />}
          onPress={() => onSelect(value, contact)}
        />
      ))}
    </View>
  );
}
