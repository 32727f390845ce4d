import { FlashList } from '@shopify/flash-list';
import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../../common/dialling';
import {
  Avatar,
  ConfirmationSheet,
  EmptyState,
  ListCard,
  ListSeparator,
  QueryBoundary,
  Screen,
  Text,
} from '../../../components';
import {
  useBlockedParties,
  useUnblockParty,
} from '../../../modules/contacts/hooks';
import type { BlockedParty } from '../../../modules/contacts/types';
import { useActivePersona } from '../../../modules/personas/hooks';
import { ActivePersonaHeader } from '../../hub/components';
import { formatContactDetails } from '../formatContactDetails';
import { useStyles } from '../styles';
import { BlockForm } from './BlockForm';

const ICONS_BY_KIND = {
  number: Phone,
  senderName: MessageCircle,
  mailAddress: AtSign,
  mailDomain: Globe,
};

/** The entry as a user would type it. */
function formatEntry({ kind, value }: BlockedParty): string {
  if (kind === 'mailDomain') {
    return `@${value}`;
  }
  return kind === 'number' ? formatNumber(value) : value;
}

export function BlockedListScreen(): ReactElement {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const personaId = useActivePersona().id;
  const blockedQuery = useBlockedParties(personaId);
  const unblockParty = useUnblockParty(personaId);
  const [confirmation, setConfirmation] = useState({
    visible: false,
    name: '',
    party: '',
  });

  function renderEntry({ item: entry }: { item: BlockedParty }): ReactElement {
    const { contact, kind } = entry;
    const party = formatEntry(entry);
    const name = contact?.name ?? party;
    return (
      <ListCard
        title={name}
        subtitle={
          contact ? formatContactDetails(contact) : t(`blocked.kinds.${kind}`)
        }
        leading={<Avatar name={contact?.name} icon={ICONS_BY_KIND[kind]} />}
        trailing={
          <Text variant="labelStrong" tone="accent">
            {t('unblock.action')}
          </Text>
        }
        accessibilityLabel={t('unblock.label', { name })}
        onPress={() => setConfirmation({ visible: true, name, party })}
      />
    );
  }

  function renderEntries(entries: BlockedParty[]): ReactElement {
    return entries.length === 0 ? (
      <EmptyState
        illustration="messages"
        title={t('blocked.emptyTitle')}
        message={t('blocked.emptyMessage')}
      />
    ) : (
      <FlashList
        data={entries}
        keyExtractor={formatEntry}
        renderItem={renderEntry}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={styles.listContent}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  return (
    <Screen header={<ActivePersonaHeader title={t('blocked.title')} />}>
      <BlockForm />
      <QueryBoundary query={blockedQuery}>{renderEntries}</QueryBoundary>
      <ConfirmationSheet
        visible={confirmation.visible}
        icon={UserCheck}
        title={t('unblock.title', { name: confirmation.name })}
        message={t('unblock.message')}
        confirmLabel={t('unblock.action')}
        onConfirm={() => unblockParty.mutate(confirmation.party)}
        onClose={() => setConfirmation({ ...confirmation, visible: false })}
      />
    </Screen>
  );
}
