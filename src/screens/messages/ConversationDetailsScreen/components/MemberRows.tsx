import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../../../common/dialling';
import { MAX_GROUP_MEMBERS } from '../../../../../common/limits';
import {
  Avatar,
  ContextMenu,
  Icon,
  ListCard,
  SectionTitle,
  SettingsRow,
} from '../../../../components';
import type {
  Conversation,
  ConversationMember,
} from '../../../../modules/messages/types';
import type { PersonaNavigation } from '../../../../navigation/types';
import { useFormatContext } from '../../hooks/useFormatContext';
import { useMemberActions } from '../../hooks/useMemberActions';

interface MemberProps {
  conversation: Conversation;
  member: ConversationMember;
}

function PeerActionRows({ conversation, member }: MemberProps): ReactElement {
  const { actions, confirmations } = useMemberActions(conversation, member);
  return (
    <>
      {actions.map(action => (
        <SettingsRow key={action.label} {...action} />
      ))}
      {confirmations}
    </>
  );
}

function MemberCard({ conversation, member }: MemberProps): ReactElement {
  const name = useFormatContext().getName(member.party);
  const number = formatNumber(member.party);
  const { actions, confirmations } = useMemberActions(conversation, member);
  const [menu, setMenu] = useState({ visible: false, anchor: { x: 0, y: 0 } });
  return (
    <>
      <ListCard
        title={name}
        subtitle={name === number ? undefined : number}
        leading={<Avatar name={name} />}
        trailing={<Icon icon={EllipsisVertical} size={20} tone="muted" />}
        onPress={({ nativeEvent: { pageX, pageY } }) =>
          setMenu({ visible: true, anchor: { x: pageX, y: pageY } })
        }
      />
      <ContextMenu
        {...menu}
        items={actions}
        onClose={() => setMenu({ ...menu, visible: false })}
      />
      {confirmations}
    </>
  );
}

export function MemberRows({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('messages');
  const navigation = useNavigation<PersonaNavigation>();
  const { id, isGroup, members, closedReason } = conversation;
  if (!isGroup) {
    return <PeerActionRows conversation={conversation} member={members[0]} />;
  }
  return (
    <>
      <SectionTitle>
        {t(closedReason ? 'details.members' : 'details.membersWithYou', {
          count: members.length,
        })}
      </SectionTitle>
      {!closedReason && members.length + 1 < MAX_GROUP_MEMBERS && (
        <SettingsRow
          icon={UserPlus}
          label={t('addMembers.title')}
          onPress={() =>
            navigation.navigate('AddMembers', { conversationId: id })
          }
        />
      )}
      {members.map(member => (
        <MemberCard
          key={member.party}
          conversation={conversation}
          member={member}
        />
      ))}
    </>
  );
}
