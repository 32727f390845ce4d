import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Icon, SelectionMark, Text } from '../../../../components';
import type { Mail } from '../../../../modules/mail/types';
import { createStyles, fonts } from '../../../../theme';
import { formatListTimestamp } from '../../../../utils';
import { formatAddresses } from '../../formatParties';
import { useSenderName } from '../../hooks/useSenderName';

interface MailSummaryProps {
  mail: Mail;
  isSelected: boolean | undefined;
}

function DateOrStatus({
  mail: { deliveryStatus, isRead, receivedAt },
}: {
  mail: Mail;
}): ReactElement {
  const { t } = useTranslation('mail');
  if (deliveryStatus === 'failed') {
    return (
      <Text variant="metaStrong" tone="danger">
        {t('summary.failed')}
      </Text>
    );
  }
  return (
    <Text variant="meta" tone={isRead ? 'muted' : 'accent'}>
      {deliveryStatus === 'sending'
        ? t('summary.sending')
        : formatListTimestamp(receivedAt)}
    </Text>
  );
}

export function MailSummary({
  mail,
  isSelected,
}: MailSummaryProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const senderName = useSenderName(mail);
  const party = mail.deliveryStatus
    ? formatAddresses(mail.to)
    : senderName || mail.from.address;
  return (
    <View style={styles.summary}>
      {isSelected === undefined ? (
        <Avatar name={party} />
      ) : (
        <SelectionMark isSelected={isSelected} />
      )}
      <View style={styles.fill}>
        <View style={styles.line}>
          {!mail.isRead && (
            <View
              role="img"
              aria-label={t('summary.unread')}
              style={styles.unreadDot}
            />
          )}
          <Text
            variant="row"
            numberOfLines={1}
            style={[styles.fill, !mail.isRead && styles.unreadText]}
          >
            {mail.deliveryStatus
              ? t('summary.to', { addresses: party })
              : party || t('summary.unknownSender')}
          </Text>
          <DateOrStatus mail={mail} />
        </View>
        <View style={styles.line}>
          <Text
            variant={mail.isRead ? 'label' : 'labelStrong'}
            numberOfLines={1}
            style={styles.fill}
          >
            {mail.subject || t('summary.noSubject')}
          </Text>
          {mail.authentication === 'forged' && (
            <View role="img" aria-label={t('reader.forgedTitle')}>
              <Icon icon={TriangleAlert} size={16} tone="danger" />
            </View>
          )}
          {mail.isEndToEnd && (
            <View role="img" aria-label={t('reader.endToEnd')}>
              <Icon icon={Lock} size={14} tone="muted" />
            </View>
          )}
          {mail.attachmentCount > 0 && (
            <View role="img" aria-label={t('summary.hasAttachments')}>
              <Icon icon={Paperclip} size={14} tone="muted" />
            </View>
          )}
        </View>
        {mail.preview ? (
          <Text variant="label" tone="muted" numberOfLines={1}>
            {mail.preview}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours, radii }) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 15,
  },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colours.text.accent,
  },
  unreadText: { fontFamily: fonts.bold },
}));
