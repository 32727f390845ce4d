import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { formatNumber, isFullNumber } from '../../../../../common/dialling';
import { IconButton, PersonaHeader } from '../../../../components';
import type { Conversation } from '../../../../modules/messages/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import type { PersonaNavigation } from '../../../../navigation/types';
import { CallButton } from '../../../calls/components/CallButton';
import { formatTitle } from '../../formatting';
import { useFormatContext } from '../../hooks/useFormatContext';

interface ConversationHeaderProps {
  conversation: Conversation | undefined;
}

const isCallable = ({
  isGroup,
  closedReason,
  members,
}: Conversation): boolean =>
  !isGroup && !closedReason && isFullNumber(members[0].party);

export function ConversationHeader({
  conversation,
}: ConversationHeaderProps): ReactElement {
  const navigation = useNavigation<PersonaNavigation>();
  const context = useFormatContext();
  const { name, number } = useActivePersona();
  const usesCurrentNumber =
    number !== null && number.lineId === conversation?.ownLineId;
  const title = conversation ? formatTitle(conversation, context) : '';
  return (
    <PersonaHeader
      title={title}
      isNumberTitle={!conversation?.isGroup && title.startsWith('+')}
      personaName={name}
      personaNumber={usesCurrentNumber ? formatNumber(number.e164) : undefined}
      onBack={navigation.goBack}
      actions={
        conversation && (
          <>
            {isCallable(conversation) && (
              <CallButton e164={conversation.members[0].party} />
            )}
            <IconButton
              icon={Info}
              label={context.t('conversation.details')}
              onPress={() =>
                navigation.navigate('ConversationDetails', {
                  conversationId: conversation.id,
                })
              }
            />
          </>
        )
      }
    />
  );
}
