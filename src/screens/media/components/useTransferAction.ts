import ArrowDown from 'lucide-react-native/icons/arrow-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { IconComponent, LabelledAction } from '../../../components';
import { useTransfer } from '../../../modules/media/hooks';
import type { MediaFile } from '../../../modules/media/types';
import { formatByteSize } from '../../../utils';

export interface TransferAction extends LabelledAction {
  icon: IconComponent;
  progress: number | null;
  caption: string;
}

/** What a tap does while the file is in transit or not on this phone, or null once it can be opened. */
export function useTransferAction(file: MediaFile): TransferAction | null {
  const { t } = useTranslation('media');
  const { progress, cancel, download } = useTransfer(file.id);
  const size = formatByteSize(file.sizeBytes);
  if (progress !== null) {
    return {
      icon: X,
      progress,
      label: t('cancelTransfer', { percent: Math.round(progress * 100) }),
      caption: `${formatByteSize(progress * file.sizeBytes)} / ${size}`,
      onPress: cancel,
    };
  }
  if (file.state === 'stored') {
    return null;
  }
  const isUnavailable = file.state === 'unavailable';
  return {
    icon: isUnavailable ? CloudOff : ArrowDown,
    progress,
    label: isUnavailable ? t('unavailable') : t('download', { size }),
    caption: isUnavailable ? t('unavailable') : size,
    onPress: download,
  };
}
