import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../../common/errors';
import { Button, ConfirmationSheet, Screen } from '../../../components';
import {
  useAddMembers,
  useConversation,
  useStartGroup,
} from '../../../modules/messages/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { showErrorToast } from '../../../services/toast';
import { getErrorMessage } from '../../../utils';
import { ActivePersonaHeader } from '../../hub/components';
import { RecipientsField } from '../components/RecipientsField';
import { useRecipients } from '../hooks/useRecipients';

export function AddMembersScreen({
  navigation,
  route,
}: PersonaScreenProps<'AddMembers'>): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation('messages');
  const conversation = useConversation(conversationId).data;
  const members = conversation?.members.map(({ party }) => party) ?? [];
  const recipients = useRecipients(members);
  const addMembers = useAddMembers(conversationId);
  const startGroup = useStartGroup(useActivePersona().id);
  const [isConfirmingPlain, setIsConfirmingPlain] = useState(false);
  const isPlain = conversation?.transport === 'plain';

  function submitNumbers(): void {
    if (isPlain) {
      setIsConfirmingPlain(true);
      return;
    }
    addMembers.mutate(recipients.numbers, {
      onSuccess: () => navigation.goBack(),
      onError: error =>
        getErrorCode(error) === 'NOT_AN_APP_USER'
          ? setIsConfirmingPlain(true)
          : showErrorToast(getErrorMessage(error)),
    });
  }

  function startPlainGroup(): void {
    startGroup.mutate(
      { numbers: [...members, ...recipients.numbers] },
      {
        onSuccess: ({ id }) =>
          navigation.popTo('Conversation', { conversationId: id }),
      },
    );
  }

  return (
    <Screen
      scroll
      gutter="form"
      header={<ActivePersonaHeader title={t('addMembers.title')} />}
      footer={
        <Button
          label={t('addMembers.confirm')}
          disabled={!conversation || !recipients.isValid}
          loading={addMembers.isPending || startGroup.isPending}
          onPress={submitNumbers}
        />
      }
    >
      <RecipientsField recipients={recipients} excluded={members} />
      <ConfirmationSheet
        visible={isConfirmingPlain}
        icon={LockOpen}
        title={t('addMembers.plainTitle')}
        message={t(
          isPlain ? 'addMembers.plainMessage' : 'addMembers.outsiderMessage',
        )}
        confirmLabel={t('addMembers.plainConfirm')}
        onConfirm={startPlainGroup}
        onClose={() => setIsConfirmingPlain(false)}
      />
    </Screen>
  );
}
