import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Icon,
  Notice,
  ProgressMeter,
  Text,
  Touchable,
} from '../../../../components';
import { useCopyText } from '../../../../hooks';
import { useMailStorage } from '../../../../modules/mail/hooks';
import { STORAGE_WARNING_RATIO } from '../../../../modules/mail/types';
import type { MailStorage } from '../../../../modules/mail/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { createStyles } from '../../../../theme';
import type { StatusTone } from '../../../../theme';
import { formatByteSize } from '../../../../utils';
import { formatAddress } from '../../../personas/formatAddress';

function getStorageTone({
  isFull,
  limitBytes,
  usedBytes,
}: MailStorage): StatusTone {
  if (isFull) {
    return 'danger';
  }
  return usedBytes >= limitBytes * STORAGE_WARNING_RATIO ? 'warning' : 'accent';
}

/** The persona's address, over the account's storage meter and its warnings. */
export function StorageCard({
  onOpenTrash,
}: {
  onOpenTrash?(): void;
}): ReactElement | null {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const address = useActivePersona().address?.address;
  const storage = useMailStorage().data;
  const copyText = useCopyText();
  if (!storage) {
    return null;
  }
  const { isFull, limitBytes, usedBytes } = storage;
  const tone = getStorageTone(storage);
  return (
    <>
      {tone !== 'accent' && (
        <Notice
          tone={tone}
          title={t(isFull ? 'storage.fullTitle' : 'storage.warningTitle')}
          message={t(isFull ? 'storage.fullMessage' : 'storage.warningMessage')}
          action={
            onOpenTrash && {
              label: t('storage.openTrash'),
              onPress: onOpenTrash,
            }
          }
        />
      )}
      <View style={[styles.card, !address && styles.withoutAddress]}>
        {address ? (
          <Touchable
            aria-label={t('mailbox.copyAddress', { address })}
            onPress={() => copyText(address)}
            style={styles.addressRow}
          >
            <Text variant="row" tone="accent" style={styles.address}>
              {formatAddress(address)}
            </Text>
            <Icon icon={Copy} size={18} tone="accent" />
          </Touchable>
        ) : null}
        <ProgressMeter
          label={t('storage.label')}
          value={usedBytes}
          max={limitBytes}
          valueLabel={t('storage.usage', {
            used: formatByteSize(usedBytes),
            limit: formatByteSize(limitBytes),
          })}
          tone={tone}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(
  ({ colours, radii, shadows, sizes, spacing }) => ({
    card: {
      ...shadows.card,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
      borderRadius: radii.card,
      backgroundColor: colours.background.surface,
    },
    withoutAddress: { paddingTop: 12 },
    addressRow: {
      minHeight: sizes.target,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    address: { flex: 1 },
  }),
);
