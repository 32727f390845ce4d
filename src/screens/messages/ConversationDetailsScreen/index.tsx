import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNumber, isFullNumber } from '../../../../common/dialling';
import { QueryBoundary, Screen, Text } from '../../../components';
import { useConversation } from '../../../modules/messages/hooks';
import type { Conversation } from '../../../modules/messages/types';
import type { PersonaScreenProps } from '../../../navigation/types';
import { ActivePersonaHeader, ConnectionBanner } from '../../hub/components';
import { ConversationAvatar } from '../components/ConversationAvatar';
import { formatTitle } from '../formatting';
import { useFormatContext } from '../hooks/useFormatContext';
import { ConversationActionRows } from './components/ConversationActionRows';
import { GroupNameRow } from './components/GroupNameRow';
import { MemberRows } from './components/MemberRows';
import { TimerRow } from './components/TimerRow';
import { useStyles } from './styles';

export function ConversationDetailsScreen({
  route,
}: PersonaScreenProps<'ConversationDetails'>): ReactElement {
  const context = useFormatContext();
  const styles = useStyles();
  const query = useConversation(route.params.conversationId);

  function renderDetails(conversation: Conversation): ReactElement {
    const { closedReason, isGroup, members, transport } = conversation;
    const title = formatTitle(conversation, context);
    const number =
      !isGroup &&
      isFullNumber(members[0].party) &&
      formatNumber(members[0].party);
    return (
      <View style={styles.rows}>
        <View style={styles.summary}>
          <ConversationAvatar conversation={conversation} size={80} />
          <Text variant="heading3" align="center" numberOfLines={3}>
            {title}
          </Text>
          {number && number !== title && (
            <Text selectable tabular align="center">
              {number}
            </Text>
          )}
          {transport && (
            <Text variant="label" align="center">
              {context.t(`details.${transport}`)}
            </Text>
          )}
        </View>
        {isGroup && transport && !closedReason && (
          <GroupNameRow conversation={conversation} />
        )}
        {transport === 'encrypted' && !closedReason && (
          <TimerRow conversation={conversation} />
        )}
        <MemberRows conversation={conversation} />
        <ConversationActionRows conversation={conversation} />
      </View>
    );
  }

  return (
    <Screen
      scroll
      gutter="list"
      header={
        <>
          <ActivePersonaHeader title={context.t('details.title')} />
          <ConnectionBanner />
        </>
      }
    >
      <QueryBoundary query={query}>{renderDetails}</QueryBoundary>
    </Screen>
  );
}
