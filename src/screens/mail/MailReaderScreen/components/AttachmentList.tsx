import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import {
  ContextMenu,
  IconButton,
  IconTile,
  Text,
  Touchable,
} from '../../../../components';
import { useAnchoredMenu } from '../../../../hooks';
import { useAttachmentAction } from '../../../../modules/mail/hooks';
import type { MailAttachment } from '../../../../modules/mail/types';
import { showToast } from '../../../../services/toast';
import { createStyles, useTheme } from '../../../../theme';
import { formatByteSize } from '../../../../utils';

interface AttachmentListProps {
  mailId: string;
  attachments: MailAttachment[];
}

interface AttachmentTileProps {
  mailId: string;
  attachment: MailAttachment;
}

/** For the content types that mail programs often attach without a file name. */
const LABEL_KEYS = new Map<string, 'invitation' | 'mail'>([
  ['text/calendar', 'invitation'],
  ['message/rfc822', 'mail'],
]);

function AttachmentTile({
  mailId,
  attachment,
}: AttachmentTileProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const { colours } = useTheme();
  const { isPending, mutate } = useAttachmentAction(mailId, attachment);
  const { menuProps, openMenu } = useAnchoredMenu();
  const name =
    attachment.filename ||
    t(`attachment.${LABEL_KEYS.get(attachment.contentType) ?? 'unnamed'}`);
  const saveFile = (): void =>
    mutate('saveFile', {
      onSuccess: isSaved => isSaved && showToast(t('toasts.saved')),
    });
  return (
    <View style={styles.tile}>
      <Touchable
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => mutate('openFile')}
        style={styles.file}
      >
        {isPending ? (
          <ActivityIndicator
            color={colours.text.accent}
            style={styles.spinner}
          />
        ) : (
          <IconTile
            icon={
              attachment.contentType.startsWith('image/') ? ImageIcon : FileText
            }
          />
        )}
        <View style={styles.texts}>
          <Text variant="labelStrong" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="meta" tone="muted">
            {formatByteSize(attachment.sizeBytes)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        variant="plain"
        size={44}
        disabled={isPending}
        label={t('attachment.options', { name })}
        onPress={openMenu}
      />
      <ContextMenu
        {...menuProps}
        items={[
          { icon: Download, label: t('attachment.save'), onPress: saveFile },
          {
            icon: Share,
            label: t('attachment.share'),
            onPress: () => mutate('shareFile'),
          },
        ]}
      />
    </View>
  );
}

/** Inline images come last, so that they can be saved without hiding the real attachments. */
export function AttachmentList({
  mailId,
  attachments,
}: AttachmentListProps): ReactElement | null {
  const styles = useStyles();
  if (attachments.length === 0) {
    return null;
  }
  const sortedAttachments = [...attachments].sort(
    (first, second) => Number(first.isInline) - Number(second.isInline),
  );
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.list}
      >
        {sortedAttachments.map(attachment => (
          <AttachmentTile
            key={attachment.index}
            mailId={mailId}
            attachment={attachment}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  list: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.menu,
    borderWidth: 1,
    borderColor: colours.border.subtle,
  },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingStart: 12,
  },
  spinner: { width: 32 },
  texts: { maxWidth: 160 },
}));
