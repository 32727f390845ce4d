import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components';
import { useLeaveGroup } from '../../../modules/messages/hooks';
import type { Conversation } from '../../../modules/messages/types';

interface LeaveConfirmationProps {
  conversationId: string;
  visible: boolean;
  onClose(): void;
}

export const canLeaveGroup = ({
  isGroup,
  transport,
  closedReason,
}: Conversation): boolean =>
  isGroup && transport === 'encrypted' && !closedReason;

export function LeaveConfirmation({
  conversationId,
  ...overlayProps
}: LeaveConfirmationProps): ReactElement {
  const { t } = useTranslation('messages');
  const leaveGroup = useLeaveGroup(conversationId);
  return (
    <ConfirmationSheet
      {...overlayProps}
      icon={LogOut}
      title={t('leave.title')}
      message={t('leave.message')}
      confirmLabel={t('leave.confirm')}
      destructive
      onConfirm={() => leaveGroup.mutate()}
    />
  );
}
