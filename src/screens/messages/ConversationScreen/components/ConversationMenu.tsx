import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ConfirmationSheet,
  ContextMenu,
  IconButton,
} from '../../../../components';
import { useDeleteConversation } from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';

interface ConversationMenuProps {
  conversation: Conversation;
}

const MENU_TOP_OFFSET = 56;

export function ConversationMenu({
  conversation,
}: ConversationMenuProps): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const deleteConversation = useDeleteConversation(conversation.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('conversation.options')}
        variant="plain"
        onPress={() => setIsMenuOpen(true)}
      />
      <ContextMenu
        visible={isMenuOpen}
        anchor={{ x: width, y: insets.top + MENU_TOP_OFFSET }}
        items={[
          {
            label: t('deletion.action'),
            icon: Trash,
            destructive: true,
            onPress: () => setIsConfirmingDeletion(true),
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
      <ConfirmationSheet
        visible={isConfirmingDeletion}
        icon={Trash}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={() =>
          deleteConversation.mutate(undefined, {
            onSuccess: () => navigation.goBack(),
          })
        }
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </>
  );
}
