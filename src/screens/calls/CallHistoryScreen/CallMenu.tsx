import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import BookUser from 'lucide-react-native/icons/book-user';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, ContextMenu } from '../../../components';
import type { ContextMenuItem } from '../../../components';
import { useCopyText } from '../../../hooks';
import {
  useAddressBook,
  useCallWarning,
  useDeleteCall,
} from '../../../modules/calls/hooks';
import type { CallEntry } from '../../../modules/calls/types';
import {
  useContactLookup,
  useIsBlocked,
  useUnblockParty,
} from '../../../modules/contacts/hooks';
import { useStartConversation } from '../../../modules/messages/hooks';
import type { PersonaNavigation } from '../../../navigation/types';
import { BlockConfirmation } from '../../contacts/components/BlockConfirmation';

interface CallMenuProps extends Omit<
  ComponentProps<typeof ContextMenu>,
  'items'
> {
  call: CallEntry;
}

export function CallMenu({ call, ...menuProps }: CallMenuProps): ReactElement {
  const { personaId } = call;
  const e164 = call.remoteE164 ?? '';
  const { t } = useTranslation(['calls', 'contacts', 'common']);
  const navigation = useNavigation<PersonaNavigation>();
  const [sheet, setSheet] = useState<'block' | 'delete' | 'warning' | null>(
    null,
  );
  const contact = useContactLookup(personaId)(e164);
  const isBlocked = useIsBlocked(personaId, e164);
  const addressBook = useAddressBook(menuProps.visible);
  const warning = useCallWarning('addressBook');
  const copyText = useCopyText();
  const deleteCall = useDeleteCall();
  const startConversation = useStartConversation(personaId);
  const unblockParty = useUnblockParty(personaId);
  const closeSheet = (): void => setSheet(null);
  const saveContact = (): void =>
    addressBook.saveContact({ e164, name: contact?.name ?? '' });

  const numberItems: (ContextMenuItem | false)[] = [
    !isBlocked && {
      icon: MessageCircle,
      label: t('history.message'),
      onPress: () =>
        startConversation.mutate(e164, {
          onSuccess: ({ id }) =>
            navigation.navigate('Conversation', { conversationId: id }),
        }),
    },
    {
      icon: Copy,
      label: t('contacts:actions.copyNumber'),
      onPress: () => copyText(e164),
    },
    !contact && {
      icon: UserPlus,
      label: t('history.addContact'),
      onPress: () => navigation.navigate('ContactForm', { number: e164 }),
    },
    addressBook.isAvailable && {
      icon: BookUser,
      label: t('history.saveToContacts'),
      onPress: () => (warning.isDue ? setSheet('warning') : saveContact()),
    },
    {
      icon: Ban,
      label: t(isBlocked ? 'contacts:unblock.action' : 'contacts:block.action'),
      destructive: !isBlocked,
      onPress: () =>
        isBlocked ? unblockParty.mutate(e164) : setSheet('block'),
    },
  ];
  const deleteItem: ContextMenuItem = {
    icon: Trash,
    label: t('common:delete'),
    destructive: true,
    onPress: () =>
      call.voicemailSeconds === null
        ? deleteCall.mutate(call.id)
        : setSheet('delete'),
  };

  return (
    <>
      <ContextMenu
        {...menuProps}
        items={[
          ...(e164 ? numberItems.filter(item => item !== false) : []),
          deleteItem,
        ]}
      />
      <BlockConfirmation
        visible={sheet === 'block'}
        party={e164}
        lineId={call.remoteLineId}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        visible={sheet === 'warning'}
        icon={EyeOff}
        title={t('warning.title')}
        message={t('warning.addressBook')}
        confirmLabel={t('common:continue')}
        onConfirm={() => {
          warning.acknowledge();
          saveContact();
        }}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        visible={sheet === 'delete'}
        icon={Trash}
        title={t('history.deleteTitle')}
        message={t('history.deleteMessage')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() => deleteCall.mutate(call.id)}
        onClose={closeSheet}
      />
    </>
  );
}
