import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListCard, ListSeparator } from '../../../../components';
import type { SavedDraft } from '../../../../modules/mail/types';
import type { PersonaNavigation } from '../../../../navigation/types';
import { formatListTimestamp } from '../../../../utils';
import { useStyles } from '../styles';

export function DraftList({ drafts }: { drafts: SavedDraft[] }): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const navigation = useNavigation<PersonaNavigation>();
  return (
    <FlashList
      data={drafts}
      keyExtractor={draft => draft.id}
      renderItem={({ item }) => (
        <ListCard
          leading={<IconTile round icon={PenLine} size={44} />}
          title={item.to || t('summary.noRecipient')}
          subtitle={item.subject || t('summary.noSubject')}
          meta={formatListTimestamp(item.updatedAt)}
          onPress={() =>
            navigation.navigate('MailComposer', {
              source: { kind: 'saved', draftId: item.id },
            })
          }
        />
      )}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={styles.listContent}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
