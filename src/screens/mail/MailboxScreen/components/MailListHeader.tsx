import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MailListName } from '../../../../modules/mail/types';
import { createStyles } from '../../../../theme';
import { AddressNotice } from './AddressNotice';
import { RetentionNotice } from './RetentionNotice';
import { StorageCard } from './StorageCard';

interface MailListHeaderProps {
  listName: MailListName;
  hasMail: boolean;
  onOpenTrash(): void;
}

export function MailListHeader({
  listName,
  hasMail,
  onOpenTrash,
}: MailListHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <AddressNotice />
      <StorageCard
        onOpenTrash={listName === 'trash' ? undefined : onOpenTrash}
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
