import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { isFullNumber } from '../../../../common/dialling';
import { ConfirmationSheet } from '../../../components';
import type { ContextMenuItem } from '../../../components';
import {
  useContactLookup,
  useIsBlocked,
  useUnblockParty,
} from '../../../modules/contacts/hooks';
import { useRemoveMember } from '../../../modules/messages/hooks';
import type {
  Conversation,
  ConversationMember,
} from '../../../modules/messages/types';
import type { PersonaNavigation } from '../../../navigation/types';
import { BlockConfirmation } from '../../contacts/components/BlockConfirmation';
import { useFormatContext } from './useFormatContext';

/** What can be done about one member. The caller renders `confirmations`. */
export function useMemberActions(
  { id, personaId, ownLineId, isGroup, closedReason }: Conversation,
  { party, lineId }: ConversationMember,
): { actions: ContextMenuItem[]; confirmations: ReactElement } {
  const { t, getName } = useFormatContext();
  const navigation = useNavigation<PersonaNavigation>();
  const contact = useContactLookup(personaId)(party);
  const isBlocked = useIsBlocked(personaId, party);
  const unblockParty = useUnblockParty(personaId);
  const removeMember = useRemoveMember(id);
  const [confirmation, setConfirmation] = useState<'block' | 'remove' | null>(
    null,
  );
  const closeConfirmation = (): void => setConfirmation(null);

  const actions: ContextMenuItem[] = [];
  if (lineId && closedReason !== 'ownNumberChanged') {
    actions.push({
      icon: ShieldCheck,
      label: t('safety.title'),
      onPress: () =>
        navigation.navigate('SafetyNumber', { ownLineId, lineId, party }),
    });
  }
  if (isFullNumber(party)) {
    actions.push({
      icon: UserRound,
      label: t(contact ? 'details.editContact' : 'details.addContact'),
      onPress: () =>
        navigation.navigate(
          'ContactForm',
          contact ? { contactId: contact.id } : { number: party },
        ),
    });
  }
  actions.push(
    isBlocked
      ? {
          icon: Ban,
          label: t('blocked.unblock'),
          onPress: () => unblockParty.mutate(party),
        }
      : {
          icon: Ban,
          label: t('request.block'),
          destructive: true,
          onPress: () => setConfirmation('block'),
        },
  );
  if (isGroup && lineId && !closedReason) {
    actions.push({
      icon: UserMinus,
      label: t('removal.action'),
      destructive: true,
      onPress: () => setConfirmation('remove'),
    });
  }

  return {
    actions,
    confirmations: (
      <>
        <BlockConfirmation
          visible={confirmation === 'block'}
          party={party}
          lineId={lineId}
          onClose={closeConfirmation}
        />
        {lineId && (
          <ConfirmationSheet
            visible={confirmation === 'remove'}
            icon={UserMinus}
            title={t('removal.title', { name: getName(party) })}
            message={t('removal.message')}
            confirmLabel={t('removal.confirm')}
            destructive
            onConfirm={() => removeMember.mutate(lineId)}
            onClose={closeConfirmation}
          />
        )}
      </>
    ),
  };
}
