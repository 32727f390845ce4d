import BellOff from 'lucide-react-native/icons/bell-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../../components';
import { useUnsubscribe } from '../../../../modules/mail/hooks';
import type { Mail, MailContent } from '../../../../modules/mail/types';
import { showToast } from '../../../../services/toast';
import { createStyles } from '../../../../theme';

interface ContentActionsProps {
  mail: Mail;
  content: MailContent;
  hasRequestedImages: boolean;
  isLoadingImages: boolean;
  onLoadImages(): void;
}

export function ContentActions({
  mail,
  content,
  hasRequestedImages,
  isLoadingImages,
  onLoadImages,
}: ContentActionsProps): ReactElement | null {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const unsubscribe = useUnsubscribe(mail.id);
  const { mailto, oneClickUrl } = content.body.unsubscribe;
  // Unsubscribing from a forged mail would only confirm that the address is read.
  const canUnsubscribe =
    Boolean(mailto || oneClickUrl) &&
    mail.authentication !== 'forged' &&
    (unsubscribe.isIdle || unsubscribe.isError);
  const hasBlockedImages = content.blockedImageCount > 0;
  const imagesLabel = t(
    hasRequestedImages ? 'reader.retryImages' : 'reader.loadImages',
  );
  if (!canUnsubscribe && !hasBlockedImages) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {hasBlockedImages && (
        <Chip
          icon={ImageIcon}
          label={isLoadingImages ? t('reader.loadingImages') : imagesLabel}
          onPress={onLoadImages}
        />
      )}
      {canUnsubscribe && (
        <Chip
          icon={BellOff}
          label={t('actions.unsubscribe')}
          onPress={() =>
            unsubscribe.mutate(undefined, {
              onSuccess: () => showToast(t('toasts.unsubscribed')),
            })
          }
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
