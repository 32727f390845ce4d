import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, ContextMenu } from '../../../components';
import { useCopyText } from '../../../hooks';
import {
  useDeleteContact,
  useIsBlocked,
  useUnblockParty,
} from '../../../modules/contacts/hooks';
import type { Contact } from '../../../modules/contacts/types';
import { useStartConversation } from '../../../modules/messages/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../navigation/types';
import { showToast } from '../../../services/toast';
import { useDial } from '../../calls/hooks';
import { BlockConfirmation } from '../components/BlockConfirmation';

type ContextMenuProps = ComponentProps<typeof ContextMenu>;

interface ContactMenuProps extends Omit<ContextMenuProps, 'items'> {
  contact: Contact;
}

export function ContactMenu({
  contact,
  ...menuProps
}: ContactMenuProps): ReactElement {
  const { id, personaId, name, e164, email } = contact;
  const party = e164 ?? email ?? '';
  const { t } = useTranslation(['contacts', 'common']);
  const navigation = useNavigation<PersonaNavigation>();
  const [confirmation, setConfirmation] = useState<'block' | 'delete' | null>(
    null,
  );
  const isBlocked = useIsBlocked(personaId, party);
  const persona = useActivePersona();
  const dial = useDial();
  const copyText = useCopyText();
  const startConversation = useStartConversation(personaId);
  const unblockParty = useUnblockParty(personaId);
  const deleteContact = useDeleteContact(() => showToast(t('delete.done')));

  const items: ContextMenuProps['items'][number][] = [];
  if (e164 && persona.number && !isBlocked) {
    items.push(
      {
        icon: MessageCircle,
        label: t('actions.message'),
        onPress: () =>
          startConversation.mutate(e164, {
            onSuccess: conversation =>
              navigation.navigate('Conversation', {
                conversationId: conversation.id,
              }),
          }),
      },
      {
        icon: Phone,
        label: t('actions.call'),
        onPress: () => dial.mutate({ personaId, input: e164 }),
      },
    );
  }
  if (email && persona.address && !isBlocked) {
    items.push({
      icon: Mail,
      label: t('actions.email'),
      onPress: () =>
        navigation.navigate('MailComposer', {
          source: { kind: 'new', to: email },
        }),
    });
  }
  if (e164) {
    items.push({
      icon: Copy,
      label: t('actions.copyNumber'),
      onPress: () => copyText(e164),
    });
  }
  if (email) {
    items.push({
      icon: Copy,
      label: t('actions.copyEmail'),
      onPress: () => copyText(email),
    });
  }
  items.push(
    {
      icon: Pencil,
      label: t('common:edit'),
      onPress: () => navigation.navigate('ContactForm', { contactId: id }),
    },
    isBlocked
      ? {
          icon: Ban,
          label: t('unblock.action'),
          onPress: () => unblockParty.mutate(party),
        }
      : {
          icon: Ban,
          label: t('block.action'),
          destructive: true,
          onPress: () => setConfirmation('block'),
        },
    {
      icon: Trash,
      label: t('common:delete'),
      destructive: true,
      onPress: () => setConfirmation('delete'),
    },
  );

  return (
    <>
      <ContextMenu {...menuProps} items={items} />
      <BlockConfirmation
        visible={confirmation === 'block'}
        party={party}
        onClose={() => setConfirmation(null)}
      />
      <ConfirmationSheet
        visible={confirmation === 'delete'}
        icon={Trash}
        title={t('delete.title', { name })}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() => deleteContact.mutate(id)}
        onClose={() => setConfirmation(null)}
      />
    </>
  );
}
