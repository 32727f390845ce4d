import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState, Notice, QueryBoundary } from '../../../../components';
import {
  useMailContent,
  useSetMailsRead,
} from '../../../../modules/mail/hooks';
import type { Mail } from '../../../../modules/mail/types';
import { createStyles } from '../../../../theme';
import { TextSkeleton } from '../../components/TextSkeleton';
import { AttachmentList } from './AttachmentList';
import { ContentActions } from './ContentActions';
import { DeliveryFailureNotice } from './DeliveryFailureNotice';
import { MailBodyView } from './MailBodyView';
import { MailHeading } from './MailHeading';
import { ReplyBar } from './ReplyBar';

export function MailView({ mail }: { mail: Mail }): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const [loadsImages, setLoadsImages] = useState(false);
  const [wasUnread] = useState(!mail.isRead);
  const contentQuery = useMailContent(mail, loadsImages);
  const content = contentQuery.data;
  const isShown = content !== undefined;
  const { mutate: setMailsRead } = useSetMailsRead();

  useEffect(() => {
    if (wasUnread && isShown) {
      setMailsRead({ mailIds: [mail.id], isRead: true });
    }
  }, [isShown, mail.id, setMailsRead, wasUnread]);

  if (!mail.body) {
    return (
      <EmptyState
        illustration="error"
        title={t('reader.unreadableTitle')}
        message={t('reader.unreadableMessage')}
      />
    );
  }
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.details}
        contentContainerStyle={styles.detailsContent}
      >
        <MailHeading mail={mail} content={content} />
        {mail.authentication === 'forged' && (
          <Notice
            tone="danger"
            title={t('reader.forgedTitle')}
            message={t('reader.forgedMessage')}
          />
        )}
        {mail.deliveryStatus === 'failed' && (
          <DeliveryFailureNotice mail={mail} />
        )}
        {content && (
          <ContentActions
            mail={mail}
            content={content}
            hasRequestedImages={loadsImages}
            isLoadingImages={contentQuery.isFetching}
            onLoadImages={() =>
              loadsImages
                ? contentQuery.refetch({ cancelRefetch: false })
                : setLoadsImages(true)
            }
          />
        )}
      </ScrollView>
      <QueryBoundary query={contentQuery} skeleton={<TextSkeleton />}>
        {loadedContent => (
          <>
            <MailBodyView content={loadedContent} />
            <AttachmentList
              mailId={mail.id}
              attachments={loadedContent.body.attachments}
            />
            <ReplyBar mailId={mail.id} body={loadedContent.body} />
          </>
        )}
      </QueryBoundary>
    </>
  );
}

const useStyles = createStyles(({ colours, spacing }) => ({
  details: {
    flexGrow: 0,
    maxHeight: '50%',
    borderBottomWidth: 1,
    borderColor: colours.border.subtle,
  },
  detailsContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
