import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../components';
import {
  useDismissReplacementOffer,
  useRecoveryStatus,
} from '../../modules/recovery/hooks';
import type { RootNavigation } from '../../navigation/types';

/** The last step of a restore. */
export function KeyReplacementOffer(): ReactElement {
  const { t } = useTranslation('recovery');
  const navigation = useNavigation<RootNavigation>();
  const status = useRecoveryStatus().data;
  const dismissOffer = useDismissReplacementOffer();
  return (
    <ConfirmationSheet
      visible={Boolean(status?.isReplacementOffered) && dismissOffer.isIdle}
      icon={ShieldCheck}
      title={t('offer.title')}
      message={t('offer.message')}
      confirmLabel={t('replace.title')}
      cancelLabel={t('offer.later')}
      onConfirm={() => navigation.navigate('ReplaceRecoveryKey')}
      onClose={() => dismissOffer.mutate()}
    />
  );
}
