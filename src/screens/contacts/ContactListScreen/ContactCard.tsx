import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import { Avatar, ListCard } from '../../../components';
import { useIsBlocked } from '../../../modules/contacts/hooks';
import type { Contact } from '../../../modules/contacts/types';
import { AppUserMark } from '../components/AppUserMark';
import { formatContactDetails } from '../formatContactDetails';

interface ContactCardProps {
  contact: Contact;
  onPress(event: GestureResponderEvent): void;
}

export function ContactCard({
  contact,
  onPress,
}: ContactCardProps): ReactElement {
  const { t } = useTranslation('contacts');
  const isBlocked = useIsBlocked(
    contact.personaId,
    contact.e164 ?? contact.email ?? '',
  );
  return (
    <ListCard
      title={contact.name}
      subtitle={formatContactDetails(contact)}
      mark={contact.isAppUser && !isBlocked && <AppUserMark />}
      meta={isBlocked ? t('block.status') : undefined}
      leading={<Avatar name={contact.name} />}
      onPress={onPress}
    />
  );
}
