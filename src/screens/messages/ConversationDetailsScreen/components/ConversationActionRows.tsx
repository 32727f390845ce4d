import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SettingsRow } from '../../../../components';
import { useClient } from '../../../../hooks';
import { useExportConversation } from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';
import type { PersonaNavigation } from '../../../../navigation/types';
import { showToast } from '../../../../services/toast';
import { DeletionConfirmation } from '../../components/DeletionConfirmation';
import {
  canLeaveGroup,
  LeaveConfirmation,
} from '../../components/LeaveConfirmation';
import { useFormatContext } from '../../hooks/useFormatContext';
import { formatTranscript } from '../formatTranscript';
import { useStyles } from '../styles';

export function ConversationActionRows({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const context = useFormatContext();
  const { clock } = useClient();
  const navigation = useNavigation<PersonaNavigation>();
  const exportConversation = useExportConversation(conversation, messages =>
    formatTranscript(conversation, messages, context, clock.now()),
  );
  const [confirmation, setConfirmation] = useState<'leave' | 'delete' | null>(
    null,
  );

  function reportExport(isSaved: boolean): void {
    if (isSaved) {
      showToast(t('export.done'));
    }
  }

  return (
    <View style={styles.section}>
      <SettingsRow
        icon={Download}
        label={t('export.action')}
        disabled={exportConversation.isPending}
        onPress={() =>
          exportConversation.mutate(undefined, { onSuccess: reportExport })
        }
      />
      {canLeaveGroup(conversation) && (
        <SettingsRow
          icon={LogOut}
          label={t('leave.action')}
          destructive
          onPress={() => setConfirmation('leave')}
        />
      )}
      <SettingsRow
        icon={Trash}
        label={t('deletion.action')}
        destructive
        onPress={() => setConfirmation('delete')}
      />
      <LeaveConfirmation
        conversationId={conversation.id}
        visible={confirmation === 'leave'}
        onClose={() => setConfirmation(null)}
      />
      <DeletionConfirmation
        conversation={conversation}
        visible={confirmation === 'delete'}
        onDeleted={() => navigation.popTo('Hub')}
        onClose={() => setConfirmation(null)}
      />
    </View>
  );
}
