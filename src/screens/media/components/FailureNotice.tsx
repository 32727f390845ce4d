import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../../common/errors';
import type { ErrorCode } from '../../../../common/errors';
import { Notice } from '../../../components';
import { useDevice } from '../../../hooks';
import { getErrorMessage } from '../../../utils';

const PERMISSION_CODES: ErrorCode[] = [
  'CAMERA_DENIED',
  'LOCATION_DENIED',
  'PHOTOS_DENIED',
  'RECORDING_DENIED',
];

/** Links to the system settings if the error is a refused permission. */
export function FailureNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('media');
  const { permissions, reportError } = useDevice();
  const settingsAction = {
    label: t('openSettings'),
    onPress: () => permissions.openSettings().catch(reportError),
  };
  return (
    <Notice
      tone="warning"
      message={getErrorMessage(error)}
      action={
        PERMISSION_CODES.includes(getErrorCode(error))
          ? settingsAction
          : undefined
      }
    />
  );
}
