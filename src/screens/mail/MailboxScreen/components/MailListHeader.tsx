import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../../components';
import { useUnreadMailCounts } from '../../../../modules/mail/hooks';
import type { MailListName } from '../../../../modules/mail/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { createStyles } from '../../../../theme';
import { AddressNotice } from './AddressNotice';
import { RetentionNotice } from './RetentionNotice';
import { StorageCard } from './StorageCard';

interface MailListHeaderProps {
  listName: MailListName;
  hasMail: boolean;
  onOpenList(listName: MailListName): void;
}

export function MailListHeader({
  listName,
  hasMail,
  onOpenList,
}: MailListHeaderProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const { id } = useActivePersona();
  const failureCount = useUnreadMailCounts('sent').data?.[id] ?? 0;
  return (
    <View style={styles.header}>
      <AddressNotice />
      {listName === 'inbox' && failureCount > 0 && (
        <Notice
          tone="danger"
          message={t('mailbox.failures', { count: failureCount })}
          action={{
            label: t('mailbox.openSent'),
            onPress: () => onOpenList('sent'),
          }}
        />
      )}
      <StorageCard
        onOpenTrash={
          listName === 'trash' ? undefined : () => onOpenList('trash')
        }
      />
      {hasMail && (listName === 'trash' || listName === 'blocked') && (
        <RetentionNotice folder={listName} />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: { gap: 12, paddingBottom: 12 },
}));
