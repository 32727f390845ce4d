import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  SettingsRow,
  TextField,
} from '../../../../components';
import { useRenameGroup } from '../../../../modules/messages/hooks';
import { MAX_GROUP_TITLE_LENGTH } from '../../../../modules/messages/types';
import type { Conversation } from '../../../../modules/messages/types';

export function GroupNameRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const renameGroup = useRenameGroup(conversation.id);
  const storedTitle = conversation.title ?? '';
  const [editedTitle, setEditedTitle] = useState<string | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const title = editedTitle ?? storedTitle;

  function saveTitle(): void {
    setIsOpen(false);
    renameGroup.mutate(title, { onSuccess: () => setEditedTitle(null) });
  }

  return (
    <>
      <SettingsRow
        icon={Pencil}
        label={t('details.rename')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('details.rename')}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          label={t('details.groupName')}
          hint={t(
            conversation.transport === 'plain'
              ? 'details.localNameHint'
              : 'details.sharedNameHint',
          )}
          value={title}
          onChangeText={setEditedTitle}
          maxLength={MAX_GROUP_TITLE_LENGTH}
        />
        <Button
          label={t('common:save')}
          disabled={title.trim() === storedTitle}
          onPress={saveTitle}
        />
      </BottomSheet>
    </>
  );
}
