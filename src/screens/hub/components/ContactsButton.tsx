import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import type { PersonaNavigation } from '../../../navigation/types';

export function ContactsButton(): ReactElement {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation<PersonaNavigation>();
  return (
    <IconButton
      icon={BookUser}
      label={t('title')}
      onPress={() => navigation.navigate('Contacts')}
    />
  );
}
