import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text, Touchable } from '../../../../components';
import type { Mail, MailContent } from '../../../../modules/mail/types';
import { createStyles } from '../../../../theme';
import { formatDateTime, formatListTimestamp } from '../../../../utils';
import { EncryptionMark, Mark } from '../../components/Marks';
import { formatAddresses } from '../../formatParties';
import { useSenderName } from '../../hooks/useSenderName';

interface MailHeadingProps {
  mail: Mail;
  content: MailContent | undefined;
}

/** A tap shows the subject, the recipients and the date in full. The sender's address is never cut. */
export function MailHeading({ mail, content }: MailHeadingProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const name = useSenderName(mail);
  const { address } = mail.from;
  const recipients = {
    to: content?.body.to ?? mail.to,
    cc: content?.body.cc ?? [],
  };
  const trackerCount = content?.trackerCount ?? 0;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.heading}
    >
      <Text variant="subhead" numberOfLines={isExpanded ? undefined : 2}>
        {mail.subject || t('summary.noSubject')}
      </Text>
      <View style={styles.sender}>
        <Avatar name={name || address} />
        <View style={styles.fill}>
          <View style={styles.line}>
            <Text
              variant="row"
              numberOfLines={isExpanded || !name ? undefined : 1}
              style={styles.fill}
            >
              {name || address || t('summary.unknownSender')}
            </Text>
            <Text variant="meta" tone="muted">
              {mail.deliveryStatus === 'sending'
                ? t('summary.sending')
                : formatListTimestamp(mail.receivedAt)}
            </Text>
          </View>
          {name ? <Text variant="meta">{address}</Text> : null}
          {(['to', 'cc'] as const)
            .filter(field => recipients[field].length > 0)
            .map(field => (
              <Text
                key={field}
                variant="meta"
                tone="muted"
                numberOfLines={isExpanded ? undefined : 1}
              >
                {t(`summary.${field}`, {
                  addresses: formatAddresses(recipients[field]),
                })}
              </Text>
            ))}
          {isExpanded && (
            <Text variant="meta" tone="muted">
              {formatDateTime(mail.receivedAt)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.marks}>
        <EncryptionMark isEndToEnd={mail.isEndToEnd} />
        {trackerCount > 0 && (
          <Mark
            icon={ShieldCheck}
            label={t('reader.trackers', { count: trackerCount })}
            tone="accent"
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: spacing.sm },
  sender: { flexDirection: 'row', gap: 12 },
  fill: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  marks: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
}));
