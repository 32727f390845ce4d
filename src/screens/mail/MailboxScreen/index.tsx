import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IconButton,
  QueryBoundary,
  Screen,
  SearchField,
} from '../../../components';
import { useDebouncedValue, useSelection } from '../../../hooks';
import { useDrafts, useMails, useSyncMail } from '../../../modules/mail/hooks';
import { useVisibleTarget } from '../../../modules/notifications/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { HubTabScreenProps } from '../../../navigation/types';
import {
  ConnectionBanner,
  HubHeader,
  NoAddressState,
} from '../../hub/components';
import { DraftList } from './components/DraftList';
import { FolderChips } from './components/FolderChips';
import type { MailboxView } from './components/FolderChips';
import { MailList } from './components/MailList';
import { SelectionHeader } from './components/SelectionHeader';
import { useStyles } from './styles';

const SEARCH_DEBOUNCE_MS = 150;

export function MailboxScreen({
  navigation,
}: HubTabScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const persona = useActivePersona();
  const [view, setView] = useState<MailboxView>('inbox');
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const query = useDebouncedValue(searchText?.trim() ?? '', SEARCH_DEBOUNCE_MS);
  const drafts = useDrafts(persona.id).data ?? [];
  const showsDrafts = view === 'drafts' && drafts.length > 0 && !query;
  const listName = view === 'drafts' ? 'inbox' : view;
  const mailsQuery = useMails(persona.id, listName, query);
  const selection = useSelection(mailsQuery.data ?? []);
  const { mutate: syncMail } = useSyncMail({ suppressErrorToast: true });
  useVisibleTarget({ kind: 'mail', personaId: persona.id });
  // Deleting another persona frees storage without an event.
  useEffect(() => syncMail(), [syncMail]);

  if (!persona.address && persona.formerAddresses.length === 0) {
    return (
      <Screen header={<HubHeader />}>
        <ConnectionBanner />
        <NoAddressState />
      </Screen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={t(isSearching ? 'mailbox.closeSearch' : 'mailbox.search')}
        onPress={() => setSearchText(isSearching ? null : '')}
      />
      {persona.address && (
        <IconButton
          icon={SquarePen}
          variant="accent"
          label={t('mailbox.compose')}
          onPress={() =>
            navigation.navigate('MailComposer', { source: { kind: 'new' } })
          }
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        selection.items.length > 0 ? (
          <SelectionHeader selection={selection} />
        ) : (
          <HubHeader actions={actions} />
        )
      }
    >
      <ConnectionBanner />
      {isSearching ? (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t('mailbox.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      ) : (
        <FolderChips
          value={showsDrafts ? 'drafts' : listName}
          draftCount={drafts.length}
          onChange={setView}
        />
      )}
      {showsDrafts ? (
        <DraftList drafts={drafts} />
      ) : (
        <QueryBoundary query={mailsQuery}>
          {mails => (
            <MailList
              mails={mails}
              listName={query ? 'search' : listName}
              selection={selection}
              onEndReached={() =>
                mailsQuery.hasNextPage &&
                mailsQuery.fetchNextPage({ cancelRefetch: false })
              }
              onOpenList={setView}
            />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
