import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { QueryBoundary, Screen } from '../../../components';
import { useConversation } from '../../../modules/messages/hooks';
import type { MessageCursor } from '../../../modules/messages/types';
import { useVisibleTarget } from '../../../modules/notifications/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { ConnectionBanner } from '../../hub/components';
import { ConversationBody } from './components/ConversationBody';
import { ConversationHeader } from './components/ConversationHeader';
import { MessagesSkeleton } from './components/MessagesSkeleton';

export function ConversationScreen({
  navigation,
  route,
}: PersonaScreenProps<'Conversation'>): ReactElement {
  const { conversationId, target } = route.params;
  const conversationQuery = useConversation(conversationId);
  const setTarget = useCallback(
    (newTarget?: MessageCursor) => navigation.setParams({ target: newTarget }),
    [navigation],
  );
  useVisibleTarget({
    kind: 'message',
    personaId: useActivePersona().id,
    conversationId,
  });

  return (
    <Screen
      key={conversationId}
      background="surface"
      header={<ConversationHeader conversation={conversationQuery.data} />}
    >
      <ConnectionBanner />
      <QueryBoundary query={conversationQuery} skeleton={<MessagesSkeleton />}>
        {conversation => (
          <ConversationBody
            conversation={conversation}
            target={target}
            onTargetChange={setTarget}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
