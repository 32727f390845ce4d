import { FlashList } from '@shopify/flash-list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  IconButton,
  ListSeparator,
  QueryBoundary,
  Screen,
  SearchField,
} from '../../../components';
import { useAnchoredMenu } from '../../../hooks';
import { useContacts } from '../../../modules/contacts/hooks';
import type { Contact } from '../../../modules/contacts/types';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { ActivePersonaHeader } from '../../hub/components';
import { useStyles } from '../styles';
import { ContactCard } from './ContactCard';
import { ContactMenu } from './ContactMenu';

export function ContactListScreen({
  navigation,
}: PersonaScreenProps<'Contacts'>): ReactElement {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const { menuProps, selectedItem, openMenu } = useAnchoredMenu<Contact>();
  const contactsQuery = useContacts(useActivePersona().id, query);
  const isSearchable = query !== '' || Boolean(contactsQuery.data?.length);
  const openForm = (): void => navigation.navigate('ContactForm', {});

  function renderContacts(contacts: Contact[]): ReactElement {
    if (contacts.length > 0) {
      return (
        <FlashList
          data={contacts}
          keyExtractor={contact => contact.id}
          renderItem={({ item }) => (
            <ContactCard
              contact={item}
              onPress={event => openMenu(event, item)}
            />
          )}
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={styles.listContent}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      );
    }
    return query ? (
      <EmptyState
        illustration="search"
        title={t('noMatchTitle')}
        message={t('noMatchMessage')}
      />
    ) : (
      <EmptyState
        illustration="personas"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('emptyAction'), onPress: openForm }}
      />
    );
  }

  return (
    <Screen
      header={
        <ActivePersonaHeader
          title={t('title')}
          actions={
            <IconButton
              icon={UserPlus}
              variant="accent"
              label={t('add')}
              onPress={openForm}
            />
          }
        />
      }
    >
      {isSearchable && (
        <View style={styles.toolbar}>
          <SearchField
            label={t('search')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <QueryBoundary query={contactsQuery}>{renderContacts}</QueryBoundary>
      {selectedItem && <ContactMenu {...menuProps} contact={selectedItem} />}
    </Screen>
  );
}
