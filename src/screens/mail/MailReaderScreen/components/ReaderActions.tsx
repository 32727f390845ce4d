import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MailIcon from 'lucide-react-native/icons/mail';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContextMenu, IconButton } from '../../../../components';
import type { ContextMenuItem } from '../../../../components';
import { useAnchoredMenu } from '../../../../hooks';
import {
  useContactLookup,
  useIsBlocked,
  useUnblockParty,
} from '../../../../modules/contacts/hooks';
import {
  useDeleteMails,
  useMoveMails,
  useSetMailsRead,
} from '../../../../modules/mail/hooks';
import type { Mail } from '../../../../modules/mail/types';
import type { PersonaNavigation } from '../../../../navigation/types';
import { BlockConfirmation } from '../../../contacts/components/BlockConfirmation';
import { DeleteConfirmation } from '../../components/DeleteConfirmation';
import { useMoveWithUndo } from '../../hooks/useMoveWithUndo';

export function ReaderActions({ mail }: { mail: Mail }): ReactElement {
  const { t } = useTranslation('mail');
  const navigation = useNavigation<PersonaNavigation>();
  const { menuProps, openMenu } = useAnchoredMenu();
  const { address } = mail.from;
  const domain = address.slice(address.lastIndexOf('@'));
  const [partyToBlock, setPartyToBlock] = useState(address);
  const [confirmation, setConfirmation] = useState<'block' | 'delete' | null>(
    null,
  );
  const isSenderBlocked = useIsBlocked(mail.personaId, address);
  const isDomainBlocked = useIsBlocked(mail.personaId, domain);
  const contact = useContactLookup(mail.personaId)(address.toLowerCase());
  const unblockParty = useUnblockParty(mail.personaId);
  const moveMails = useMoveMails();
  const moveWithUndo = useMoveWithUndo();
  const setMailsRead = useSetMailsRead();
  const deleteMails = useDeleteMails();
  const mailIds = [mail.id];
  const isTrashed = mail.folder === 'trash';
  const isReceived = mail.deliveryStatus === null;
  const hasSender = isReceived && address.includes('@');

  const closeAfter = (action: () => void) => (): void => {
    action();
    navigation.goBack();
  };

  function toggleBlock(party: string, isBlocked: boolean): void {
    if (!isBlocked) {
      setPartyToBlock(party);
      setConfirmation('block');
      return;
    }
    unblockParty.mutate(party);
    if (mail.folder === 'blocked') {
      moveWithUndo([mail], 'origin');
    }
  }

  const restoreAction = {
    icon: ArchiveRestore,
    label: t('actions.restore'),
    onPress: closeAfter(() => moveWithUndo([mail], 'origin')),
  };
  const trashAction = {
    icon: Trash,
    label: t('actions.trash'),
    onPress: closeAfter(() => moveWithUndo([mail], 'trash')),
  };
  const items: (ContextMenuItem | false)[] = [
    isReceived
      ? {
          icon: MailIcon,
          label: t('actions.markUnread'),
          onPress: closeAfter(() =>
            setMailsRead.mutate({ mailIds, isRead: false }),
          ),
        }
      : {
          icon: PenLine,
          label: t('actions.copy'),
          onPress: () =>
            navigation.navigate('MailComposer', {
              source: { kind: 'copy', mailId: mail.id },
            }),
        },
    mail.folder === 'blocked' && restoreAction,
    hasSender &&
      !contact && {
        icon: UserPlus,
        label: t('actions.addContact'),
        onPress: () =>
          navigation.navigate('ContactForm', {
            name: mail.from.name,
            email: address,
          }),
      },
    hasSender &&
      !isDomainBlocked && {
        icon: Ban,
        label: t(
          isSenderBlocked ? 'actions.unblockSender' : 'actions.blockSender',
        ),
        destructive: !isSenderBlocked,
        onPress: () => toggleBlock(address, isSenderBlocked),
      },
    hasSender && {
      icon: Ban,
      label: t(
        isDomainBlocked ? 'actions.unblockDomain' : 'actions.blockDomain',
        { domain },
      ),
      destructive: !isDomainBlocked,
      onPress: () => toggleBlock(domain, isDomainBlocked),
    },
    isTrashed && {
      icon: Trash,
      label: t('actions.deleteForever'),
      destructive: true,
      onPress: () => setConfirmation('delete'),
    },
  ];

  return (
    <>
      <IconButton {...(isTrashed ? restoreAction : trashAction)} />
      <IconButton
        icon={Ellipsis}
        label={t('actions.more')}
        onPress={openMenu}
      />
      <ContextMenu
        {...menuProps}
        items={items.filter(item => item !== false)}
      />
      <BlockConfirmation
        visible={confirmation === 'block'}
        party={partyToBlock}
        onBlocked={closeAfter(() =>
          moveMails.mutate({ mailIds, target: 'blocked' }),
        )}
        onClose={() => setConfirmation(null)}
      />
      <DeleteConfirmation
        visible={confirmation === 'delete'}
        title={t('deletion.title', { count: 1 })}
        onConfirm={closeAfter(() => deleteMails.mutate(mailIds))}
        onClose={() => setConfirmation(null)}
      />
    </>
  );
}
