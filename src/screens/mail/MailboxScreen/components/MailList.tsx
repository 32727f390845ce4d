import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListSeparator } from '../../../../components';
import type { Selection } from '../../../../hooks';
import { useSyncMail } from '../../../../modules/mail/hooks';
import type { Mail, MailListName } from '../../../../modules/mail/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../../navigation/types';
import { useMoveWithUndo } from '../../hooks/useMoveWithUndo';
import { useStyles } from '../styles';
import { MailListHeader } from './MailListHeader';
import { MailRow } from './MailRow';

interface MailListProps {
  mails: Mail[];
  listName: MailListName | 'search';
  selection: Selection<Mail>;
  onEndReached(): void;
  onOpenList(listName: MailListName): void;
}

export function MailList({
  mails,
  listName,
  selection,
  onEndReached,
  onOpenList,
}: MailListProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const navigation = useNavigation<PersonaNavigation>();
  const { address } = useActivePersona();
  const moveWithUndo = useMoveWithUndo();
  const syncMail = useSyncMail();
  return (
    <FlashList
      data={mails}
      keyExtractor={mail => mail.id}
      renderItem={({ item }) => (
        <MailRow
          mail={item}
          isSelected={selection.isSelected(item.id)}
          onOpen={() => navigation.navigate('MailReader', { mailId: item.id })}
          onToggle={() => selection.toggleItem(item.id)}
          onMove={target => moveWithUndo([item], target)}
        />
      )}
      ListHeaderComponent={
        listName === 'search' ? null : (
          <MailListHeader
            listName={listName}
            hasMail={mails.length > 0}
            onOpenList={onOpenList}
          />
        )
      }
      ListEmptyComponent={
        <EmptyState
          illustration={listName === 'search' ? 'search' : 'mail'}
          title={t(`empty.${listName}.title`)}
          message={address ? t(`empty.${listName}.message`) : undefined}
        />
      }
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={styles.listContent}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // Otherwise new mail lands above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onRefresh={() => syncMail.mutate()}
      refreshing={syncMail.isPending}
    />
  );
}
